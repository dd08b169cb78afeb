import { MAX_BATCH_SIZE } from '@kilomile/domain';

// A receipt is a page of downloaded records with the server's signature. After the server's
// database is restored from a backup, the phone sends back the receipts that are newer than it.

const RETENTION_DAY_COUNT = 90;
const MAX_BATCH_JSON_LENGTH = 1024 * 1024;
const MAX_BATCH_ROUTE_COUNT = 50;

export async function insertReceipt(connection, { cursor, receipt, changedRecords }) {
  const recordsJson = JSON.stringify(changedRecords);
  await connection.runAsync(
    `INSERT INTO receipts (cursor, issued_at, signature, json_length, records_json)
     VALUES (?, ?, ?, ?, ?)`,
    [cursor, receipt.issuedAt, receipt.signature, recordsJson.length, recordsJson],
  );
  await connection.runAsync(
    `DELETE FROM receipts WHERE issued_at < date(?, '-${RETENTION_DAY_COUNT} days')`,
    [receipt.issuedAt],
  );
}

/** Returns as many of the receipts after `cursor` and `position` as fit in one request, in order. */
export function selectReceiptBatch(connection, { cursor, position }) {
  return connection.getAllAsync(
    `WITH candidates AS (
       SELECT position, sum(json_length) OVER (ORDER BY position) - json_length AS preceding_length
       FROM receipts WHERE cursor > ? AND position > ? ORDER BY position LIMIT ?
     )
     SELECT position, issued_at AS issuedAt, signature, records_json AS recordsJson
     FROM candidates JOIN receipts USING (position)
     WHERE preceding_length < ? ORDER BY position`,
    [cursor, position, MAX_BATCH_SIZE, MAX_BATCH_JSON_LENGTH],
  );
}

/** Returns a batch of this phone's routes after `afterId`, for the runs in the receipts after `cursor`. */
export async function selectRouteBatch(connection, { cursor, afterId }) {
  const rows = await connection.getAllAsync(
    `SELECT id, run_log_id AS runLogId, route FROM run_routes
     WHERE id > ? AND id IN (
       SELECT entry.value ->> '$.value.recording.routeId'
       FROM receipts, json_each(records_json) AS entry WHERE cursor > ?
     )
     ORDER BY id LIMIT ?`,
    [afterId, cursor, MAX_BATCH_ROUTE_COUNT],
  );
  return rows.map((row) => ({ ...row, route: JSON.parse(row.route) }));
}
