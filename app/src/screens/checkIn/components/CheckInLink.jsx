import { useNavigation } from '@react-navigation/native';
import { ListRow, Pill } from '../../../components/index.js';
import { usePremiumGate } from '../../../hooks/usePremium.js';

export function CheckInLink({ week, isDue }) {
  const navigation = useNavigation();
  const runWithPremium = usePremiumGate();
  const openCheckIn = () => navigation.navigate('CheckIn', { weekId: week.id });

  return (
    <ListRow
      icon="clipboard"
      title="Weekly check-in"
      subtitle={`Tell us how week ${week.index} went`}
      trailing={isDue ? <Pill label="Due" color="run" /> : undefined}
      onPress={() => runWithPremium(openCheckIn)}
    />
  );
}
