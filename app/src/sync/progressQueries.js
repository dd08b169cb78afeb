import { MIN_STAND_IN_DISTANCE_SHARE, getTrendStart } from '@kilomile/domain';
import { CAN_SET_RECORD, IS_WORKING_SET } from './exerciseQueries.js';

// Every query here reads a range of dates, so its time does not depend on the length of the history.

export const WEEK_START = `date(date, 'weekday 0', '-6 days')`;

/** `isSessionCompleted` in SQL. */
export const IS_COMPLETED = `(value ->> 'state' = 'done' OR value ->> 'logState' = 'recorded')`;

const WORKING_SETS = `records INDEXED BY working_sets_by_date
  WHERE type = 'setLog' AND ${IS_WORKING_SET}`;

/** True if the run log `run` is long enough to stand in for a planned run that its week lacks. */
const CAN_STAND_IN = `EXISTS (
  SELECT 1 FROM records WHERE type = 'session'
    AND date BETWEEN date(run.date, 'weekday 0', '-6 days') AND date(run.date, 'weekday 0')
    AND value ->> 'weekId' IS NOT NULL AND NOT ${IS_COMPLETED}
    AND run.value ->> 'distanceKm' >= (value ->> '$.runTarget.distanceKm') * ${MIN_STAND_IN_DISTANCE_SHARE}
)`;

/** Returns the most reps at each load, for each exercise and day. */
function selectBestSets(connection, fromDate) {
  return connection.getAllAsync(
    `SELECT date, value ->> 'exerciseId' AS exerciseId, value ->> 'loadKg' AS loadKg,
       max(value ->> 'reps') AS reps
     FROM ${WORKING_SETS} AND ${CAN_SET_RECORD} AND date >= ?
     GROUP BY date, exerciseId, loadKg ORDER BY date`,
    [fromDate],
  );
}

/**
 * Only planned sessions are due, and today's only once it is done or skipped. As in `scoreWeek`,
 * unplanned training makes up for a session of its kind in its week, and only a race for a race.
 */
function selectWeekTotals(connection, { startDate, today }) {
  return connection.getAllAsync(
    `WITH entries (date, kind, is_race, set_count, run_km, is_due, is_done) AS (
       SELECT date, 'lift', false, count(*), 0, false, false
       FROM ${WORKING_SETS} AND date BETWEEN ?1 AND ?2 GROUP BY date
       UNION ALL
       SELECT date, 'run', value ->> 'focus' = 'race', 0, value ->> 'distanceKm',
         false, value ->> 'sessionId' IS NULL AND (value ->> 'focus' = 'race' OR ${CAN_STAND_IN})
       FROM records AS run WHERE type = 'runLog' AND date BETWEEN ?1 AND ?2
       UNION ALL
       SELECT date, value ->> 'kind', value ->> 'focus' = 'race', 0, 0,
         value ->> 'weekId' IS NOT NULL
           AND (date < ?2 OR value ->> 'state' = 'skipped' OR ${IS_COMPLETED}),
         ${IS_COMPLETED}
       FROM records WHERE type = 'session' AND date BETWEEN ?1 AND ?2
     ), kind_totals (start_date, set_count, run_km, due_count, done_count) AS (
       SELECT ${WEEK_START} AS start_date, sum(set_count), total(run_km), sum(is_due), sum(is_done)
       FROM entries GROUP BY start_date, kind, is_race
     )
     SELECT start_date AS startDate, sum(set_count) AS setCount, total(run_km) AS runKm,
       sum(due_count) AS dueCount, sum(min(done_count, due_count)) AS doneCount
     FROM kind_totals GROUP BY start_date ORDER BY start_date`,
    [startDate, today],
  );
}

/** Starts with the pace that is in effect on `startDate`. */
function selectThresholdPaces(connection, startDate) {
  return connection.getAllAsync(
    `SELECT date, value ->> 'thresholdPaceSecPerKm' AS thresholdPaceSecPerKm, value ->> 'source' AS source
     FROM records WHERE type = 'runZones'
       AND date >= (SELECT ifnull(max(date), ?1) FROM records WHERE type = 'runZones' AND date <= ?1)
     ORDER BY date`,
    [startDate],
  );
}

/** Returns the `{ firstLogDate, lastLogDate }` of all sets and runs, which are null without any. */
function selectLogDateRange(connection) {
  return connection.getFirstAsync(
    `SELECT min(date) AS firstLogDate, max(date) AS lastLogDate FROM (
       SELECT min(date) AS date FROM ${WORKING_SETS}
       UNION ALL SELECT max(date) FROM ${WORKING_SETS}
       UNION ALL SELECT min(date) FROM records WHERE type = 'runLog'
       UNION ALL SELECT max(date) FROM records WHERE type = 'runLog'
     )`,
  );
}

export function selectExerciseSetCounts(connection, { fromDate, toDate }) {
  return connection.getAllAsync(
    `SELECT value ->> 'exerciseId' AS exerciseId, count(*) AS setCount
     FROM ${WORKING_SETS} AND date BETWEEN ? AND ? GROUP BY exerciseId`,
    [fromDate, toDate],
  );
}

const WEIGH_INS_SQL = `SELECT date, value ->> 'weightKg' AS weightKg FROM records WHERE type = 'weighIn'`;

export function selectWeighIns(connection, fromDate) {
  return connection.getAllAsync(`${WEIGH_INS_SQL} AND date >= ? ORDER BY date`, [fromDate]);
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

export async function selectPeriodHistory(connection, { startDate, today }) {
  const trendStart = getTrendStart(startDate);
  return {
    bestSets: await selectBestSets(connection, trendStart),
    weighIns: await selectWeighIns(connection, trendStart),
    weekTotals: await selectWeekTotals(connection, { startDate, today }),
    thresholdPaces: await selectThresholdPaces(connection, startDate),
    logDates: await selectLogDateRange(connection),
  };
}
