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
  const hasStartedRun = useRecordingStore(
    ({ status }) => status !== null && status.phase !== 'ready',
  );

  const [openRecording] = useAsyncAction(async () => {
    await prepareRun({ session, thresholdPaceSecPerKm, distanceUnit });
    navigation.navigate('Recording');
  });

  return (
    <Button
      label={hasStartedRun ? 'Back to your run' : label}
      icon="play"
      variant={variant}
      onPress={openRecording}
      {...buttonProps}
    />
  );
}
