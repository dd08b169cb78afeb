import { sumBy } from '../collections/collections.js';
import { createCountStat, formatCount, formatNumber } from '../numbers/numberText.js';
import { getExercise } from '../sessions/exercises.js';
import { getSessionTitle } from '../sessions/sessionText.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { convertFromKg } from '../units/units.js';
import { calculateElapsedSec } from './restTimer.js';
import { formatSetWithUnit } from './setText.js';

// A longer gap between two taps means that the workout was left open, perhaps overnight.
const MAX_GAP_SEC = 90 * SEC_PER_MIN;
// A quicker workout was ticked off afterwards, so its time says nothing.
const MAX_SETS_PER_MIN = 2;

function calculateWorkoutMinutes({ startedAt, finishedAt }, setLogs) {
  const logTimes = setLogs
    .map((setLog) => setLog.loggedAt)
    .filter((time) => time > startedAt && time < finishedAt);
  const times = [startedAt, ...logTimes.sort(), finishedAt];
  const gapsSec = times
    .slice(1)
    .map((time, index) => calculateElapsedSec(times[index], new Date(time)));
  const activeSec = sumBy(gapsSec, (gapSec) => (gapSec > MAX_GAP_SEC ? 0 : gapSec));
  return Math.max(1, Math.round(activeSec / SEC_PER_MIN));
}

// Load times reps, as they are logged. Seconds are not reps, so a timed set adds nothing.
function calculateSetVolumeKg({ exerciseId, loadKg, reps }) {
  return getExercise(exerciseId).repUnit === 'rep' ? (loadKg ?? 0) * reps : 0;
}

/** Returns up to three `{ value, label }` figures of a finished workout. */
export function listWorkoutStats({ session, setLogs, weightUnit }) {
  if (session.exerciseSlots.length === 0 && session.effort !== null) {
    return [{ value: `${session.effort} / 10`, label: 'effort' }];
  }

  const exerciseStat = createCountStat(
    new Set(setLogs.map((setLog) => setLog.exerciseId)).size,
    'exercise',
  );

  // A workout recorded afterwards has no times, or two equal ones.
  const { startedAt, finishedAt } = session;
  const isTimed = startedAt !== null && finishedAt !== null && startedAt !== finishedAt;
  const durationMin = isTimed ? calculateWorkoutMinutes(session, setLogs) : 0;
  const isTimePlausible = setLogs.length <= durationMin * MAX_SETS_PER_MIN;
  const stats = [
    isTimePlausible ? createCountStat(durationMin, 'minute') : exerciseStat,
    createCountStat(setLogs.length, 'set'),
  ];
  const volume = convertFromKg(sumBy(setLogs, calculateSetVolumeKg), weightUnit);
  if (volume > 0) stats.push({ value: formatNumber(volume), label: `${weightUnit} lifted` });
  return stats;
}

/** Returns what the Celebration and the share card show. `records` are from `listWorkoutRecords`. */
export function createWorkoutAchievement({ session, setLogs, records, weightUnit }) {
  return {
    kind: 'workout',
    title: `${getSessionTitle(session)} done`,
    subtitle:
      records.length > 0
        ? `You set ${formatCount(records.length, 'new record')}.`
        : 'Another workout in the bank.',
    date: session.date,
    stats: listWorkoutStats({ session, setLogs, weightUnit }),
    highlights: records.map(
      ({ exercise, set }) =>
        `${exercise.name} record: ${formatSetWithUnit(set, { exercise, weightUnit })}`,
    ),
  };
}
