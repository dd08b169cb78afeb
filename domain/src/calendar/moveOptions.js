import { sumBy } from '../collections/collections.js';
import { formatWeekday } from '../dates/dateFormats.js';
import { getWeekdayIndex, listWeekDates } from '../dates/dates.js';
import { getWeekProfile } from '../planning/overrides.js';
import { getAvailableMinutes, isAvailableDay } from '../profile/profileOptions.js';
import { trainsSameMuscles } from '../scheduling/placementCosts.js';
import { listMoveWarnings } from '../scheduling/recoveryWarnings.js';
import { listEffectiveSessions } from '../sessions/calendarStatus.js';
import { estimateSessionMinutes } from '../sessions/sessionDuration.js';
import { getSessionTitle } from '../sessions/sessionText.js';

/** A race keeps its day, and a planned session its week, because that week's check-in scores it. */
export function listMoveDates(session, today) {
  if (session.state !== 'planned' || session.focus === 'race') return [];
  const dateInWeek = session.weekId ?? (session.date > today ? session.date : today);
  return listWeekDates(dateInWeek).filter((date) => date >= today && date !== session.date);
}

/** Returns the only session of a day if it can move to `vacatedDate`, and otherwise null. */
function findExchangeableSession(daySessions, { vacatedDate, today }) {
  if (daySessions.length !== 1) return null;
  return listMoveDates(daySessions[0], today).includes(vacatedDate) ? daySessions[0] : null;
}

function describeDay({ daySessions, exchangedSession, isTrainingDay }) {
  if (exchangedSession) return `Swap with ${getSessionTitle(exchangedSession)}`;
  if (daySessions.length > 0)
    return `Same day as ${daySessions.map(getSessionTitle).join(' and ')}`;
  return isTrainingDay ? 'Nothing else that day' : 'Usually a rest day';
}

function describeRepeatedLift(lift, sessions) {
  if (lift.kind !== 'lift') return null;
  const otherLift = sessions
    .filter(({ id, date, kind }) => id !== lift.id && date === lift.date && kind === 'lift')
    .find((session) => trainsSameMuscles(session, lift));
  if (!otherLift) return null;
  return `${getSessionTitle(otherLift)} already works them on ${formatWeekday(lift.date)}.`;
}

function describeMissingMinutes(date, { sessions, schedule }) {
  // The athlete gave no minutes for a rest day, so there is no limit to exceed.
  if (!isAvailableDay(schedule, date)) return null;
  const daySessions = sessions.filter(
    (session) => session.date === date && session.focus !== 'hardActivity',
  );
  const requiredMinutes = sumBy(daySessions, estimateSessionMinutes);
  const availableMinutes = getAvailableMinutes(schedule, getWeekdayIndex(date));
  if (requiredMinutes <= availableMinutes) return null;
  return `${formatWeekday(date)} needs ${requiredMinutes} min. You have ${availableMinutes}.`;
}

/** `movedSessions` have their new dates, and replace those of the same id in `currentSessions`. */
function evaluateMoves(movedSessions, { currentSessions, schedule }) {
  const movedIds = movedSessions.map(({ id }) => id);
  const sessions = [
    ...currentSessions.filter(({ id }) => !movedIds.includes(id)),
    ...movedSessions,
  ];

  const [warning] = movedSessions.flatMap((session) =>
    listMoveWarnings({ session, date: session.date, sessions }),
  );
  if (warning) return { status: 'breaksRule', title: warning.title, message: warning.message };

  const liftMessage = movedSessions
    .map((session) => describeRepeatedLift(session, sessions))
    .find(Boolean);
  if (liftMessage)
    return { status: 'breaksRule', title: 'Same muscles twice', message: liftMessage };

  const message = movedSessions
    .map(({ date }) => describeMissingMinutes(date, { sessions, schedule }))
    .find(Boolean);
  if (message) return { status: 'exceedsMinutes', title: 'Too few minutes', message };
  return { status: 'fine', title: 'Fine', message: null };
}

/**
 * Returns `{ date, dayText, exchangedSession, status, title, message }` for each day that `session`
 * can move to. `status` is 'fine', 'breaksRule' or 'exceedsMinutes'. With `exchangesDays`, a day's
 * `exchangedSession` moves the other way. `sessions` should include the neighbouring weeks.
 */
export function listMoveOptions({ session, sessions, week, profile, today, exchangesDays }) {
  const schedule = week ? getWeekProfile(week) : profile;
  const currentSessions = listEffectiveSessions(sessions, today);

  return listMoveDates(session, today).map((date) => {
    const daySessions = currentSessions.filter((other) => other.date === date);
    const isTrainingDay = isAvailableDay(schedule, date);
    const exchangedSession = exchangesDays
      ? findExchangeableSession(daySessions, { vacatedDate: session.date, today })
      : null;
    const movedSessions = [{ ...session, date }];
    if (exchangedSession) movedSessions.push({ ...exchangedSession, date: session.date });

    return {
      date,
      dayText: describeDay({ daySessions, exchangedSession, isTrainingDay }),
      exchangedSession,
      ...evaluateMoves(movedSessions, { currentSessions, schedule }),
    };
  });
}
