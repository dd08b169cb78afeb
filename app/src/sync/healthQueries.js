import { addDays, createRecordSet } from '@kilomile/domain';
import { selectChanges } from './recordTable.js';

// Reads every link, so it runs only when the source reports a change.
async function selectLinkDates(connection, sourceIds) {
  if (sourceIds.length === 0) return [];
  const rows = await connection.getAllAsync(
    `SELECT records.date FROM records, json_each(records.value, '$.sourceRecords') AS source
     WHERE records.type = 'healthLink' AND source.value ->> 'id' IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(sourceIds)],
  );
  return rows.map(({ date }) => date);
}

/** Returns the record set that `listHealthOperations` needs for `changes`, and for `recentDates`. */
export async function selectHealthContext(connection, { changes, recentDates }) {
  const sourceRecords = [...changes.workouts, ...changes.weights];
  const sourceIds = [...sourceRecords.map(({ id }) => id), ...changes.deletedIds];
  const dates = new Set([
    ...recentDates,
    ...sourceRecords.map(({ date }) => date),
    ...(await selectLinkDates(connection, sourceIds)),
  ]);
  // Two time zones can give one workout different dates.
  const nearbyDates = [...dates].flatMap((date) => [addDays(date, -1), date, addDays(date, 1)]);

  const nearbyRecords = await selectChanges(
    connection,
    `SELECT type, id, value FROM records
     WHERE type IN ('healthLink', 'session', 'runLog', 'activityLog', 'notice')
       AND date IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(nearbyDates)],
  );
  return createRecordSet(nearbyRecords);
}
