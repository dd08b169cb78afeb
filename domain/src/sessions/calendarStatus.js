/** Returns the session's `state`, or 'missed' for a planned one whose day has passed. */
export function getCalendarStatus({ state, date }, today) {
  return state === 'planned' && date < today ? 'missed' : state;
}

/** Leaves out skipped and missed sessions, which add neither volume nor fatigue. */
export function listEffectiveSessions(sessions, today) {
  return sessions.filter(
    (session) => !['skipped', 'missed'].includes(getCalendarStatus(session, today)),
  );
}
