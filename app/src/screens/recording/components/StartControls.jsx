import { isRide } from '@kilomile/domain';
import { Button, SegmentedControl } from '../../../components/index.js';
import { useRecordingStore } from '../../../stores/AppContext.js';
import { controlStyles } from './controlStyles.js';

const LOCATION_OPTIONS = [
  { value: true, label: 'Outdoors' },
  { value: false, label: 'Treadmill' },
];

export function StartControls({ openRun: { session, usesLocation }, locationAccess }) {
  const setUsesLocation = useRecordingStore((state) => state.setUsesLocation);
  const startRun = useRecordingStore((state) => state.startRun);
  const isAsking = usesLocation && locationAccess === null;
  const lacksLocation = usesLocation && !isAsking && locationAccess !== 'granted';

  return (
    <>
      {!isRide(session) && (
        <SegmentedControl
          label="Where you run"
          options={LOCATION_OPTIONS}
          value={usesLocation}
          onChange={setUsesLocation}
        />
      )}
      <Button
        label={lacksLocation ? 'Go by time' : 'Go'}
        icon="play"
        variant="run"
        isLoading={isAsking}
        onPress={startRun}
        style={controlStyles.single}
      />
    </>
  );
}
