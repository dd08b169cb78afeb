import { groupBy, sortBy } from '../collections/collections.js';
import { findTopSet } from './setTrends.js';

/** Groups one exercise's `setLogs` as `{ sessionId, date, sets }`, latest workout first. */
export function listExerciseHistory(setLogs) {
  const chronologicalLogs = sortBy(setLogs, ({ date, loggedAt }) => `${date} ${loggedAt}`);
  const logsBySessionId = groupBy(chronologicalLogs, (setLog) => setLog.sessionId);
  return [...logsBySessionId].reverse().map(([sessionId, sessionLogs]) => ({
    sessionId,
    date: sessionLogs[0].date,
    sets: sortBy(sessionLogs, (setLog) => setLog.setIndex),
  }));
}

/** Starts an added `slot` from last time's top set, which beats any estimate. */
export function adoptPreviousSets(slot, previousSets) {
  if (previousSets.length === 0) return slot;
  const { loadKg, reps } = findTopSet(previousSets);
  return { ...slot, loadKg, reps };
}
