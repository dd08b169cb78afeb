import { DAYS_PER_WEEK, addDays } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/index.js';
import { useCheckInWeek, useWeek } from '../../../hooks/usePlan.js';
import { CheckInLink } from '../../checkIn/components/CheckInLink.jsx';
import { WeekChangesLink } from '../../checkIn/components/WeekChangesLink.jsx';
import { PlanLink } from '../../plan/components/PlanLink.jsx';

export function PlanLinks({ today, hasRaceGoal }) {
  const navigation = useNavigation();
  const { week: checkInWeek, isDue } = useCheckInWeek();
  const week = useWeek(today);
  const nextWeek = useWeek(addDays(today, DAYS_PER_WEEK));
  const changedWeek = week?.state === 'closed' ? nextWeek : week;

  return (
    <ListCard>
      {checkInWeek?.startDate <= today && <CheckInLink week={checkInWeek} isDue={isDue} />}
      {changedWeek?.adjustments.length > 0 && <WeekChangesLink week={changedWeek} />}
      {(week ?? nextWeek) && <PlanLink />}
      <ListRow
        icon="stats-chart"
        color="success"
        title="Progress"
        subtitle="Your lifts, runs and weight"
        onPress={() => navigation.navigate('Progress')}
      />
      <ListRow
        icon="time"
        color="freeze"
        title="History"
        subtitle="Everything you’ve logged"
        onPress={() => navigation.navigate('History')}
      />
      {!hasRaceGoal && (
        <ListRow
          icon="flag"
          color="run"
          title="Train for a race"
          subtitle="From 5K to marathon"
          onPress={() => navigation.navigate('RaceGoal')}
        />
      )}
    </ListCard>
  );
}
