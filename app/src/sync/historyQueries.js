import { EARLIEST_DATE, IMPORTED_ID_PREFIX } from '@kilomile/domain';
import { IS_WORKING_SET } from './exerciseQueries.js';
import { IS_COMPLETED, WEEK_START } from './progressQueries.js';
import { LAST_DATE } from './recordTable.js';

const CONDITIONS_BY_KIND = {
  lift: `type = 'session' AND value ->> 'kind' = 'lift' AND ${IS_COMPLETED}`,
  run: `type = 'runLog'`,
  activity: `type = 'activityLog'`,
};

const LATEST_FIRST = 'ORDER BY date DESC, time DESC, id';

// The id of a set log starts with its session's id and a colon, and a semicolon sorts next.
const ENTRY_SETS = `records WHERE type = 'setLog' AND id > entries.id || ':' AND id < entries.id || ';'`;

// What `addSourceSport` derives, for an entry whose link may not be in memory.
const SOURCE_SPORT = `SELECT value ->> '$.sourceRecords[0].sport' FROM records
  WHERE type = 'healthLink' AND id = replace(entries.id, '${IMPORTED_ID_PREFIX}', '')`;

function parseEntry({ record, sourceSport, ...fields }) {
  return { ...fields, record: { ...JSON.parse(record), ...(sourceSport && { sourceSport }) } };
}

function buildKindSql(kind) {
  return `SELECT * FROM (
    SELECT '${kind}' AS kind, id, date, value,
      coalesce(value ->> 'startedAt', value ->> 'loggedAt') AS time
    FROM records WHERE ${CONDITIONS_BY_KIND[kind]} AND date BETWEEN ?1 AND ?2 ${LATEST_FIRST} LIMIT ?3
  )`;
}

/** Returns `{ entries, hasMore }` for the latest `limit` entries of `kind`, which can be 'all'. */
export async function selectHistoryEntries(
  connection,
  { kind, limit, fromDate = EARLIEST_DATE, toDate = LAST_DATE },
) {
  const kinds = kind === 'all' ? Object.keys(CONDITIONS_BY_KIND) : [kind];
  const rows = await connection.getAllAsync(
    `WITH entries AS (${kinds.map(buildKindSql).join(' UNION ALL ')} ${LATEST_FIRST} LIMIT ?3)
     SELECT kind, ${WEEK_START} AS weekStart,
       json_remove(value, '$.exerciseSlots', '$.edits', '$.recording') AS record,
       (${SOURCE_SPORT}) AS sourceSport,
       (SELECT count(*) FROM ${ENTRY_SETS} AND ${IS_WORKING_SET}) AS setCount,
       (SELECT count(DISTINCT value ->> 'exerciseId') FROM ${ENTRY_SETS}) AS exerciseCount
     FROM entries ${LATEST_FIRST}`,
    [fromDate, toDate, limit + 1],
  );
  return { entries: rows.slice(0, limit).map(parseEntry), hasMore: rows.length > limit };
}

const MAX_DAY_ENTRY_COUNT = 100;

/** Returns `{ entries, mealCount, hasRecoveryCheck }`: all that can make `date` count for the streak. */
export async function selectDayHistory(connection, date) {
  const range = { fromDate: date, toDate: date };
  const { entries } = await selectHistoryEntries(connection, {
    ...range,
    kind: 'all',
    limit: MAX_DAY_ENTRY_COUNT,
  });
  const { mealCount, checkCount } = await connection.getFirstAsync(
    `SELECT count(*) FILTER (WHERE type = 'recoveryCheck') AS checkCount,
       count(*) FILTER (WHERE value ->> 'checked' AND value ->> 'slot' <> 'extras') AS mealCount
     FROM records WHERE type IN ('meal', 'recoveryCheck') AND date = ?`,
    [date],
  );
  return { entries, mealCount, hasRecoveryCheck: checkCount > 0 };
}
