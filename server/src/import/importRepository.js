import { queryRows } from '../database/rows.js';
import { createRecordRepository } from '../records/createRecordRepository.js';

export const importRepository = createRecordRepository({
  table: 'imports',
  columns: ['file_name', 'source', 'counts', 'matches', 'imported_at'],
});

/**
 * Records that `importId` created the records with `keys`. A log that the athlete deleted and
 * imported again leaves its earlier import, whereas a custom exercise can belong to several.
 */
export async function insertImportedKeys(client, userId, importId, keys) {
  await client.query(
    `WITH new_keys AS (
       SELECT type, id FROM unnest($3::text[], $4::text[]) AS entry (type, id)
     ), earlier_keys AS (
       DELETE FROM imported_records
       WHERE user_id = $1 AND type != 'customExercise' AND id = ANY($4)
     )
     INSERT INTO imported_records (user_id, import_id, type, id)
     SELECT $1, $2, type, id FROM new_keys`,
    [userId, importId, keys.map((key) => key.type), keys.map((key) => key.id)],
  );
}

/** Keeps a copy of each of `activityLogs` that an import created, and returns the keys of those. */
export function saveReplacedActivityLogs(client, userId, importId, activityLogs) {
  return queryRows(
    client,
    `UPDATE imported_records SET replacing_import_id = $2, replaced_value = $3::jsonb -> id
     WHERE user_id = $1 AND type = 'activityLog' AND $3::jsonb ? id
     RETURNING type, id`,
    [userId, importId, Object.fromEntries(activityLogs.map((log) => [log.id, log]))],
  );
}

/** Returns the changes that restore what `importId` replaced. */
export function listReplacedRecords(client, userId, importId) {
  return queryRows(
    client,
    `SELECT type, id, replaced_value AS value FROM imported_records
     WHERE user_id = $1 AND replacing_import_id = $2`,
    [userId, importId],
  );
}

export function listImportedKeys(client, userId, importId) {
  return queryRows(
    client,
    'SELECT type, id FROM imported_records WHERE user_id = $1 AND import_id = $2',
    [userId, importId],
  );
}

export function listSetLogKeys(client, userId, sessionIds) {
  return queryRows(
    client,
    "SELECT 'setLog' AS type, id FROM set_logs WHERE user_id = $1 AND session_id = ANY($2)",
    [userId, sessionIds],
  );
}

/** Returns the id of every exercise in a set log, a session or a routine. */
export async function listUsedExerciseIds(client, userId) {
  const rows = await queryRows(
    client,
    `SELECT exercise_id FROM set_logs WHERE user_id = $1
     UNION
     SELECT jsonb_array_elements(exercise_slots) ->> 'exerciseId' FROM sessions WHERE user_id = $1
     UNION
     SELECT jsonb_array_elements(exercise_slots) ->> 'exerciseId' FROM routines WHERE user_id = $1`,
    [userId],
  );
  return rows.map((row) => row.exerciseId);
}
