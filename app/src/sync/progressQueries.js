import { CAN_SET_RECORD } from './exerciseQueries.js';

// A shorter run is too brief to stand as a pace record.
const MIN_PACE_RECORD_KM = 1;

/** Returns the most reps at each load, for each exercise and day. */
function selectBestSets(connection) {
  return connection.getAllAsync(
    `SELECT date, value ->> 'exerciseId' AS exerciseId, value ->> 'loadKg' AS loadKg,
       max(value ->> 'reps') AS reps
     FROM records WHERE type = 'setLog' AND ${CAN_SET_RECORD}
     GROUP BY date, exerciseId, loadKg ORDER BY date`,
  );
}

/** Only planned sessions are due, and today's only once it is done or skipped. */
function selectWeekTotals(connection, today) {
  return connection.getAllAsync(
    `WITH entries AS (
       SELECT type, date, value ->> 'state' AS state, value ->> 'distanceKm' AS run_km,
         value ->> 'weekId' IS NOT NULL AS is_planned
       FROM records WHERE type IN ('session', 'runLog') AND date <= ?1
       UNION ALL
       SELECT type, date, NULL, NULL, false FROM records WHERE type = 'setLog' AND date <= ?1
     )
     SELECT date(date, 'weekday 0', '-6 days') AS startDate,
       count(*) FILTER (WHERE type = 'setLog') AS setCount,
       total(run_km) AS runKm,
       count(*) FILTER (WHERE is_planned AND (date < ?1 OR state IN ('done', 'skipped'))) AS dueCount,
       count(*) FILTER (WHERE is_planned AND state = 'done') AS doneCount
     FROM entries GROUP BY startDate ORDER BY startDate`,
    [today],
  );
}

function selectThresholdPaces(connection) {
  return connection.getAllAsync(
    `SELECT date, value ->> 'thresholdPaceSecPerKm' AS thresholdPaceSecPerKm
     FROM records WHERE type = 'runZones' ORDER BY date`,
  );
}

const LOGGED_RUNS = `
  SELECT date, value ->> 'distanceKm' AS distanceKm,
    1.0 * (value ->> 'durationSec') / (value ->> 'distanceKm') AS paceSecPerKm
  FROM records WHERE type = 'runLog' AND NOT value ->> 'isAssumed'`;

function selectLongestRun(connection) {
  return connection.getFirstAsync(`${LOGGED_RUNS} ORDER BY distanceKm DESC, date LIMIT 1`);
}

function selectFastestRun(connection) {
  return connection.getFirstAsync(
    `${LOGGED_RUNS} AND distanceKm >= ? ORDER BY paceSecPerKm, date LIMIT 1`,
    [MIN_PACE_RECORD_KM],
  );
}

export async function selectTrainingHistory(connection, today) {
  return {
    bestSets: await selectBestSets(connection),
    weekTotals: await selectWeekTotals(connection, today),
    thresholdPaces: await selectThresholdPaces(connection),
    longestRun: await selectLongestRun(connection),
    fastestRun: await selectFastestRun(connection),
  };
}

const WEIGH_INS_SQL = `SELECT date, value ->> 'weightKg' AS weightKg FROM records WHERE type = 'weighIn'`;

export function selectWeighIns(connection) {
  return connection.getAllAsync(`${WEIGH_INS_SQL} ORDER BY date`);
}

/** Three on each side of `date`: an edit can replace two of them. */
export function selectNearbyWeighIns(connection, date) {
  return connection.getAllAsync(
    `SELECT * FROM (${WEIGH_INS_SQL} AND date <= ?1 ORDER BY date DESC LIMIT 3)
     UNION ALL
     SELECT * FROM (${WEIGH_INS_SQL} AND date > ?1 ORDER BY date LIMIT 3)`,
    [date],
  );
}
