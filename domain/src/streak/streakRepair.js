import { addDays, listDates } from '../dates/dates.js';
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
 * 'lift' or 'run' for a session of that day, 'recoveryCheck' for a planned rest day, and otherwise
 * 'other'.
 */
export function findStreakRepair({ date, week, sessions }) {
  const [session] = listSessionsByUrgency(sessions, date);
  if (session)
    return { kind: session.state === 'inProgress' ? 'openWorkout' : session.kind, session };

  const isPlanned = week !== undefined && date >= week.firstDate;
  const isRestDay = isPlanned && !sessions.some((other) => other.date === date);
  return { kind: isRestDay ? 'recoveryCheck' : 'other', session: null };
}
