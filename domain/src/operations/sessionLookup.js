import { createSession } from '../sessions/sessions.js';
import { AppError } from '../validation/AppError.js';

export function requireSession(records, sessionId) {
  const session = records.session[sessionId];
  if (!session) throw new AppError('session_not_found', 'That session is no longer in your plan.');
  return session;
}

export function requireKind(session, kind) {
  if (session.kind !== kind) throw new AppError('invalid_input', `That session is not a ${kind}.`);
  return session;
}

/** Returns the unstarted session record that a payload's `session` describes. */
export function parsePayloadSession(session) {
  const { actualKm, actualSec, ...target } = session.runTarget ?? {};
  const { plannedDate, note } = session;
  return {
    ...session,
    ...createSession({ ...session, runTarget: session.runTarget && target }),
    plannedDate,
    note,
  };
}

/**
 * Returns the session that logged work belongs to. Until it has logs, `shownSession` (the
 * prescription that was on screen) wins over the stored one, which a replan may have replaced.
 */
export function resolveLoggedSession(records, shownSession) {
  const storedSession = records.session[shownSession.id];
  if (!storedSession) return parsePayloadSession(shownSession);

  const isCorrection = storedSession.logState === 'assumed' && shownSession.state === 'done';
  if (isCorrection || storedSession.logState === 'recorded' || storedSession.state === 'inProgress')
    return storedSession;

  // A check-in that this phone had not seen has closed the week, so late work arrives finished.
  const { state, edits, effort } = storedSession;
  const isClosed =
    state === 'done' ||
    (state === 'skipped' && !edits.isSkipped && shownSession.state !== 'skipped');
  return {
    ...parsePayloadSession(shownSession),
    edits,
    effort,
    state: isClosed ? 'done' : 'planned',
  };
}
