import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/index.js';
import { useServices } from '../../stores/AppContext.js';
import { useHealthStatus } from './useHealthStatus.js';

const SUBTITLES = {
  unavailable: 'Not available on this phone',
  notInstalled: 'Needs installing or updating',
  off: 'Runs, workouts and weigh-ins',
  revoked: 'Access is turned off',
  failed: 'The last check failed',
  backfilling: 'Connected',
  connected: 'Connected',
};

export function HealthRow() {
  const navigation = useNavigation();
  const { health } = useServices();
  const status = useHealthStatus();

  return (
    <ListRow
      icon="heart"
      color="danger"
      title={health.name}
      subtitle={SUBTITLES[status]}
      onPress={() => navigation.navigate('Health')}
    />
  );
}
