import { listSessionActions } from '../../calendar/calendarActions.js';
import { sortBy } from '../../collections/collections.js';
import { formatRelativeDay, formatWeekday } from '../../dates/dateFormats.js';
import { getWeekStart } from '../../dates/dates.js';
import { getSessionTitle } from '../../sessions/sessionText.js';
import { isSessionOpen } from '../../sessions/sessions.js';
import { resolveDate, resolvePastDate, resolveWeekId } from '../intentDates.js';
import { UNSPECIFIED } from '../intents.js';
import { createReply, formatDayPossessive } from '../replyText.js';

const STATE_PHRASES = {
  inProgress: 'already started',
  done: 'already done',
  skipped: 'skipped',
  planned: 'already closed the week of',
};

/** Formats as "Saturday’s long run", or with a routine's name as "Friday’s Push day". */
export function formatSessionName(session, today) {
  const title = session.name ?? getSessionTitle(session).toLowerCase();
  return `${formatDayPossessive(session.date, today)} ${title}`;
}

/** Returns the actions that the calendar offers for `session`. */
export function listActions({ records, today }, session) {
  return listSessionActions({ session, week: records.week[session.weekId], today });
}

function isRequestedDate(date, { day, week }, today) {
  const isNamedDay = [resolveDate(day, today), resolvePastDate(day, today)].includes(date);
  if (week === UNSPECIFIED) return day === UNSPECIFIED || isNamedDay;
  if (getWeekStart(date) !== resolveWeekId(week, today)) return false;
  return day === UNSPECIFIED || isNamedDay || day === formatWeekday(date);
}

/** Returns the sessions that `intent` can mean. The one on screen wins unless `intent` rules it out. */
function listMatches({ sessions, shownSession, today }, intent) {
  const { sessionId, sessionType, day } = intent;
  if (sessionId) return sessions.filter(({ id }) => id === sessionId);

  const matches = sessions.filter(
    ({ kind, focus, date }) =>
      [UNSPECIFIED, kind, focus].includes(sessionType) && isRequestedDate(date, intent, today),
  );
  const openMatches = matches.filter(isSessionOpen);
  if (openMatches.includes(shownSession)) return [shownSession];

  const currentMatches = openMatches.filter(({ date }) => date >= getWeekStart(today));
  if (day !== UNSPECIFIED) return currentMatches.length > 0 ? currentMatches : matches.slice(-1);

  const todayMatches = currentMatches.filter(({ date }) => date === today);
  if (todayMatches.length > 0) return todayMatches;
  return currentMatches.filter(
    ({ date }) => getWeekStart(date) === getWeekStart(currentMatches[0].date),
  );
}

function askWhichSession({ today }, intent, sessions) {
  const upcomingFirst = sortBy(sessions, ({ date }) => Number(date < today));
  const suggestions = upcomingFirst.map((session) => ({
    text: `${formatRelativeDay(session.date, today)}: ${getSessionTitle(session)}`,
    intent: { ...intent, sessionId: session.id },
  }));
  return createReply('Which session do you mean?', { suggestions });
}

/** Returns the one unstarted `session` that `intent` means, or else the `reply` that says why none. */
export function resolveSession(context, intent) {
  const matches = listMatches(context, intent);
  if (matches.length === 0)
    return { reply: createReply('I can’t find that session in your plan. Nothing has changed.') };
  if (matches.length > 1) return { reply: askWhichSession(context, intent, matches) };

  const [session] = matches;
  if (session.state === 'planned' && listActions(context, session).length > 0) return { session };
  const name = formatSessionName(session, context.today);
  return {
    reply: createReply(`You’ve ${STATE_PHRASES[session.state]} ${name}, so nothing has changed.`),
  };
}
