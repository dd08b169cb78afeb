import { RACE_DISTANCES, formatShortDate } from '@kilomile/domain';
import { useProfile } from '../../../hooks/useRecords.js';
import { RouteRow } from '../../profile/components/RouteRow.jsx';

function describeRaceGoal(raceGoal) {
  if (!raceGoal) return 'Train toward a date';
  return `${RACE_DISTANCES[raceGoal.distance].label} on ${formatShortDate(raceGoal.date)}`;
}

export function RaceGoalRow({ routeName }) {
  const subtitle = describeRaceGoal(useProfile().raceGoal);
  return (
    <RouteRow
      routeName={routeName}
      icon="flag"
      color="assistant"
      title="Race goal"
      subtitle={subtitle}
    />
  );
}
