import { DAYS_PER_WEEK, addDays } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow, Pill } from '../../../components/index.js';
import { useCheckInWeek, useWeek } from '../../../hooks/usePlan.js';
import { usePremiumGate } from '../../../hooks/usePremium.js';

export function PlanLinks({ today, hasRaceGoal }) {
  const navigation = useNavigation();
  const runWithPremium = usePremiumGate();
  const { week: checkInWeek, isDue } = useCheckInWeek();
  const week = useWeek(today);
  const nextWeek = useWeek(addDays(today, DAYS_PER_WEEK));
  const changedWeek = week?.state === 'closed' ? nextWeek : week;

  const openCheckIn = () => navigation.navigate('CheckIn', { weekId: checkInWeek.id });

  return (
    <ListCard>
      {checkInWeek && checkInWeek.startDate <= today && (
        <ListRow
          icon="clipboard"
          title="Weekly check-in"
          subtitle={isDue ? `How did week ${checkInWeek.index} go?` : 'Tell us how the week went'}
          trailing={isDue ? <Pill label="Due" color="run" /> : undefined}
          onPress={() => runWithPremium(openCheckIn)}
        />
      )}
      {changedWeek?.adjustments.length > 0 && (
        <ListRow
          icon="git-compare"
          color="assistant"
          title="Week changes"
          subtitle={`What’s new in week ${changedWeek.index}, and why`}
          onPress={() => navigation.navigate('WeekChanges', { weekId: changedWeek.id })}
        />
      )}
      <ListRow
        icon="stats-chart"
        color="success"
        title="Progress"
        subtitle="Your lifts, runs and weight"
        onPress={() => navigation.navigate('Progress')}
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
