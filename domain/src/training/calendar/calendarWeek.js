import { sumBy } from '../../collections/collections.js';
import { formatDate } from '../../dates/dateFormats.js';
import { DAYS_PER_WEEK, countDaysBetween, getWeekStart, listWeekDates } from '../../dates/dates.js';
import { formatCount } from '../../numbers/numberText.js';
import { PHASE_LABELS } from '../../running/racePhases.js';
import { countSets } from '../lifting/liftVolume.js';
import { summarizeSession } from '../sessionText.js';
import { getCalendarStatus, listEffectiveSessions } from './calendarStatus.js';

const LABELS_BY_WEEK_OFFSET = { '-1': 'Last week', 0: 'This week', 1: 'Next week' };

/** Returns 0 for the week of `today`, 1 for the next and −1 for the last. */
export function getWeekOffset(startDate, today) {
  return countDaysBetween(getWeekStart(today), startDate) / DAYS_PER_WEEK;
}

/** Formats as "Last week", "This week" or "Next week", and any other week as its month. */
export function formatRelativeWeek(startDate, today) {
  return (
    LABELS_BY_WEEK_OFFSET[getWeekOffset(startDate, today)] ?? formatDate(startDate, 'MMMM YYYY')
  );
}

/** Formats as "Week 6 · Build", or as "Last week" where there is no planned `week`. */
export function describeCalendarWeek({ week, startDate, today }) {
  if (!week) return formatRelativeWeek(startDate, today);
  return [`Week ${week.index}`, PHASE_LABELS[week.phase], week.isLighter && 'Lighter']
    .filter(Boolean)
    .join(' · ');
}

// A workout marked done without set logs counts as done as prescribed.
function countSessionSets(session, setLogs) {
  const loggedSetCount = setLogs.filter(({ sessionId }) => sessionId === session.id).length;
  return session.state === 'done' && loggedSetCount > 0
    ? loggedSetCount
    : countSets(session.exerciseSlots);
}

/** Adds what was done among `sessions` to what is still to come. Returns `{ setCount, runKm }`. */
export function calculateCalendarTotals({ sessions, setLogs, today }) {
  const effectiveSessions = listEffectiveSessions(sessions, today);
  const runs = effectiveSessions.filter(({ kind }) => kind === 'run');
  return {
    setCount: sumBy(effectiveSessions, (session) => countSessionSets(session, setLogs)),
    runKm: sumBy(runs, ({ runTarget }) => runTarget.actualKm ?? runTarget.distanceKm),
  };
}

function summarizeEntry(session, { setLogs, units }) {
  if (session.kind === 'run' || session.state !== 'done') return summarizeSession(session, units);
  const setCount = countSessionSets(session, setLogs);
  return [setCount && formatCount(setCount, 'set'), session.effort && `Effort ${session.effort}`]
    .filter(Boolean)
    .join(' · ');
}

/** Returns `{ date, entries }` for each day of a week. An entry is `{ session, status, summary }`. */
export function listCalendarDays({ startDate, sessions, setLogs, today, units }) {
  return listWeekDates(startDate).map((date) => ({
    date,
    entries: sessions
      .filter((session) => session.date === date)
      .map((session) => ({
        session,
        status: getCalendarStatus(session, today),
        summary: summarizeEntry(session, { setLogs, units }),
      })),
  }));
}
