import { getRaceName, getRacePhase } from '@kilomile/domain';
import { useToday } from '../../../hooks/useToday.js';
import { RouteRow } from '../../profile/components/RouteRow.jsx';
import { useRaceAhead } from '../useRaceAhead.js';

function describePlan(raceGoal, today) {
  if (!raceGoal) return 'The weeks and blocks ahead';
  return getRacePhase(raceGoal, today) === 'race'
    ? 'Race pace, splits and fuel'
    : `Every week to your ${getRaceName(raceGoal.distance)}`;
}

export function PlanLink() {
  const subtitle = describePlan(useRaceAhead(), useToday());
  return <RouteRow routeName="Plan" icon="map" color="run" title="Your plan" subtitle={subtitle} />;
}
