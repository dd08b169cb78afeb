import { findMinBy, sumBy } from '../../collections/collections.js';
import { DAYS_PER_WEEK } from '../../dates/dates.js';
import { getAvailableMinutes } from '../../profile/profileOptions.js';
import { isLiftFocus } from '../sessions.js';
import { listValidPlacements } from './placement.js';
import { findRuleViolations, isKeyRun } from './recoveryRules.js';
import { getSessionMix } from './sessionMix.js';

// Among valid placements, the lowest total cost wins.
const COSTS = {
  sameMusclesOnConsecutiveDays: 1000,
  longRunOffLongestDay: 100,
  keyRunsOnConsecutiveDays: 30,
  liftsOnConsecutiveDays: 8,
  runsOnConsecutiveDays: 5,
  changedDay: 3,
  longRunDayBeforeSunday: 2,
};

function canRepeatWeekly(entries) {
  const nextWeekEntries = entries.map((entry) => ({ ...entry, day: entry.day + DAYS_PER_WEEK }));
  return findRuleViolations([...entries, ...nextWeekEntries]).length === 0;
}

function listConsecutivePairs(entries) {
  return entries.flatMap((entry) => {
    const nextEntry = entries.find(({ day }) => day === (entry.day + 1) % DAYS_PER_WEEK);
    return nextEntry ? [[entry, nextEntry]] : [];
  });
}

function isLift({ focus }) {
  return isLiftFocus(focus);
}

function trainsSameMuscles(pair) {
  return (
    pair.every(isLift) &&
    (pair[0].focus === pair[1].focus || pair.some(({ focus }) => focus === 'full'))
  );
}

function getPairCost(pair) {
  if (trainsSameMuscles(pair)) return COSTS.sameMusclesOnConsecutiveDays;
  if (pair.every(isLift)) return COSTS.liftsOnConsecutiveDays;
  if (pair.every(isKeyRun)) return COSTS.keyRunsOnConsecutiveDays;
  return pair.some(isLift) ? 0 : COSTS.runsOnConsecutiveDays;
}

function getLongRunCost({ day }, profile) {
  const hasLongerDay = profile.availableDays.some(
    (otherDay) => getAvailableMinutes(profile, otherDay) > getAvailableMinutes(profile, day),
  );
  const earlinessCost = (DAYS_PER_WEEK - 1 - day) * COSTS.longRunDayBeforeSunday;
  return earlinessCost + (hasLongerDay ? COSTS.longRunOffLongestDay : 0);
}

function getPlacementCost(entries, profile, previousTemplate) {
  const longRuns = entries.filter(({ focus }) => focus === 'long');
  const changedEntries = entries.filter(
    (entry) =>
      !previousTemplate.some(({ day, focus }) => day === entry.day && focus === entry.focus),
  );
  return (
    sumBy(listConsecutivePairs(entries), getPairCost) +
    sumBy(longRuns, (entry) => getLongRunCost(entry, profile)) +
    changedEntries.length * COSTS.changedDay
  );
}

// Stops at the first placement that it finds, so it is fast enough to run on a tap.
function canSpreadLifts(mix, days, placedEntries = []) {
  const repeatsMuscles = listConsecutivePairs(placedEntries).some(trainsSameMuscles);
  if (repeatsMuscles || !canRepeatWeekly(placedEntries)) return false;
  if (mix.length === 0) return true;

  const [focus, ...laterFocuses] = mix;
  return days.some((day) =>
    canSpreadLifts(
      laterFocuses,
      days.filter((otherDay) => otherDay !== day),
      [...placedEntries, { focus, day }],
    ),
  );
}

// Where the days leave no gap between two full-body lifts, the second one becomes an easy run.
function fitMixToDays(mix, days) {
  const lastFullIndex = mix.lastIndexOf('full');
  const hasSpareLift = lastFullIndex !== mix.indexOf('full');
  if (!hasSpareLift || canSpreadLifts(mix, days)) return mix;
  return fitMixToDays(
    mix.map((focus, index) => (index === lastFullIndex ? 'easy' : focus)),
    days,
  );
}

/** Returns the athlete's usual week as `{ order, focus, day }` entries, valid when repeated. */
export function createWeekTemplate(profile, previousTemplate = []) {
  const days = [...profile.availableDays].sort();
  const mix = fitMixToDays(getSessionMix(profile), days);
  const entries = mix.map((focus, order) => ({ order, focus }));
  const placements = listValidPlacements({ entries, days }).filter(canRepeatWeekly);
  return findMinBy(placements, (placement) =>
    getPlacementCost(placement, profile, previousTemplate),
  );
}

export function countWeeklySessions(profile) {
  const mix = fitMixToDays(getSessionMix(profile), profile.availableDays);
  const liftCount = mix.filter(isLiftFocus).length;
  return { liftCount, runCount: mix.length - liftCount };
}
