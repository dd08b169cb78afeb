import { groupBy, sortBy } from '../collections/collections.js';
import { sortSets } from './loggedSlots.js';
import { findTopSet, getSetTrend } from './setTrends.js';

/** Groups one exercise's `setLogs` as `{ sessionId, date, sets, trend }`, latest workout first. */
export function listExerciseHistory(setLogs) {
  const chronologicalLogs = sortBy(setLogs, ({ date, loggedAt }) => `${date} ${loggedAt}`);
  const logsBySessionId = groupBy(chronologicalLogs, (setLog) => setLog.sessionId);
  const workouts = [...logsBySessionId].reverse().map(([sessionId, sessionLogs]) => ({
    sessionId,
    date: sessionLogs[0].date,
    sets: sortSets(sessionLogs),
  }));

  const topSets = workouts.map((workout) => findTopSet(workout.sets));
  return workouts.map((workout, index) => {
    const previousTopSet = topSets[index + 1];
    return {
      ...workout,
      trend: previousTopSet ? getSetTrend(topSets[index], previousTopSet) : null,
    };
  });
}
