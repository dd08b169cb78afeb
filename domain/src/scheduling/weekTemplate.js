import { DAYS_PER_WEEK } from '../dates/dates.js';
import { isTrainingRun } from '../sessions/sessionTypes.js';
import { placeEntries } from './placement.js';
import { trainsSameMuscles } from './placementCosts.js';
import { getEntryMinutes, listAvailableDays } from './sessionMix.js';

const CHANGED_DAY_COST = 3;

function repeatsMuscles(placement) {
  return placement.some((entry) =>
    placement.some(
      (other) => other.day === (entry.day + 1) % DAYS_PER_WEEK && trainsSameMuscles(entry, other),
    ),
  );
}

// A full-body lift may not precede a long run or intervals. Where that puts two of them on
// consecutive days, a gentler run can stand between them, or else the second lift can become a run.
function listAlternativeMixes(entries, { raceGoal, liftsPerWeek, trainingPriority }) {
  const runs = entries.filter(isTrainingRun);
  const spareLift = entries.filter(
    ({ focus, hasFixedFocus }) => focus === 'full' && !hasFixedFocus,
  )[1];
  const canDropLift = spareLift && !liftsPerWeek && trainingPriority !== 'strength';
  const replacements = [
    [runs.find(({ focus }) => focus === 'interval'), 'tempo'],
    [runs.length === 1 && !raceGoal && runs[0], 'easy'],
    [canDropLift && spareLift, 'easy'],
  ];

  return replacements
    .filter(([replacedEntry]) => replacedEntry)
    .map(([replacedEntry, focus]) =>
      entries.map((entry) => (entry === replacedEntry ? { focus } : entry)),
    );
}

/**
 * Gives each of `entries` a `day` in a whole week, preferring the days that
 * `previousLayout` has for its focus. Without `fixedEntries`, the result can repeat every week.
 */
export function layOutWeek({
  entries,
  profile,
  days = listAvailableDays(profile),
  fixedEntries = [],
  previousLayout = [],
}) {
  function placeMix(mix) {
    const listPreviousDays = (focus) =>
      previousLayout.filter((entry) => entry.focus === focus).map(({ day }) => day);
    return placeEntries({
      entries: mix.map((entry) => ({ ...entry, preferredDays: listPreviousDays(entry.focus) })),
      days,
      fixedEntries,
      moveCost: CHANGED_DAY_COST,
      isWeekly: fixedEntries.length === 0,
    });
  }

  const usualPlacement = placeMix(entries);
  const alternatives = repeatsMuscles(usualPlacement)
    ? listAlternativeMixes(entries, profile).map(placeMix)
    : [];
  const placement =
    alternatives.find((alternative) => !repeatsMuscles(alternative)) ?? usualPlacement;
  return placement.map(({ focus, day, routineId = null }) => ({ focus, day, routineId }));
}

/** Returns the entries of `layout`, each with the `minutes` that it has on its day. */
export function addEntryMinutes(layout, profile) {
  return layout.map((entry) => ({
    ...entry,
    minutes: getEntryMinutes(entry, { entries: layout, profile }),
  }));
}
