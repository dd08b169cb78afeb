import { MUSCLE_LABELS } from '../catalog/exercises/index.js';
import { groupBy, sortBy, sumBy } from '../collections/collections.js';
import { createCountStat, formatCount, formatNumber } from '../numbers/numberText.js';
import { getExercise } from '../sessions/exercises.js';
import { isWorkingSet } from '../sessions/logs.js';
import { getSessionTitle } from '../sessions/sessionText.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { convertFromKg } from '../units/units.js';
import { calculateElapsedSec } from './restTimer.js';
import { formatSetWithUnit } from './setText.js';
import { formatSetDifference, getSetTrend } from './setTrends.js';
import { findBestSet, findRecordSet } from './workoutRecords.js';

// A longer gap between two taps means that the workout was left open, perhaps overnight.
const MAX_GAP_SEC = 90 * SEC_PER_MIN;
const MAX_FINISH_DELAY_SEC = 20 * SEC_PER_MIN;
// Sets at a higher rate were logged after the workout, so their times are not its duration.
const MAX_SETS_PER_MIN = 2;
export const MAX_TOP_SET_COUNT = 3;
const MAX_NAMED_MUSCLE_COUNT = 3;

function calculateWorkoutMinutes({ startedAt, finishedAt }, setLogs) {
  const logTimes = setLogs
    .map((setLog) => setLog.loggedAt)
    .filter((time) => time > startedAt && time < finishedAt);
  const lastLogTime = logTimes.sort().at(-1) ?? finishedAt;
  const isFinishLate =
    calculateElapsedSec(lastLogTime, new Date(finishedAt)) > MAX_FINISH_DELAY_SEC;
  const times = [startedAt, ...logTimes, isFinishLate ? lastLogTime : finishedAt];
  const gapsSec = times
    .slice(1)
    .map((time, index) => calculateElapsedSec(times[index], new Date(time)));
  const activeSec = sumBy(gapsSec, (gapSec) => (gapSec > MAX_GAP_SEC ? 0 : gapSec));
  return Math.max(1, Math.round(activeSec / SEC_PER_MIN));
}

/** Load times reps, for both dumbbells and both sides. Warm-ups, assistance and timed sets add nothing. */
function calculateSetVolumeKg({ exerciseId, setType, loadKg, reps }, customExercises) {
  const { repUnit, implementCount, isUnilateral } = getExercise(exerciseId, customExercises);
  if (repUnit !== 'rep' || setType === 'warmUp') return 0;
  return Math.max(0, loadKg ?? 0) * reps * implementCount * (isUnilateral ? 2 : 1);
}

/** Returns up to three `{ value, label }` figures of a finished workout. */
export function listWorkoutStats({ session, setLogs, weightUnit, customExercises }) {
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
  const isTimePlausible = isTimed && setLogs.length <= durationMin * MAX_SETS_PER_MIN;
  const stats = [
    isTimePlausible ? createCountStat(durationMin, 'minute') : exerciseStat,
    createCountStat(setLogs.filter(isWorkingSet).length, 'set'),
  ];
  const volumeKg = sumBy(setLogs, (setLog) => calculateSetVolumeKg(setLog, customExercises));
  const volume = convertFromKg(volumeKg, weightUnit);
  if (volume > 0) stats.push({ value: formatNumber(volume), label: `${weightUnit} lifted` });
  return stats;
}

/** Returns `{ primaryMuscles, secondaryMuscles }` of `exercises`, the most frequent first. */
export function listWorkedMuscles(exercises) {
  function rankMuscles(field) {
    const groups = groupBy(
      exercises.flatMap((exercise) => exercise[field]),
      String,
    );
    return sortBy([...groups.keys()], (muscle) => -groups.get(muscle).length);
  }
  const primaryMuscles = rankMuscles('primaryMuscles');
  const secondaryMuscles = rankMuscles('secondaryMuscles').filter(
    (muscle) => !primaryMuscles.includes(muscle),
  );
  return { primaryMuscles, secondaryMuscles };
}

/** Formats as "Chest · Upper back · Triceps". */
function formatMainMuscles({ primaryMuscles }) {
  return primaryMuscles
    .slice(0, MAX_NAMED_MUSCLE_COUNT)
    .map((muscle) => MUSCLE_LABELS[muscle])
    .join(' · ');
}

/** Returns every record, and then the best sets of the first other exercises. */
function listTopSets({ session, setLogs, records, profile, customExercises }) {
  const exerciseIds = new Set(session.exerciseSlots.map((slot) => slot.exerciseId));
  const topSets = [...exerciseIds].flatMap((exerciseId) => {
    const exercise = getExercise(exerciseId, customExercises);
    const sets = setLogs.filter((setLog) => setLog.exerciseId === exerciseId);
    const set = findBestSet(sets, { exercise, profile });
    if (!set) return [];
    const text = formatSetWithUnit(set, { exercise, weightUnit: profile.weightUnit });
    const isRecord = records.some((record) => record.exercise.id === exerciseId);
    return [{ exerciseId, name: exercise.name, text, isRecord }];
  });
  const recordsFirst = sortBy(topSets, (topSet) => (topSet.isRecord ? 0 : 1));
  return recordsFirst.slice(0, Math.max(MAX_TOP_SET_COUNT, records.length));
}

function describeResult(records, muscles) {
  if (records.length > 0) return formatCount(records.length, 'new record');
  return formatMainMuscles(muscles) || 'Strength training';
}

/** Returns what the summary, the Celebration and the share card show. `records` are from `listWorkoutRecords`. */
export function createWorkoutAchievement(workout) {
  const { session, setLogs, records, profile, customExercises } = workout;
  const muscles = listWorkedMuscles(
    setLogs.filter(isWorkingSet).map((setLog) => getExercise(setLog.exerciseId, customExercises)),
  );
  return {
    kind: 'workout',
    title: `${getSessionTitle(session)} done`,
    subtitle: describeResult(records, muscles),
    date: session.date,
    stats: listWorkoutStats({ ...workout, weightUnit: profile.weightUnit }),
    highlights: [],
    topSets: listTopSets(workout),
    muscles,
  };
}

/**
 * Returns the `topSet` of `slotLogs`, with the `trend` and `label` of how it compares: with all
 * `earlierSets` of its exercise for a record, and otherwise with the best of `previousSets`.
 */
export function summarizeSlotLogs(slotLogs, { earlierSets = [], previousSets = [], ...context }) {
  const topSet = findBestSet(slotLogs, context);
  if (!topSet)
    return { topSet: slotLogs.at(-1), label: slotLogs[0].isAssumed ? 'As planned' : null };
  if (findRecordSet(slotLogs, earlierSets, context))
    return { topSet, trend: 'record', label: 'Record' };

  const previousSet = findBestSet(previousSets, context);
  if (!previousSet) return { topSet, label: null };

  const trend = getSetTrend(topSet, previousSet);
  const { exercise, profile } = context;
  const difference = formatSetDifference(topSet, previousSet, {
    exercise,
    weightUnit: profile.weightUnit,
  });
  const labels = { up: `Up ${difference}`, same: 'As last time', down: `Down ${difference}` };
  return { topSet, trend, label: labels[trend] };
}
