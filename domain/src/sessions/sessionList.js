import { createSession } from './sessions.js';

// Selectors compare by identity, so one log must always give the same object.
const sessionsByRunLog = new WeakMap();

/** Returns an unplanned run as a done session, with `distanceKm` and no `runTarget`. It is never stored. */
function getRunLogSession(runLog) {
  if (!sessionsByRunLog.has(runLog)) {
    const { id, date, focus, workoutType, distanceKm, effort, note, loggedAt, source, sessionId } =
      runLog;
    const result = {
      state: 'done',
      logState: 'recorded',
      distanceKm,
      effort,
      note,
      finishedAt: loggedAt,
    };
    const session = createSession({ id, date, focus, workoutType });
    sessionsByRunLog.set(runLog, { ...session, ...result, source, sessionId });
  }
  return sessionsByRunLog.get(runLog);
}

/** Returns the stored sessions of `records`, and one for each run that was logged without one. */
export function listSessions(records) {
  const unplannedLogs = Object.values(records.runLog).filter(({ sessionId }) => sessionId === null);
  return [...Object.values(records.session), ...unplannedLogs.map(getRunLogSession)];
}

/** Returns the entry of `listSessions` with `id`, or undefined. */
export function findSession(records, id) {
  const runLog = records.runLog[id];
  return records.session[id] ?? (runLog && getRunLogSession(runLog));
}
