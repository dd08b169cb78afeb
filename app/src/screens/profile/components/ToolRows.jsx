import { RACE_DISTANCES, formatShortDate } from '@kilomile/domain';
import { ListCard } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { RouteRow } from './RouteRow.jsx';

function describeRaceGoal(raceGoal) {
  if (!raceGoal) return 'Train towards a date';
  return `${RACE_DISTANCES[raceGoal.distance].label} on ${formatShortDate(raceGoal.date)}`;
}

export function ToolRows() {
  const { raceGoal } = useProfile();

  return (
    <ListCard>
      <RouteRow
        routeName="Progress"
        icon="stats-chart"
        title="Progress"
        subtitle="Charts, records and weigh-ins"
      />
      <RouteRow
        routeName="Targets"
        icon="pie-chart"
        color="success"
        title="Targets"
        subtitle="Calories and macros, explained"
      />
      <RouteRow
        routeName="PaceCalculator"
        icon="speedometer"
        color="run"
        title="Pace and zone calculator"
        subtitle="Your zones from a race time"
      />
      <RouteRow
        routeName="RaceGoal"
        icon="flag"
        color="assistant"
        title="Race goal"
        subtitle={describeRaceGoal(raceGoal)}
      />
      <RouteRow
        routeName="StreakHistory"
        icon="flame"
        color="run"
        title="Streak history"
        subtitle="Month by month"
      />
    </ListCard>
  );
}
