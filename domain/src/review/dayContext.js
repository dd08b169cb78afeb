import { formatWeekday } from '../dates/dateFormats.js';
import { DAYS_PER_WEEK, addDays, countDaysBetween, getWeekStart } from '../dates/dates.js';
import { isTapering } from '../running/racePhases.js';
import { createActivityEntry } from '../sessions/activities.js';
import { describeSessionOrder } from '../sessions/doubleDays.js';
import { getSessionTitle } from '../sessions/sessionText.js';
import { isDemanding, isHeavyLower, isKeyRun, isRace } from '../sessions/sessionTypes.js';
import { sortSessions } from '../sessions/sessions.js';
import { findPlannedSessionAfter, listSessionsByUrgency } from './daySummary.js';

const DAY_NAMES_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const NOUNS_BY_FOCUS = { race: 'race', long: 'long run' };
const MAX_SORENESS_DAYS = 3;

function formatDayName(date, today) {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset >= DAYS_PER_WEEK) return `next ${formatWeekday(date)}`;
  return DAY_NAMES_BY_OFFSET[dayOffset] ?? formatWeekday(date);
}

function getSessionNoun(session) {
  if (session.kind === 'lift') return `${session.focus}-body lift`;
  return NOUNS_BY_FOCUS[session.focus] ?? getSessionTitle(session).toLowerCase();
}

/** Formats as "tomorrow’s long run". */
export function formatSessionReference(session, today) {
  return `${formatDayName(session.date, today)}’s ${getSessionNoun(session)}`;
}

function listAdjacentSessions(date, { sessions: ownSessions, activities }) {
  const sessions = [...ownSessions, ...activities.map(createActivityEntry)];
  return {
    previousSessions: listSessionsByUrgency(sessions, addDays(date, -1)).filter(
      ({ state }) => state !== 'planned',
    ),
    followingSessions: listSessionsByUrgency(sessions, addDays(date, 1)),
  };
}

function describeRaceOrTrial({ session, followingSessions }) {
  if (isRace(session)) return 'The work is done. Start easy and finish strong.';
  if (session.workoutType === 'timeTrial') return 'Run it hard and even: it sets your next paces.';
  return followingSessions.some(isRace) ? 'Keep it light: you race tomorrow.' : null;
}

function describeSecondSession({ session, sessions }) {
  const daySessions = listSessionsByUrgency(sessions, session.date);
  const finished = daySessions.find(({ state }) => state === 'done');
  return finished
    ? `Go by feel after ${formatSessionReference(finished, session.date)}.`
    : describeSessionOrder(daySessions);
}

function describeHeavyLift({ session, sessions }) {
  if (!isHeavyLower(session)) return null;
  const demandingRuns = sessions.filter((other) => other.kind === 'run' && isDemanding(other));
  const nextRun = findPlannedSessionAfter(demandingRuns, addDays(session.date, -1));
  if (!nextRun || !isKeyRun(nextRun)) return null;

  const dayCount = countDaysBetween(session.date, nextRun.date);
  if (dayCount > MAX_SORENESS_DAYS) return null;

  const reference = formatSessionReference(nextRun, session.date);
  if (dayCount <= 1) return `Go easy on your legs before ${reference}.`;
  return `Your legs get ${dayCount} days before ${reference}.`;
}

function describeEasierWeek({ week }) {
  if (week?.trainingState?.isReturning && week.state === 'active')
    return 'First week back: stop while it still feels good.';
  if (week?.trainingState?.isLighter) return 'A lighter week: finish with plenty left.';
  if (isTapering(week?.phase)) return 'Less work now, so you reach race day fresh.';
  return week?.phase === 'recovery' ? 'Keep it gentle while you recover from your race.' : null;
}

function describeLightSession({ session, previousSessions, followingSessions }) {
  if (isDemanding(session)) return null;
  const action = session.kind === 'lift' ? 'Your legs rest' : 'Keep it relaxed';
  const following = followingSessions.find(isDemanding);
  if (following) return `${action} before ${formatSessionReference(following, session.date)}.`;
  const previous = previousSessions.find(isDemanding);
  return previous ? `${action} after ${formatSessionReference(previous, session.date)}.` : null;
}

function describeDemandingSession({ session, week, previousSessions, followingSessions }) {
  if (!isDemanding(session)) return null;
  const previous = previousSessions.find(isDemanding);
  if (previous) return `Warm up well after ${formatSessionReference(previous, session.date)}.`;
  // Without a plan, a day with no session is unknown and not a rest day.
  if (!week) return null;

  const advice = session.focus === 'long' ? 'Take your time' : 'Make it count';
  if (followingSessions.length === 0) return `${advice}: tomorrow is a rest day.`;
  if (week.index === 1 && session.date <= week.firstDate) return 'Day one: start steady.';
  return `${advice}: yesterday was ${previousSessions.length > 0 ? 'an easier day' : 'a day off'}.`;
}

function describeWeekPosition({ session, sessions }) {
  const weekSessions = sortSessions(sessions).filter(
    ({ date, state }) => getWeekStart(date) === getWeekStart(session.date) && state !== 'skipped',
  );
  const position = weekSessions.findIndex(({ id }) => id === session.id) + 1;
  return `Session ${position} of ${weekSessions.length} this week.`;
}

function describeFinishedSession({ session, sessions }) {
  if (isRace(session)) return 'You did it. Now eat, drink and put your feet up.';
  const nextSession = findPlannedSessionAfter(sessions, session.date);
  if (!nextSession) return 'Nice work. That’s today’s training done.';
  return `Nice work. Coming up: ${formatSessionReference(nextSession, session.date)}.`;
}

/** One line on how `session` fits among the `sessions` and `activities` around it. `week` may be absent. */
export function describeSessionContext({ session, sessions, activities = [], week }) {
  const context = {
    session,
    sessions,
    week,
    ...listAdjacentSessions(session.date, { sessions, activities }),
  };
  if (session.state === 'done') return describeFinishedSession(context);
  return (
    describeRaceOrTrial(context) ??
    describeSecondSession(context) ??
    describeEasierWeek(context) ??
    describeHeavyLift(context) ??
    describeLightSession(context) ??
    describeDemandingSession(context) ??
    describeWeekPosition(context)
  );
}

/** One line on why `date` has no training. */
export function describeRestContext({ date, sessions, activities = [] }) {
  const { previousSessions, followingSessions } = listAdjacentSessions(date, {
    sessions,
    activities,
  });
  if (followingSessions.some(isRace)) return 'Feet up and gear ready: you race tomorrow.';

  const activity = activities.find((candidate) => candidate.date === date);
  if (activity) return `Your ${getSessionNoun(createActivityEntry(activity))} is enough for today.`;

  const skipped = sessions.find((session) => session.date === date && session.state === 'skipped');
  if (skipped) return `You skipped ${formatSessionReference(skipped, date)}. Enjoy the break.`;

  const previous = previousSessions.find(isDemanding);
  if (previous) return `Your legs recover from ${formatSessionReference(previous, date)}.`;

  const following = followingSessions.find(isDemanding);
  if (following) return `Rest now, and be fresh for ${formatSessionReference(following, date)}.`;
  return 'Rest is when your training turns into fitness.';
}
