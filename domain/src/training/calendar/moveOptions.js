import { sumBy } from '../../collections/collections.js';
import { getWeekdayIndex, listWeekDates } from '../../dates/dates.js';
import { getAvailableMinutes } from '../../profile/profileOptions.js';
import { getWeekProfile } from '../plan/planInputs.js';
import { listMoveWarnings } from '../scheduling/recoveryWarnings.js';
import { estimateSessionMinutes } from '../sessionDuration.js';
import { getSessionTitle } from '../sessionText.js';
import { listEffectiveSessions } from './calendarStatus.js';

/** A planned session stays in its own week, because that week's check-in scores it. */
export function listMoveDates(session, today) {
  const dateInWeek = session.weekId ?? (session.date > today ? session.date : today);
  return listWeekDates(dateInWeek).filter((date) => date >= today && date !== session.date);
}

function describeDay(daySessions, isTrainingDay) {
  if (daySessions.length > 0)
    return `Same day as ${daySessions.map(getSessionTitle).join(' and ')}`;
  return isTrainingDay ? 'Nothing else that day' : 'Usually a rest day';
}

function evaluateMove({ session, date, sessions, schedule }) {
  const [warning] = listMoveWarnings({ session, date, sessions });
  if (warning) return { verdict: 'breaksRule', title: warning.title, message: warning.message };

  const weekdayIndex = getWeekdayIndex(date);
  const daySessions = sessions.filter((other) => other.date === date && other.id !== session.id);
  const requiredMinutes = sumBy([session, ...daySessions], estimateSessionMinutes);
  const availableMinutes = getAvailableMinutes(schedule, weekdayIndex);
  const dayText = describeDay(daySessions, schedule.availableDays.includes(weekdayIndex));
  if (requiredMinutes <= availableMinutes)
    return { verdict: 'fine', title: 'Fine', message: `${dayText}.` };

  const message = `${dayText}. Needs ${requiredMinutes} min, and you have ${availableMinutes}.`;
  return { verdict: 'exceedsMinutes', title: 'Too few minutes', message };
}

/**
 * Returns `{ date, verdict, title, message }` for each day that `session` can move to. `verdict` is
 * 'fine', 'breaksRule' or 'exceedsMinutes'. `sessions` should include the neighbouring weeks.
 */
export function listMoveOptions({ session, sessions, week, profile, today }) {
  const schedule = week ? getWeekProfile(week) : profile;
  const effectiveSessions = listEffectiveSessions(sessions, today);
  return listMoveDates(session, today).map((date) => ({
    date,
    ...evaluateMove({ session, date, sessions: effectiveSessions, schedule }),
  }));
}
