import { countDaysBetween } from '../dates/dates.js';
import { listSessionsByUrgency } from '../review/daySummary.js';

const MAX_REPAIR_AGE_DAYS = 3;

/**
 * Returns how the missed `date` can still count: `{ kind, session }`, where `kind` is 'openWorkout',
 * 'lift' or 'run' for a session of that day, 'recoveryCheck' for a planned rest day, and otherwise
 * 'other'. Returns null for a day too long ago to remember.
 */
export function findStreakRepair({ date, today, week, sessions }) {
  if (countDaysBetween(date, today) > MAX_REPAIR_AGE_DAYS) return null;

  const [session] = listSessionsByUrgency(sessions, date);
  if (session)
    return { kind: session.state === 'inProgress' ? 'openWorkout' : session.kind, session };

  const isRestDay = week !== undefined && !sessions.some((other) => other.date === date);
  return { kind: isRestDay ? 'recoveryCheck' : 'other', session: null };
}
