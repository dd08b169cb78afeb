import { LAST_DATE } from './recordTable.js';

/** `isWorkingSet` in SQL. */
export const IS_WORKING_SET = `value ->> 'setType' NOT IN ('warmUp', 'drop')`;

/** `canSetRecord` in SQL. SQLite would use `reps > 0` as an index bound, in place of a narrower one. */
export const CAN_SET_RECORD = `${IS_WORKING_SET}
  AND NOT value ->> 'isAssumed' AND value ->> 'reps' <> 0`;

// Both queries read the index set_logs_by_exercise. Parameters 2 to 4 come from listSessionBounds.
const EARLIER_SET_LOG = `type = 'setLog' AND value ->> 'sessionId' != ?2 AND date <= ?3
  AND (date < ?3 OR value ->> 'loggedAt' <= ?4)`;

// Every other workout precedes an unfinished one, whichever day that one is planned for.
function listSessionBounds({ sessionId, finishedDate, finishedAt }) {
  return [sessionId, finishedDate ?? LAST_DATE, finishedAt];
}

/** Returns the set logs of the last `dayCount` days of `exerciseId` before the workout. */
export async function selectEarlierSetLogs(connection, { exerciseId, dayCount, workout }) {
  const rows = await connection.getAllAsync(
    `WITH earlier_logs AS NOT MATERIALIZED (
       SELECT date, value FROM records WHERE value ->> 'exerciseId' = ?1 AND ${EARLIER_SET_LOG}
     )
     SELECT value FROM earlier_logs
     WHERE date IN (SELECT DISTINCT date FROM earlier_logs ORDER BY date DESC LIMIT ?5)`,
    [exerciseId, ...listSessionBounds(workout), dayCount],
  );
  return rows.map((row) => JSON.parse(row.value));
}

/** Returns `{ exerciseId, loadKg, reps }` with the most reps at each load before the workout. */
export function selectEarlierBestSets(connection, { exerciseId, workout }) {
  return connection.getAllAsync(
    `SELECT ?1 AS exerciseId, value ->> 'loadKg' AS loadKg, max(value ->> 'reps') AS reps
     FROM records WHERE value ->> 'exerciseId' = ?1 AND ${EARLIER_SET_LOG} AND ${CAN_SET_RECORD}
     GROUP BY loadKg`,
    [exerciseId, ...listSessionBounds(workout)],
  );
}

/** Returns every set log of `exerciseId`, oldest first. */
export async function selectExerciseSetLogs(connection, exerciseId) {
  const rows = await connection.getAllAsync(
    `SELECT json_remove(value, '$.target') AS setLog FROM records INDEXED BY set_logs_by_exercise
     WHERE type = 'setLog' AND value ->> 'exerciseId' = ? ORDER BY date, value ->> 'loggedAt'`,
    [exerciseId],
  );
  return rows.map((row) => JSON.parse(row.setLog));
}
