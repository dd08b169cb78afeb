import {
  CARRIED_FORWARD_TYPES,
  LATEST_ID,
  RECORD_TYPES,
  getLatestPlausibleDate,
  getRecordDate,
} from '@kilomile/domain';

/** The upper bound of a date range that has no end. */
export const LAST_DATE = '9999-12-31';

// Lists are passed as one JSON parameter, so each function is one or two calls into native code.

export async function selectChanges(connection, sql, parameters) {
  const rows = await connection.getAllAsync(sql, parameters);
  return rows.map(({ type, id, value }) => ({ type, id, value: JSON.parse(value) }));
}

function selectLatestExcept(connection, { type, keys, now }) {
  const ids = keys.filter((key) => key.type === type).map((key) => key.id);
  return selectChanges(
    connection,
    `SELECT * FROM records WHERE type = ? AND date <= ? AND id NOT IN (SELECT value FROM json_each(?))
     ORDER BY date DESC LIMIT 1`,
    [type, getLatestPlausibleDate(now), JSON.stringify(ids)],
  );
}

/** `now` resolves a key with `LATEST_ID`. */
export async function selectRecordsByKeys(connection, keys, now) {
  const changes = await selectChanges(
    connection,
    `SELECT records.* FROM json_each(?) AS entry
     CROSS JOIN records ON records.type = entry.value ->> 0 AND records.id = entry.value ->> 1`,
    [JSON.stringify(keys.map(({ type, id }) => [type, id]))],
  );
  for (const { type } of keys.filter((key) => key.id === LATEST_ID))
    changes.push(...(await selectLatestExcept(connection, { type, keys, now })));
  return changes;
}

/** Also returns undated records, and earlier ones that are still in effect on `fromDate`. */
export function selectRecordsInRange(connection, { fromDate, toDate }) {
  return selectChanges(
    connection,
    `SELECT * FROM records WHERE type IN (SELECT value FROM json_each(?1)) AND date BETWEEN ?3 AND ?4
     UNION ALL
     SELECT * FROM records WHERE type IN (SELECT value FROM json_each(?1)) AND date IS NULL
     UNION ALL
     SELECT records.* FROM json_each(?2) AS entry
     CROSS JOIN records ON records.type = entry.value
       AND records.date = (SELECT max(date) FROM records WHERE records.type = entry.value AND date < ?3)`,
    [JSON.stringify(RECORD_TYPES), JSON.stringify(CARRIED_FORWARD_TYPES), fromDate, toDate],
  );
}

/** `changes` must hold at most one change for each key. */
export async function writeChanges(connection, changes) {
  const deletions = changes.filter((change) => change.value === null);
  const upserts = changes
    .filter((change) => change.value !== null)
    .map((change) => ({ ...change, date: getRecordDate(change.value) }));

  if (upserts.length > 0) {
    await connection.runAsync(
      `INSERT OR REPLACE INTO records (type, id, date, value)
       SELECT value ->> 'type', value ->> 'id', value ->> 'date', value -> 'value' FROM json_each(?)`,
      [JSON.stringify(upserts)],
    );
  }
  if (deletions.length > 0) {
    await connection.runAsync(
      `DELETE FROM records WHERE rowid IN (
         SELECT records.rowid FROM json_each(?) AS entry
         CROSS JOIN records ON records.type = entry.value ->> 'type' AND records.id = entry.value ->> 'id'
       )`,
      [JSON.stringify(deletions)],
    );
  }
}
