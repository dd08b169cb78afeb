import { getRunNoun } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useProfile, useRunZones } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useRecordingStore } from '../../../stores/AppContext.js';

/** Prepares the planned `session`, or a free run. While a run is open, it returns to that one. */
export function StartRunButton({ session = null, label, variant = 'run', ...buttonProps }) {
  const navigation = useNavigation();
  const { distanceUnit } = useProfile();
  const { thresholdPaceSecPerKm } = useRunZones(useToday());
  const prepareRun = useRecordingStore((state) => state.prepareRun);
  const startedNoun = useRecordingStore(({ openRun, status }) =>
    openRun && status.phase !== 'ready' ? getRunNoun(openRun.session ?? {}) : null,
  );

  const [openRecording] = useAsyncAction(async () => {
    await prepareRun({ session, thresholdPaceSecPerKm, distanceUnit });
    navigation.navigate('Recording');
  });

  return (
    <Button
      label={startedNoun ? `Back to your ${startedNoun}` : label}
      icon="play"
      variant={variant}
      onPress={openRecording}
      {...buttonProps}
    />
  );
}
