import { countDaysBetween } from '../../dates/dates.js';
import { listTrainingDays } from '../scheduling/weekLayout.js';
import { getFocusKind } from '../sessions.js';

// A partial week keeps both a lift and a run. Entries are always listed most important first.

const MIN_DAYS_FOR_BOTH_KINDS = 2;

function findFirstOfKind(entries, kind) {
  return entries.find(({ focus }) => getFocusKind(focus) === kind);
}

/** Returns the first lift and the first run of `entries`, unless `existingEntries` has that kind. */
function listRequiredEntries(entries, existingEntries) {
  return entries.filter((entry) => {
    const kind = getFocusKind(entry.focus);
    return entry === findFirstOfKind(entries, kind) && !findFirstOfKind(existingEntries, kind);
  });
}

/** Returns the entries of `layout` from the week's `firstDate`, and an earlier one of a missing kind. */
export function listScheduledEntries(week, layout) {
  const firstDay = countDaysBetween(week.startDate, week.firstDate);
  const remainingEntries = layout.filter(({ day }) => day >= firstDay);
  const remainingDays = listTrainingDays(week).filter((day) => day >= firstDay);
  if (remainingDays.length < MIN_DAYS_FOR_BOTH_KINDS) return remainingEntries;

  const requiredEntries = listRequiredEntries(layout, remainingEntries);
  return layout.filter(
    (entry) => remainingEntries.includes(entry) || requiredEntries.includes(entry),
  );
}

/** Keeps `maxCount` of `entries`. A kind that `existingEntries` lacks comes before importance. */
export function limitEntries(entries, { maxCount, existingEntries }) {
  const requiredEntries = listRequiredEntries(entries, existingEntries);
  const optionalEntries = entries.filter((entry) => !requiredEntries.includes(entry));
  const selectedEntries = [...requiredEntries, ...optionalEntries].slice(0, maxCount);
  return entries.filter((entry) => selectedEntries.includes(entry));
}
