import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/index.js';

export function WeekChangesLink({ week }) {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="git-compare"
      color="assistant"
      title="Week changes"
      subtitle={`What’s new in week ${week.index}, and why`}
      onPress={() => navigation.navigate('WeekChanges', { weekId: week.id })}
    />
  );
}
