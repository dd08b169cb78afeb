import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/index.js';

export function EnergyRow() {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="flame-outline"
      color="success"
      title="Your energy"
      subtitle="What you burn, and your goal"
      onPress={() => navigation.navigate('Energy')}
    />
  );
}
