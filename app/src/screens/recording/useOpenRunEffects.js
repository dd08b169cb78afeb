import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecordingStore } from '../../stores/AppContext.js';
import { subscribeToResume } from '../../utils/appResume.js';

// Shorter than a second, so that timer drift never skips a digit.
const REFRESH_INTERVAL_MS = 250;

/** Shows a run that was open when the app closed, and keeps the open run's figures current. */
export function useOpenRunEffects() {
  const navigation = useNavigation();
  const hasOpenRun = useRecordingStore((state) => state.openRun !== null);
  const refreshStatus = useRecordingStore((state) => state.refreshStatus);
  const updateLocation = useRecordingStore((state) => state.updateLocation);

  useEffect(() => {
    if (hasOpenRun) navigation.navigate('Recording');
  }, [hasOpenRun, navigation]);

  useEffect(() => {
    if (!hasOpenRun) return undefined;
    // The system restores the location task of a killed app. It stops while Resume or Finish is offered.
    updateLocation();
    const intervalId = setInterval(refreshStatus, REFRESH_INTERVAL_MS);
    // The athlete may be back from Settings.
    const unsubscribeFromResume = subscribeToResume(() => updateLocation());
    return () => {
      clearInterval(intervalId);
      unsubscribeFromResume();
    };
  }, [hasOpenRun, refreshStatus, updateLocation]);
}
