import { addDays, listDates } from '../dates/dates.js';
import { isAvailableDay } from '../profile/profileOptions.js';
import { listSessionsByUrgency } from '../review/daySummary.js';

const MAX_REPAIR_AGE_DAYS = 3;

/** Returns the latest of the last three days that cost a freeze or the streak, if any. */
export function findRepairableDate({ statusesByDate }, today) {
  return listDates(addDays(today, -MAX_REPAIR_AGE_DAYS), MAX_REPAIR_AGE_DAYS).findLast((date) =>
    ['frozen', 'lost'].includes(statusesByDate[date]),
  );
}

/**
 * Returns how the missed `date` can still count: `{ kind, session }`, where `kind` is 'openWorkout',
 * 'lift' or 'run' for a session of that day, 'recoveryCheck' for a rest day of the plan or the
 * profile, and otherwise 'other'.
 */
export function findStreakRepair({ date, week, sessions, profile }) {
  const [session] = listSessionsByUrgency(sessions, date);
  if (session)
    return { kind: session.state === 'inProgress' ? 'openWorkout' : session.kind, session };

  const isPlanned = week !== undefined && date >= week.firstDate;
  const hasSkippedSession = sessions.some((other) => other.date === date);
  const isRestDay = (isPlanned || !isAvailableDay(profile, date)) && !hasSkippedSession;
  return { kind: isRestDay ? 'recoveryCheck' : 'other', session: null };
}
