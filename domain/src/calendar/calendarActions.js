import { canAdjustSession } from '../planning/sessionAdjustment.js';
import { getWeekState } from '../planning/weekLifecycle.js';
import { getSessionStatus } from '../sessions/calendarStatus.js';
import { filterWeekSessions } from '../sessions/sessions.js';
import { listMoveDates } from './moveOptions.js';

/**
 * Returns which of 'move', 'adjust', 'skip', 'unskip', 'remove', 'editLog' and 'deleteLog' apply to
 * `session`. `week` is the plan week that it belongs to, if any.
 */
export function listSessionActions({ session, week, today }) {
  if (session.state === 'done') return ['editLog', 'deleteLog'];
  if (session.state === 'inProgress') return ['deleteLog'];
  if (week && getWeekState(week, today) === 'closed') return [];
  if (session.state === 'skipped') return ['unskip'];

  const isMovable = listMoveDates(session, today).length > 0;
  const dropAction = session.weekId === null ? 'remove' : 'skip';
  return [isMovable && 'move', canAdjustSession(session, today) && 'adjust', dropAction].filter(
    Boolean,
  );
}

/** Returns the missed sessions that a rearrangement of `week` could still place. */
export function listRecoverableSessions({ week, sessions, today }) {
  if (getWeekState(week, today) !== 'active' || week.override?.isIll) return [];
  return filterWeekSessions(sessions, week.id).filter(
    (session) =>
      session.focus !== 'race' && getSessionStatus(session, { today, sessions }) === 'missed',
  );
}
