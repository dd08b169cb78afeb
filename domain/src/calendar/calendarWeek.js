import { sumBy } from '../collections/collections.js';
import { formatDate } from '../dates/dateFormats.js';
import { DAYS_PER_WEEK, countDaysBetween, getWeekStart, listWeekDates } from '../dates/dates.js';
import { formatCount } from '../numbers/numberText.js';
import { PHASE_LABELS } from '../running/racePhases.js';
import { summarizeActivity } from '../sessions/activities.js';
import { getSessionStatus, listEffectiveSessions } from '../sessions/calendarStatus.js';
import { isWorkingSet } from '../sessions/logs.js';
import { summarizeRunLog, summarizeSession } from '../sessions/sessionText.js';
import { countPrescribedSets, isSessionOpen } from '../sessions/sessions.js';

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
  const isLighter = week.reductions.some(
    ({ reason }) => reason === 'lighterWeek' || reason === 'restart',
  );
  return [`Week ${week.index}`, PHASE_LABELS[week.phase], isLighter && 'Lighter']
    .filter(Boolean)
    .join(' · ');
}

function countLoggedSets(session, setLogs) {
  return setLogs.filter((setLog) => setLog.sessionId === session.id && isWorkingSet(setLog)).length;
}

/** Adds the logs of `sessions` to what is still to come among them. Returns `{ setCount, runKm }`. */
export function calculateCalendarTotals({ sessions, setLogs, runLogs, today }) {
  const openSessions = listEffectiveSessions(sessions, today).filter(isSessionOpen);
  const doneSessions = sessions.filter(({ state }) => state === 'done');
  return {
    setCount:
      countPrescribedSets(openSessions) +
      sumBy(doneSessions, (session) => countLoggedSets(session, setLogs)),
    runKm:
      sumBy(openSessions, ({ runTarget }) => runTarget?.distanceKm ?? 0) +
      sumBy(runLogs, (runLog) => runLog.distanceKm),
  };
}

function summarizeEntry(session, { setLogs, runLogs, activityLogs = [], units }) {
  const activityLog = activityLogs.find(({ id }) => id === session.id);
  if (activityLog) return summarizeActivity(activityLog);
  const runLog = runLogs.find(({ id }) => id === session.id);
  if (runLog) return summarizeRunLog(runLog, units);
  if (session.kind === 'run' || session.state !== 'done') return summarizeSession(session, units);

  const setCount = countLoggedSets(session, setLogs);
  return [setCount && formatCount(setCount, 'set'), session.effort && `Effort ${session.effort}`]
    .filter(Boolean)
    .join(' · ');
}

/** Returns `{ date, entries }` for each day of a week. An entry is `{ session, status, summary }`. */
export function listCalendarDays({ startDate, sessions, today, ...logsAndUnits }) {
  return listWeekDates(startDate).map((date) => ({
    date,
    entries: sessions
      .filter((session) => session.date === date)
      .map((session) => ({
        session,
        status: getSessionStatus(session, { today, sessions }),
        summary: summarizeEntry(session, logsAndUnits),
      })),
  }));
}
