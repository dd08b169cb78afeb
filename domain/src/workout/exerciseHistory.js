import { groupBy, sortBy } from '../collections/collections.js';
import { sortSets } from './loggedSlots.js';

/** Groups one exercise's `setLogs` as `{ sessionId, date, sets }`, latest workout first. */
export function listExerciseHistory(setLogs) {
  const chronologicalLogs = sortBy(setLogs, ({ date, loggedAt }) => `${date} ${loggedAt}`);
  const logsBySessionId = groupBy(chronologicalLogs, (setLog) => setLog.sessionId);
  return [...logsBySessionId].reverse().map(([sessionId, sessionLogs]) => ({
    sessionId,
    date: sessionLogs[0].date,
    sets: sortSets(sessionLogs),
  }));
}
