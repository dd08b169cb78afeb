import { getAvailableMinutes } from '../profile/profileOptions.js';

export const MAX_TRAINING_DAY_COUNT = 6;
const MAX_NOVICE_SESSION_COUNT = 5;
const BEGINNER_RUN_COUNT = 3;
const MAX_SUGGESTED_DOUBLE_COUNT = 2;

// By the number of sessions, from one to eight. The other sessions are runs.
const LIFT_COUNTS = {
  strength: [1, 1, 2, 3, 3, 4, 4, 4],
  balanced: [1, 1, 2, 2, 2, 3, 3, 4],
  running: [0, 1, 1, 1, 1, 2, 2, 2],
};
const RACE_RUN_COUNTS = { fiveK: 2, tenK: 2, halfMarathon: 3, marathon: 3 };
const RUN_COUNTS_BY_DISTANCE = [
  { minKm: 55, runCount: 5 },
  { minKm: 40, runCount: 4 },
];
// A beginner's run shares a day with a lift only if the lift keeps enough time for its level.
const MIN_SHARED_DAY_MIN = { beginner: 30, intermediate: 60, advanced: 75 };

function isNovice({ liftLevel, runLevel }) {
  return liftLevel === 'beginner' && runLevel === 'beginner';
}

function countTrainingDays({ availableDays }) {
  return Math.min(availableDays.length, MAX_TRAINING_DAY_COUNT);
}

function listChosenDoubleDays({ doubleSessionDays = [], availableDays }) {
  return availableDays.filter((day) => doubleSessionDays.includes(day));
}

/** Returns the days that can hold both a lift and a run. */
export function listDoubleDays(profile) {
  const { availableDays, runLevel, liftLevel } = profile;
  const chosenDays = listChosenDoubleDays(profile);
  const isBeginnerWeek = runLevel === 'beginner' && availableDays.length >= BEGINNER_RUN_COUNT;
  if (!isBeginnerWeek || chosenDays.length > 0) return chosenDays;
  return availableDays.filter(
    (day) => getAvailableMinutes(profile, day) >= MIN_SHARED_DAY_MIN[liftLevel],
  );
}

function countNeededRuns({ raceGoal, weeklyRunKm, longestRunKm }, runKm) {
  const distanceCount = RUN_COUNTS_BY_DISTANCE.find(({ minKm }) => runKm >= minKm)?.runCount ?? 0;
  const habitCount = weeklyRunKm ? Math.min(3, Math.ceil(weeklyRunKm / (longestRunKm || 10))) : 0;
  return Math.max(distanceCount, habitCount, RACE_RUN_COUNTS[raceGoal?.distance] ?? 0);
}

function countMinLifts(trainingPriority, sessionCount) {
  if (trainingPriority === 'strength') return Math.min(3, Math.ceil(sessionCount / 2));
  return trainingPriority === 'balanced' && sessionCount >= 4 ? 2 : 1;
}

/** Returns the `{ liftCount, runCount }` that days, priority, level and weekly `runKm` suggest. */
export function suggestSessionCounts(profile, runKm = profile.weeklyRunKm) {
  const { trainingPriority = 'balanced', liftLevel, runLevel, routines = [] } = profile;
  const dayCount = countTrainingDays(profile);
  const maxCount = isNovice(profile) ? MAX_NOVICE_SESSION_COUNT : Infinity;
  const doubleCount = Math.min(listChosenDoubleDays(profile).length, MAX_SUGGESTED_DOUBLE_COUNT);
  const sessionCount = Math.min(dayCount + doubleCount, maxCount);

  const maxBeginnerLiftCount = trainingPriority === 'strength' && !isNovice(profile) ? 3 : 2;
  const usualLiftCount = Math.min(
    LIFT_COUNTS[trainingPriority][sessionCount - 1] ?? 0,
    liftLevel === 'beginner' ? maxBeginnerLiftCount : Infinity,
    Math.max(
      sessionCount - countNeededRuns(profile, runKm),
      countMinLifts(trainingPriority, sessionCount),
    ),
  );
  const liftCount = Math.min(
    dayCount,
    Math.max(usualLiftCount, Math.min(routines.length, sessionCount - 1)),
  );
  const runCount = Math.min(dayCount, sessionCount - liftCount);
  if (runLevel !== 'beginner') return { liftCount, runCount };

  const periodCount = Math.min(dayCount + listDoubleDays(profile).length, maxCount);
  const beginnerRunCount = Math.max(
    BEGINNER_RUN_COUNT,
    Math.min(runCount, countNeededRuns(profile, runKm)),
  );
  return { liftCount, runCount: Math.min(beginnerRunCount, dayCount, periodCount - liftCount) };
}

/** Returns the athlete's own `{ liftCount, runCount }` as far as their days hold them, else the suggested ones. */
export function getSessionCounts(profile, runKm) {
  const { liftsPerWeek = null, runsPerWeek = null } = profile;
  const suggested = suggestSessionCounts(profile, runKm);
  if ((liftsPerWeek ?? suggested.liftCount) + (runsPerWeek ?? suggested.runCount) === 0)
    return suggested;

  const dayCount = countTrainingDays(profile);
  const ownPeriodCount = dayCount + Math.min(dayCount, listChosenDoubleDays(profile).length);
  const periodCount = Math.max(ownPeriodCount, suggested.liftCount + suggested.runCount);
  const maxCount = isNovice(profile)
    ? Math.min(periodCount, MAX_NOVICE_SESSION_COUNT)
    : periodCount;
  let liftCount = Math.min(dayCount, liftsPerWeek ?? suggested.liftCount);
  let runCount = Math.min(dayCount, runsPerWeek ?? suggested.runCount);
  while (liftCount + runCount > maxCount) {
    const isLiftCountOpen = liftsPerWeek === null && liftCount > 0;
    const isRunCountOpen = runsPerWeek === null && runCount > 0;
    if (isLiftCountOpen || (!isRunCountOpen && liftCount > runCount)) liftCount -= 1;
    else runCount -= 1;
  }
  return { liftCount, runCount };
}
