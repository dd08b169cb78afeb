import { createCountStat } from '../numbers/numberText.js';
import { listRunStats } from '../running/runStats.js';
import { countSets } from '../training/lifting/liftVolume.js';
import { estimateSessionMinutes } from '../training/sessionDuration.js';
import { listWorkoutStats } from '../workout/workoutSummary.js';

function listPlannedLiftStats(session) {
  if (session.exerciseSlots.length === 0) return [];
  return [
    createCountStat(session.exerciseSlots.length, 'exercise'),
    createCountStat(countSets(session.exerciseSlots), 'set'),
    createCountStat(estimateSessionMinutes(session), 'minute'),
  ];
}

/** Returns up to three `{ value, label }`: the result of a logged `session`, or its prescription. */
export function listHeadlineStats({ session, setLogs, thresholdPaceSecPerKm, units }) {
  const { distanceUnit, weightUnit } = units;
  if (session.kind === 'run') return listRunStats(session, { thresholdPaceSecPerKm, distanceUnit });
  return session.state === 'done'
    ? listWorkoutStats({ session, setLogs, weightUnit })
    : listPlannedLiftStats(session);
}
