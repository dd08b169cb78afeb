import isDeepEqual from 'fast-deep-equal';
import { findExercise } from '../catalog/exercises/index.js';
import { findMaxBy, findMinBy, groupBy, sortBy, sumBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, countDaysBetween } from '../dates/dates.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { profileSchema } from '../profile/profileSchema.js';
import { calculateFiveKSeconds } from '../running/raceResult.js';
import { isLoadedExercise } from '../sessions/exercises.js';
import { isWorkingSet } from '../sessions/logs.js';
import { findBestSet } from '../workout/workoutRecords.js';

const RECENT_WEEK_COUNT = 12;
const VOLUME_WEEK_COUNT = 6;
const MAX_LIFT_COUNT = 6;
const MAX_LIFT_REPS = 12;
// Fewer runs are a few single files, which say nothing about a usual week.
const MIN_VOLUME_RUN_COUNT = 3;
const MIN_TIMED_RUN_KM = 3;

function getFirstDate(today, weekCount) {
  return addDays(today, 1 - weekCount * DAYS_PER_WEEK);
}

/** Logs before this date do not affect `suggestIntakeAnswers`. */
export function getRecentHistoryStart(today) {
  return getFirstDate(today, RECENT_WEEK_COUNT);
}

function isStrengthSet(setLog) {
  const exercise = findExercise(setLog.exerciseId);
  const isMainLift = Boolean(exercise?.isCompound) && isLoadedExercise(exercise);
  const isHeavy = setLog.loadKg > 0 && setLog.reps >= 1 && setLog.reps <= MAX_LIFT_REPS;
  return isMainLift && isHeavy && isWorkingSet(setLog);
}

function suggestKnownLifts(setLogs) {
  const setsByExerciseId = groupBy(setLogs.filter(isStrengthSet), (setLog) => setLog.exerciseId);
  const knownLifts = sortBy([...setsByExerciseId.values()], (sets) => -sets.length)
    .slice(0, MAX_LIFT_COUNT)
    .map((sets) => findBestSet(sets, { exercise: findExercise(sets[0].exerciseId), profile: {} }))
    .map(({ exerciseId, loadKg, reps }) => ({ exerciseId, loadKg, reps }));
  return knownLifts.length > 0 ? { knownLifts } : {};
}

function suggestEquipment(setLogs) {
  const items = setLogs
    .filter((setLog) => isWorkingSet(setLog) && setLog.reps > 0)
    .flatMap((setLog) => findExercise(setLog.exerciseId)?.equipment ?? []);
  return items.length > 0 ? { equipment: [...new Set(items)] } : {};
}

function suggestRunVolume(runLogs, today) {
  // Until today has a run, counting it would lower the average.
  const lastDate = runLogs.some(({ date }) => date === today) ? today : addDays(today, -1);
  const firstDate = getFirstDate(lastDate, VOLUME_WEEK_COUNT);
  const latestRuns = runLogs.filter(({ date }) => date >= firstDate);
  if (latestRuns.length < MIN_VOLUME_RUN_COUNT) return {};

  const historyDayCount =
    countDaysBetween(findMinBy(runLogs, (run) => Date.parse(run.date)).date, lastDate) + 1;
  const weekCount = Math.min(VOLUME_WEEK_COUNT, Math.ceil(historyDayCount / DAYS_PER_WEEK));
  const getDistanceKm = (run) => run.distanceKm;
  return {
    weeklyRunKm: roundToDecimals(sumBy(latestRuns, getDistanceKm) / weekCount, 2),
    longestRunKm: roundToDecimals(findMaxBy(latestRuns, getDistanceKm).distanceKm, 2),
  };
}

function suggestFiveK(runLogs) {
  const timedRuns = runLogs.filter(({ distanceKm }) => distanceKm >= MIN_TIMED_RUN_KM);
  const fastestRun = findMinBy(timedRuns, calculateFiveKSeconds);
  return fastestRun ? { fiveKSeconds: calculateFiveKSeconds(fastestRun) } : {};
}

/**
 * Returns those of `knownLifts`, `equipment`, `weeklyRunKm`, `longestRunKm` and `fiveKSeconds` that
 * recent logs answer within the profile's limits.
 */
export function suggestIntakeAnswers({ setLogs, runLogs, today }) {
  const firstDate = getRecentHistoryStart(today);
  const isRecent = ({ date, isAssumed }) => date >= firstDate && date <= today && !isAssumed;
  const answers = {
    ...suggestKnownLifts(setLogs.filter(isRecent)),
    ...suggestEquipment(setLogs.filter(isRecent)),
    ...suggestRunVolume(runLogs.filter(isRecent), today),
    ...suggestFiveK(runLogs.filter(isRecent)),
  };
  return Object.fromEntries(
    Object.entries(answers).filter(([name, value]) =>
      profileSchema.fields[name].isValidSync(value),
    ),
  );
}

/** Replaces `earlierSuggestions` in the intake's `answers`, and keeps what the athlete entered. */
export function applyIntakeSuggestions(answers, { suggestions, earlierSuggestions }) {
  function isReplaceable([name, value]) {
    const isBlank = value === null || value?.length === 0;
    return (name in suggestions && isBlank) || isDeepEqual(value, earlierSuggestions[name]);
  }
  const ownAnswers = Object.entries(answers).filter((entry) => !isReplaceable(entry));
  return { ...suggestions, ...Object.fromEntries(ownAnswers) };
}
