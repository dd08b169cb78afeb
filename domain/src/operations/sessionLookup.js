import { UNSTARTED_RESULT, isSessionStarted } from '../training/sessions.js';
import { AppError } from '../validation/AppError.js';

export function requireSession(records, sessionId) {
  const session = records.session[sessionId];
  if (!session) throw new AppError('session_not_found', 'That session is no longer in your plan.');
  return session;
}

/**
 * Returns the session that logged work belongs to. Until it is started, `shownSession` (the
 * prescription that was on screen) wins over the stored one, which a replan may have replaced.
 */
export function resolveLoggedSession(records, shownSession) {
  const storedSession = records.session[shownSession.id];
  if (storedSession && isSessionStarted(storedSession)) return storedSession;
  return { ...shownSession, ...UNSTARTED_RESULT };
}
