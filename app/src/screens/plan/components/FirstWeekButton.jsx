import { useNavigation } from '@react-navigation/native';
import { PressableScale } from '../../../components/index.js';
import { WeekHero } from './WeekHero.jsx';

export function FirstWeekButton({ firstWeek }) {
  const navigation = useNavigation();

  return (
    <PressableScale
      aria-label="See your first week"
      onPress={() => navigation.navigate('FirstWeek')}
    >
      <WeekHero firstWeek={firstWeek} />
    </PressableScale>
  );
}
