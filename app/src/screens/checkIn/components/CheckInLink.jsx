import { useNavigation } from '@react-navigation/native';
import { ListRow, Pill } from '../../../components/index.js';
import { useIsPremium, usePremiumGate } from '../../../hooks/usePremium.js';

export function CheckInLink({ week, isDue }) {
  const navigation = useNavigation();
  const runWithPremium = usePremiumGate();
  const isPremium = useIsPremium();
  const duePill = isDue ? <Pill label="Due" color="run" /> : undefined;
  const openCheckIn = () => navigation.navigate('CheckIn', { weekId: week.id });

  return (
    <ListRow
      icon="clipboard"
      title="Weekly check-in"
      subtitle={isDue ? `Tell us how week ${week.index} went` : `At the end of week ${week.index}`}
      trailing={isPremium ? duePill : <Pill label="Premium" icon="lock-closed" color="assistant" />}
      onPress={() => runWithPremium(openCheckIn)}
    />
  );
}
