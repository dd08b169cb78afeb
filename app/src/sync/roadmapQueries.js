import { createRecordSet } from '@kilomile/domain';
import { selectChanges } from './recordTable.js';

/** Returns a record set with the weeks, sessions and run logs from `fromDate` on. */
export async function selectRoadmapRecords(connection, fromDate) {
  const changes = await selectChanges(
    connection,
    `SELECT type, id, json_remove(value, '$.exerciseSlots', '$.recording') AS value FROM records
     WHERE type IN ('week', 'session', 'runLog') AND date >= ?`,
    [fromDate],
  );
  return createRecordSet(changes);
}
