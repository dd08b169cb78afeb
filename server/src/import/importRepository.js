import { queryRows } from '../database/rows.js';
import { createRecordRepository } from '../records/createRecordRepository.js';

export const importRepository = createRecordRepository({
  table: 'imports',
  columns: ['file_name', 'source', 'counts', 'matches', 'imported_at'],
});

/**
 * A manifest has the id of its import. It is a record so that phones can return it to a restored
 * database, and it is dated so that they do not keep it in memory.
 */
export const importManifestRepository = createRecordRepository({
  table: 'import_manifests',
  columns: ['date', 'record_keys', 'replaced_activity_logs'],
});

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
