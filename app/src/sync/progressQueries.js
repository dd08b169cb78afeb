// A shorter run is too brief to stand as a pace record.
const MIN_PACE_RECORD_KM = 1;

/** Returns the most reps at each load, for each exercise and day. */
function selectBestSets(connection) {
  return connection.getAllAsync(
    `SELECT date, value ->> 'exerciseId' AS exerciseId, value ->> 'loadKg' AS loadKg,
       max(value ->> 'reps') AS reps
     FROM records WHERE type = 'setLog'
     GROUP BY date, exerciseId, loadKg ORDER BY date`,
  );
}

/**
 * A workout marked done without set logs counts as done as prescribed. Only planned sessions are
 * due, and today's only once it is done or skipped.
 */
function selectWeekTotals(connection, today) {
  return connection.getAllAsync(
    `WITH logged_sets AS (
       SELECT CAST(value ->> 'sessionId' AS TEXT) AS session_id, count(*) AS set_count
       FROM records WHERE type = 'setLog' GROUP BY session_id
     ), sessions AS (
       SELECT id, date, value ->> 'state' AS state, value ->> 'weekId' IS NOT NULL AS is_planned,
         coalesce(value ->> '$.runTarget.actualKm', value ->> '$.runTarget.distanceKm') AS run_km,
         (SELECT sum(slot.value ->> 'sets') FROM json_each(records.value, '$.exerciseSlots') AS slot)
           AS prescribed_set_count
       FROM records WHERE type = 'session' AND date <= ?1
     )
     SELECT date(date, 'weekday 0', '-6 days') AS startDate,
       total(coalesce(set_count, iif(state = 'done', prescribed_set_count, 0))) AS setCount,
       total(run_km) FILTER (WHERE state = 'done') AS runKm,
       count(*) FILTER (WHERE is_planned AND (date < ?1 OR state IN ('done', 'skipped'))) AS dueCount,
       count(*) FILTER (WHERE is_planned AND state = 'done') AS doneCount
     FROM sessions LEFT JOIN logged_sets ON session_id = id
     GROUP BY startDate ORDER BY startDate`,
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
  SELECT date, value ->> '$.runTarget.actualKm' AS distanceKm,
    1.0 * (value ->> '$.runTarget.actualSec') / (value ->> '$.runTarget.actualKm') AS paceSecPerKm
  FROM records WHERE type = 'session' AND value ->> 'state' = 'done' AND distanceKm IS NOT NULL`;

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

export function selectWeighIns(connection) {
  return connection.getAllAsync(
    `SELECT date, value ->> 'weightKg' AS weightKg FROM records WHERE type = 'weighIn' ORDER BY date`,
  );
}
