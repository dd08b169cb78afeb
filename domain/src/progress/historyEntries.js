import { groupBy, sumBy } from '../collections/collections.js';
import { formatRelativeDay } from '../dates/dateFormats.js';
import { formatCount } from '../numbers/numberText.js';
import { calculateRunPace } from '../running/runLog.js';
import { getActivityTitle } from '../sessions/activities.js';
import { getSessionTitle } from '../sessions/sessionText.js';
import { formatDuration, formatPaceWithUnit } from '../units/durations.js';
import { formatDistance } from '../units/units.js';

// An entry is `{ kind, weekStart, record, setCount, exerciseCount }`. Its `record` is the session of
// a 'lift', or the log of a 'run' or an 'activity'.

const ASSUMED_TEXT = 'Marked as done';

function describeLift({ record, setCount, exerciseCount }) {
  const exercises = exerciseCount > 0 && formatCount(exerciseCount, 'exercise');
  return {
    title: getSessionTitle(record),
    details: [record.logState === 'assumed' ? ASSUMED_TEXT : exercises],
    amount: setCount > 0 ? formatCount(setCount, 'set') : null,
  };
}

function describeRun({ record }, distanceUnit) {
  const pace = formatPaceWithUnit(calculateRunPace(record), distanceUnit);
  return {
    title: getSessionTitle(record),
    details: record.isAssumed ? [ASSUMED_TEXT] : [formatDuration(record.durationSec), pace],
    amount: formatDistance(record.distanceKm, distanceUnit),
  };
}

function describeActivity({ record }) {
  const { durationMin, effort } = record;
  return {
    title: getActivityTitle(record),
    details: [effort && `Effort ${effort}`],
    amount: `${durationMin} min`,
  };
}

const DESCRIBERS_BY_KIND = { lift: describeLift, run: describeRun, activity: describeActivity };

/** Returns the `{ title, subtitle, amount }` of the row of `entry`. */
export function describeHistoryEntry(entry, { today, distanceUnit }) {
  const { title, details, amount } = DESCRIBERS_BY_KIND[entry.kind](entry, distanceUnit);
  const day = formatRelativeDay(entry.record.date, today);
  return { title, subtitle: [day, ...details].filter(Boolean).join(' · '), amount };
}

/** Groups `entries` as `{ startDate, entries, isComplete }`. With `hasMore`, the last week can lack some. */
export function listHistoryWeeks({ entries, hasMore }) {
  const groups = [...groupBy(entries, (entry) => entry.weekStart)];
  return groups.map(([startDate, weekEntries], index) => ({
    startDate,
    entries: weekEntries,
    isComplete: !hasMore || index < groups.length - 1,
  }));
}

/** Formats as "42 sets · 24.5 km", and leaves out a zero. */
export function formatHistoryTotals(entries, distanceUnit) {
  const setCount = sumBy(entries, (entry) => entry.setCount);
  const runKm = sumBy(entries, ({ record }) => record.distanceKm ?? 0);
  return [setCount && formatCount(setCount, 'set'), runKm && formatDistance(runKm, distanceUnit)]
    .filter(Boolean)
    .join(' · ');
}
