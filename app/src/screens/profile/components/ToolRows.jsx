import { ListCard } from '../../../components/index.js';
import { RaceGoalRow } from '../../race/components/RaceGoalRow.jsx';
import { RouteRow } from './RouteRow.jsx';

export function ToolRows() {
  return (
    <ListCard>
      <RouteRow
        routeName="Progress"
        icon="stats-chart"
        title="Progress"
        subtitle="Charts, records and weigh-ins"
      />
      <RouteRow
        routeName="History"
        icon="time"
        color="freeze"
        title="History"
        subtitle="Every workout, run and activity"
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
      <RaceGoalRow routeName="RaceGoal" />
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
