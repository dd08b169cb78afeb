import { formatPaceWithUnit } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/index.js';
import { useProfile, useRunZones } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

export function RunLinks() {
  const navigation = useNavigation();
  const { distanceUnit } = useProfile();
  const { thresholdPaceSecPerKm, source } = useRunZones(useToday());
  const threshold = `Threshold ${formatPaceWithUnit(thresholdPaceSecPerKm, distanceUnit)}`;

  return (
    <ListCard>
      <ListRow
        icon="speedometer"
        color="run"
        title="Your zones"
        subtitle={source === 'level' ? 'Estimated. Add a race time for exact ones.' : threshold}
        onPress={() => navigation.navigate('PaceCalculator')}
      />
      <ListRow
        icon="time"
        color="freeze"
        title="All your runs"
        onPress={() => navigation.navigate('History', { kind: 'run' })}
      />
    </ListCard>
  );
}
