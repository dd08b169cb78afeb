import isDeepEqual from 'fast-deep-equal';
import { sumBy } from '../collections/collections.js';
import { DAYS_PER_WEEK } from '../dates/dates.js';
import { clampNumber } from '../numbers/numbers.js';
import { isDemanding, isLift } from '../sessions/sessionTypes.js';
import { getDayCost, getMinSharingCost, getPairCost } from './placementCosts.js';
import { breaksRule, hasRestDay, isInWeek } from './recoveryRules.js';

// The one scheduler. It takes:
//   entries       `{ focus }`, most important first; optionally `preferredDays` and `allowedDays`
//   days          `{ day, minutes, allowsTwo }`; a day that allows two holds one lift and one run
//   fixedEntries  `{ focus, day }` that are already placed
//   moveCost      the cost of an entry outside its `preferredDays`
//   isWeekly      true if the placement must also be valid when it repeats every week

// The search tries the cheapest day first, so it has a good placement long before this limit.
const MAX_VISIT_COUNT = 4000;

function hasRoom(entry, { day, allowsTwo }, otherEntries) {
  const sessions = otherEntries.filter(
    (other) => other.day === day && other.focus !== 'hardActivity',
  );
  if (sessions.length === 0) return hasRestDay([...otherEntries, entry]);
  return allowsTwo && sessions.length === 1 && isLift(sessions[0]) !== isLift(entry);
}

function listWeeklyRepeats(entry) {
  return [-DAYS_PER_WEEK, DAYS_PER_WEEK].map((offset) => ({
    focus: entry.focus,
    day: entry.day + offset,
  }));
}

function areInterchangeable(first, second) {
  return ['focus', 'preferredDays', 'allowedDays'].every((field) =>
    isDeepEqual(first[field], second[field]),
  );
}

/** Returns `entries` with their cheapest days that break no rule, or null if there are none. */
export function findBestPlacement({
  entries,
  days,
  fixedEntries = [],
  moveCost = 0,
  isWeekly = false,
}) {
  const longestMinutes = Math.max(...days.map(({ minutes }) => minutes));
  // Interchangeable entries take their days in order, which leaves out equal placements.
  const twinIndexes = entries.map((entry, index) =>
    entries.slice(0, index).findLastIndex((other) => areInterchangeable(entry, other)),
  );
  let best = { cost: Infinity, chosenDays: null };
  let visitCount = 0;

  function listOptions({ focus, preferredDays, allowedDays }, { afterDay, placedEntries }) {
    const options = [];
    for (const trainingDay of days) {
      const { day } = trainingDay;
      const entry = { focus, day };
      if (day <= afterDay || allowedDays?.includes(day) === false) continue;
      if (!hasRoom(entry, trainingDay, placedEntries) || breaksRule(entry, placedEntries)) continue;
      const cost =
        getDayCost(entry, trainingDay, longestMinutes) +
        sumBy(placedEntries, (other) => getPairCost(entry, other)) +
        (preferredDays?.includes(day) === false ? moveCost : 0);
      options.push({ entry, cost });
    }
    return options.sort((first, second) => first.cost - second.cost);
  }

  function searchPlacements(chosenDays, placedEntries, cost) {
    const index = chosenDays.length;
    const emptyDayCount = days.filter(
      ({ day }) => !placedEntries.some((entry) => entry.day === day),
    ).length;
    const minCost = cost + getMinSharingCost(entries.length - index - emptyDayCount);
    if (minCost >= best.cost || visitCount >= MAX_VISIT_COUNT) return;
    visitCount += 1;
    if (index === entries.length) {
      best = { cost, chosenDays };
      return;
    }

    const afterDay = chosenDays[twinIndexes[index]] ?? -1;
    for (const option of listOptions(entries[index], { afterDay, placedEntries })) {
      const repeats = isWeekly ? listWeeklyRepeats(option.entry) : [];
      searchPlacements(
        [...chosenDays, option.entry.day],
        [...placedEntries, option.entry, ...repeats],
        cost + option.cost,
      );
    }
  }

  searchPlacements([], fixedEntries, 0);
  return (
    best.chosenDays && entries.map((entry, index) => ({ ...entry, day: best.chosenDays[index] }))
  );
}

// No recovery rule applies to an upper-body lift or an easy run.
function easeEntry(entry) {
  return { ...entry, focus: isLift(entry) ? 'upper' : 'easy' };
}

/** Keeps the most important `entries` that the free periods of `days` have room for. */
function limitEntries({ entries, days, fixedEntries = [] }) {
  const fixedSessions = fixedEntries.filter(
    (entry) => isInWeek(entry) && entry.focus !== 'hardActivity',
  );
  const busyDays = new Set(fixedSessions.map(({ day }) => day));
  const emptyDays = days.filter(({ day }) => !busyDays.has(day));
  const dayCount = clampNumber(DAYS_PER_WEEK - 1 - busyDays.size, 0, emptyDays.length);
  return entries.slice(0, dayCount + days.filter(({ allowsTwo }) => allowsTwo).length);
}

/**
 * Like `findBestPlacement`, but always finds one. Where `entries` do not fit, the least important
 * demanding one gets easier (unless it `hasFixedFocus`), and failing that the last one is dropped.
 */
export function placeEntries(options) {
  const entries = limitEntries(options);
  const easableIndexes = entries
    .map((entry, index) => (isDemanding(entry) && !entry.hasFixedFocus ? index : null))
    .filter((index) => index !== null);

  for (const firstEasedIndex of [entries.length, ...easableIndexes.reverse()]) {
    const isEased = (index) => index >= firstEasedIndex && easableIndexes.includes(index);
    const easedEntries = entries.map((entry, index) => (isEased(index) ? easeEntry(entry) : entry));
    const placement = findBestPlacement({ ...options, entries: easedEntries });
    if (placement) return placement;
  }
  return placeEntries({ ...options, entries: entries.slice(0, -1) });
}
