import { prepareStatement } from '../database/rows.js';

// A phone sends an id again only until it gets one response, so older ids are not needed.
const KEPT_ID_COUNT = 10_000;

const INSERT_IDS = prepareStatement(
  `WITH latest AS (
     SELECT coalesce(max(position), 0) AS position FROM applied_operations WHERE user_id = $1
   ), expired AS (
     DELETE FROM applied_operations
     WHERE user_id = $1 AND position <= (SELECT position FROM latest) - $3
   )
   INSERT INTO applied_operations (user_id, id, position)
   SELECT $1, entry.id, latest.position + entry.position
   FROM latest, unnest($2::text[]) WITH ORDINALITY AS entry (id, position)
   ON CONFLICT DO NOTHING RETURNING id`,
);

/** Stores `operationIds` in place of the oldest ones, and returns those that were not stored before. */
export async function insertAppliedIds(client, userId, operationIds) {
  const { rows } = await client.query(INSERT_IDS, [userId, operationIds, KEPT_ID_COUNT]);
  return rows.map((row) => row.id);
}

export async function deleteAppliedIds(client, userId, operationIds) {
  await client.query('DELETE FROM applied_operations WHERE user_id = $1 AND id = ANY($2)', [
    userId,
    operationIds,
  ]);
}
