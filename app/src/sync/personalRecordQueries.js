import {
  MAX_CORRECTION,
  MAX_WHOLE_RUN_RATIO,
  MIN_WHOLE_RUN_RATIO,
  BEST_EFFORT_DISTANCES,
} from '@kilomile/domain';
import { CAN_SET_RECORD } from './exerciseQueries.js';

// A shorter run is too brief to stand as a pace record.
const MIN_PACE_RECORD_KM = 1;

const RECORD_SETS = `records INDEXED BY record_sets_by_reps WHERE type = 'setLog' AND ${CAN_SET_RECORD}`;
const RECORD_RUNS = `records INDEXED BY record_runs_by_distance
  WHERE type = 'runLog' AND NOT value ->> 'isAssumed'`;

/**
 * Returns the first of the heaviest sets for each exercise and rep count, oldest first. The
 * recursion seeks from one distinct value of the index to the next, and so skips all other sets.
 */
export function selectHeaviestSets(connection) {
  return connection.getAllAsync(
    `WITH RECURSIVE exercises (exercise_id) AS (
       SELECT ''
       UNION ALL
       SELECT (SELECT value ->> 'exerciseId' FROM ${RECORD_SETS}
               AND value ->> 'exerciseId' > exercise_id ORDER BY 1 LIMIT 1)
       FROM exercises WHERE exercise_id IS NOT NULL
     ), rep_counts (exercise_id, rep_count) AS (
       SELECT exercise_id, 0 FROM exercises
       UNION ALL
       SELECT exercise_id,
         (SELECT value ->> 'reps' FROM ${RECORD_SETS}
          AND value ->> 'exerciseId' = exercise_id AND value ->> 'reps' > rep_count ORDER BY 1 LIMIT 1)
       FROM rep_counts WHERE rep_count IS NOT NULL
     )
     SELECT exercise_id AS exerciseId, rep_count AS reps, heaviest.date,
       heaviest.value ->> 'loadKg' AS loadKg, heaviest.value ->> 'sessionId' AS sessionId
     FROM rep_counts CROSS JOIN records AS heaviest ON heaviest.rowid = (
       SELECT rowid FROM ${RECORD_SETS}
         AND value ->> 'exerciseId' = exercise_id AND value ->> 'reps' = rep_count
       ORDER BY ifnull(value ->> 'loadKg', 0) DESC, date LIMIT 1
     )
     ORDER BY heaviest.date`,
  );
}

async function selectRunLog(connection, rowIdSql, parameters = []) {
  const row = await connection.getFirstAsync(
    `SELECT value FROM records WHERE rowid = (${rowIdSql} LIMIT 1)`,
    parameters,
  );
  return row && JSON.parse(row.value);
}

function selectLongestRun(connection) {
  return selectRunLog(
    connection,
    `SELECT rowid FROM ${RECORD_RUNS} ORDER BY value ->> 'distanceKm' DESC, date`,
  );
}

function selectFastestRun(connection) {
  return selectRunLog(
    connection,
    `SELECT rowid FROM ${RECORD_RUNS} AND value ->> 'distanceKm' >= ?
     ORDER BY 1.0 * (value ->> 'durationSec') / (value ->> 'distanceKm'), date`,
    [MIN_PACE_RECORD_KM],
  );
}

/** Ranks runs by the domain's `listBestEfforts`, in SQL. A test keeps the two in agreement. */
function selectBestEffortRun(connection, distance) {
  return selectRunLog(
    connection,
    `WITH runs AS (
       SELECT rowid AS row_id, date, value ->> 'durationSec' AS duration_sec,
         1.0 * (value ->> 'distanceKm') / ?1 AS ratio,
         abs(1.0 * (value ->> 'distanceKm') / (value ->> '$.recording.measuredKm') - 1) AS correction,
         value ->> '$.recording.bestEfforts' AS best_efforts
       FROM ${RECORD_RUNS} AND value ->> 'distanceKm' >= ?1 * (1 - ?3)
     ), efforts AS (
       SELECT row_id, date, coalesce(
         (SELECT value ->> 'durationSec' FROM json_each(best_efforts)
          WHERE correction <= ?3 AND value ->> 'distance' = ?2),
         iif(ratio BETWEEN ?4 AND ?5, round(duration_sec / max(ratio, 1)), NULL)
       ) AS effort_sec FROM runs
     )
     SELECT row_id FROM efforts WHERE effort_sec IS NOT NULL ORDER BY effort_sec, date`,
    [
      BEST_EFFORT_DISTANCES[distance].distanceKm,
      distance,
      MAX_CORRECTION,
      MIN_WHOLE_RUN_RATIO,
      MAX_WHOLE_RUN_RATIO,
    ],
  );
}

/** Returns the run log, or null, that is the `longest`, the `fastest` and the best over each race distance. */
export async function selectRecordRuns(connection) {
  const runLogs = {
    longest: await selectLongestRun(connection),
    fastest: await selectFastestRun(connection),
  };
  for (const distance of Object.keys(BEST_EFFORT_DISTANCES))
    runLogs[distance] = await selectBestEffortRun(connection, distance);
  return runLogs;
}
