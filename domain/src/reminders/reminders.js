import { groupBy } from '../collections/collections.js';
import { addDays, parseDate } from '../dates/dates.js';
import { getCheckInDate } from '../planning/checkIn.js';
import { getWeekState } from '../planning/weekLifecycle.js';
import { describeSessionOrder } from '../sessions/doubleDays.js';
import { getSessionTitle, summarizeSession } from '../sessions/sessionText.js';
import { sortSessions } from '../sessions/sessions.js';
import { omitReplacedSessions } from '../sessions/standIns.js';
import { countFreezesLeft } from '../streak/streak.js';
import { formatStreakLength } from '../streak/streakText.js';

// A reminder is `{ id, kind, dueAt, text: { title, body } }`. `dueAt` is an ISO 8601 time, and
// without an offset it is the phone's local time.

export const DEFAULT_REMINDER_SETTINGS = {
  enabledKinds: ['session', 'checkIn', 'streak', 'restOver'],
  sessionMinuteOfDay: 7 * 60,
  isPermissionDenied: false,
};
export const CHECK_IN_MINUTE_OF_DAY = 19 * 60;
export const STREAK_MINUTE_OF_DAY = 20 * 60;

// With the few reminders of the other kinds, this stays below Android's limit of 50 and iOS's of 64.
const MAX_SESSION_REMINDER_COUNT = 28;

function formatMinuteOfDay(date, minuteOfDay, pattern) {
  return parseDate(date).add(minuteOfDay, 'minutes').format(pattern);
}

/** Formats the `minuteOfDay` 450 as "7:30 am". */
export function formatTimeOfDay(minuteOfDay) {
  return formatMinuteOfDay('2000-01-01', minuteOfDay, 'h:mm a');
}

function getLocalTime(date, minuteOfDay) {
  return formatMinuteOfDay(date, minuteOfDay, 'YYYY-MM-DDTHH:mm:ss');
}

function createReminder({ kind, subjectId, dueAt, title, body }) {
  return { id: `${kind}:${subjectId}`, kind, dueAt, text: { title, body } };
}

/** Returns a reminder's `kind` and `subjectId`, which is a session id, a week id or a date. */
export function parseReminderId(id) {
  const [kind, ...subjectParts] = id.split(':');
  return { kind, subjectId: subjectParts.join(':') };
}

/** One for each day with a planned session. It opens the first of them. */
export function listSessionReminders({ sessions, today, minuteOfDay, distanceUnit }) {
  const plannedSessions = sortSessions(omitReplacedSessions(sessions)).filter(
    (session) => session.state === 'planned' && session.date >= today,
  );
  const sessionsByDate = groupBy(plannedSessions, (session) => session.date);

  return [...sessionsByDate.values()].slice(0, MAX_SESSION_REMINDER_COUNT).map((daySessions) =>
    createReminder({
      kind: 'session',
      subjectId: daySessions[0].id,
      dueAt: getLocalTime(daySessions[0].date, minuteOfDay),
      title: `Today: ${daySessions.map(getSessionTitle).join(' and ')}`,
      body: describeSessionOrder(daySessions) ?? summarizeSession(daySessions[0], { distanceUnit }),
    }),
  );
}

/** One for each open week, on the evening of its last session. */
export function listCheckInReminders({ weeks, sessions, today }) {
  const openWeeks = weeks.filter((week) => getWeekState(week, today) !== 'closed');

  return openWeeks.map((week) =>
    createReminder({
      kind: 'checkIn',
      subjectId: week.id,
      dueAt: getLocalTime(getCheckInDate(week, sessions), CHECK_IN_MINUTE_OF_DAY),
      title: 'How was your week?',
      body: 'Check in, and next week adapts to how it went.',
    }),
  );
}

/** Covers today and tomorrow, so that one still arrives on a day when the app is not opened. */
export function listStreakReminders({ streak, today }) {
  if (streak.current === 0) return [];
  const isTodayActive = streak.lastActiveDate === today;
  const dates = isTodayActive ? [] : [today];
  if (isTodayActive || countFreezesLeft(streak) > 0) dates.push(addDays(today, 1));

  return dates.map((date) =>
    createReminder({
      kind: 'streak',
      subjectId: date,
      dueAt: getLocalTime(date, STREAK_MINUTE_OF_DAY),
      title: `Keep your ${formatStreakLength(streak.current)}`,
      body: 'Today doesn’t count yet. There’s still time to log it.',
    }),
  );
}

export function createRestReminder({ sessionId, endsAt }) {
  return createReminder({
    kind: 'restOver',
    subjectId: sessionId,
    dueAt: endsAt,
    title: 'Rest is over',
    body: 'Time for your next set.',
  });
}
