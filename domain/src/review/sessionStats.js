import { createCountStat } from '../numbers/numberText.js';
import { listRunLogStats, listRunStats } from '../running/runStats.js';
import { estimateSessionMinutes } from '../sessions/sessionDuration.js';
import { countSets } from '../sessions/sessions.js';
import { listWorkoutStats } from '../workout/workoutSummary.js';

function listPlannedLiftStats(session) {
  if (session.exerciseSlots.length === 0) return [];
  return [
    createCountStat(session.exerciseSlots.length, 'exercise'),
    createCountStat(countSets(session.exerciseSlots), 'set'),
    createCountStat(estimateSessionMinutes(session), 'minute'),
  ];
}

function listActivityStats({ durationMin, effort }) {
  return [
    createCountStat(durationMin, 'minute'),
    { value: effort ? `${effort} / 10` : 'Easy', label: 'effort' },
  ];
}

/** Returns up to three `{ value, label }`: the result of a logged `session`, or its prescription. */
export function listHeadlineStats({
  session,
  setLogs,
  runLog,
  activityLog,
  customExercises,
  thresholdPaceSecPerKm,
  units,
}) {
  const { distanceUnit, weightUnit } = units;
  if (runLog) return listRunLogStats(runLog, units);
  if (session.workoutType === 'ride') return listActivityStats(activityLog ?? session.runTarget);
  if (session.kind === 'run') return listRunStats(session, { thresholdPaceSecPerKm, distanceUnit });
  return session.state === 'done'
    ? listWorkoutStats({ session, setLogs, weightUnit, customExercises })
    : listPlannedLiftStats(session);
}
