import { findRunLink } from './healthEntries.js';
import { createWorkoutOperation } from './healthLinks.js';

/**
 * Returns the operations that make `runLog` count as the planned `session`, or without one as an
 * extra run. A log has its session's id, so it is saved anew, with its `route` and as `extraId`.
 */
export function listMatchOperations(runLog, { session, route, extraId }, records) {
  const link = findRunLink(records, runLog);
  if (link) return [createWorkoutOperation(link, records, { logId: session?.id ?? link.id })];

  const { focus, workoutType } = session ?? runLog;
  const { sessionId, isAssumed, ...fields } = runLog;
  const payload = { ...fields, id: session?.id ?? extraId, focus, workoutType, session, route };
  return [
    { op: 'saveRunLog', payload },
    { op: 'deleteSessionLog', payload: { sessionId: runLog.id, setLogIds: [] } },
  ];
}
