import { OPAQUE_USER_ID } from '../database/rows.js';

// A phone sends an id again only until it gets one response, so older ids are not needed.
const KEPT_ID_COUNT = 10_000;
const IDS_PER_EXPIRY = 100;

// With an array parameter, PostgreSQL would plan the prepared statement again for each length.
const FIND_IDS_SQL = `SELECT found.id FROM json_array_elements_text($2) AS entry (id), LATERAL (
    SELECT id FROM applied_operations WHERE user_id = ${OPAQUE_USER_ID} AND id = entry.id LIMIT 1
  ) AS found`;

const INSERT_IDS_SQL = `INSERT INTO applied_operations (user_id, id, position)
  SELECT $1, id,
    position + (SELECT coalesce(max(position), 0) FROM applied_operations WHERE user_id = $1)
  FROM unnest($2::text[]) WITH ORDINALITY AS entry (id, position)
  ON CONFLICT DO NOTHING RETURNING position`;

/** A combined query that returns `{ id }` for each of `operationIds` that is stored. */
export function createIdFindQuery(operationIds) {
  return { sql: FIND_IDS_SQL, parameters: [JSON.stringify(operationIds)], hasResult: true };
}

/** A combined query that stores `operationIds`. Pass its rows to `expireAppliedIds`. */
export function createIdInsertQuery(operationIds) {
  return { sql: INSERT_IDS_SQL, parameters: [operationIds], hasResult: true };
}

/** Deletes the oldest ids, once in `IDS_PER_EXPIRY` inserted ones. */
export async function expireAppliedIds(client, userId, insertedRows) {
  const dueRow = insertedRows.find(({ position }) => position % IDS_PER_EXPIRY === 0);
  if (!dueRow) return;
  await client.query('DELETE FROM applied_operations WHERE user_id = $1 AND position <= $2', [
    userId,
    dueRow.position - KEPT_ID_COUNT,
  ]);
}

export async function hasAppliedId(client, userId, operationId) {
  const { rowCount } = await client.query(FIND_IDS_SQL, [userId, JSON.stringify([operationId])]);
  return rowCount === 1;
}

export async function insertAppliedId(client, userId, operationId) {
  const { rows } = await client.query(INSERT_IDS_SQL, [userId, [operationId]]);
  await expireAppliedIds(client, userId, rows);
}
