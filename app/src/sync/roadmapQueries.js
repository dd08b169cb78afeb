import { createRecordSet } from '@kilomile/domain';

/** Returns a record set with the weeks, sessions and run logs from `fromDate` on. */
export async function selectRoadmapRecords(connection, fromDate) {
  const rows = await connection.getAllAsync(
    `SELECT type, id, json_remove(value, '$.exerciseSlots', '$.recording') AS value FROM records
     WHERE type IN ('week', 'session', 'runLog') AND date >= ?`,
    [fromDate],
  );
  return createRecordSet(rows.map((row) => ({ ...row, value: JSON.parse(row.value) })));
}
