// A phone sends an id again only until it gets one response, so older ids are not needed.
const KEPT_ID_COUNT = 10_000;
const IDS_PER_EXPIRY = 100;

/**
 * A combined query that stores `operationIds`. It returns `{ id, position }` for each that was not
 * stored before.
 */
export function createIdInsertQuery(operationIds) {
  return {
    sql: `INSERT INTO applied_operations (user_id, id, position)
      SELECT $1, id,
        position + (SELECT coalesce(max(position), 0) FROM applied_operations WHERE user_id = $1)
      FROM unnest($2::text[]) WITH ORDINALITY AS entry (id, position)
      ON CONFLICT DO NOTHING RETURNING id, position`,
    parameters: [operationIds],
    hasResult: true,
  };
}

/** Deletes the oldest ids once in `IDS_PER_EXPIRY`. `insertedRows` come from `createIdInsertQuery`. */
export async function expireAppliedIds(client, userId, insertedRows) {
  const dueRow = insertedRows.find(({ position }) => position % IDS_PER_EXPIRY === 0);
  if (!dueRow) return;
  await client.query('DELETE FROM applied_operations WHERE user_id = $1 AND position <= $2', [
    userId,
    dueRow.position - KEPT_ID_COUNT,
  ]);
}

export async function insertAppliedId(client, userId, operationId) {
  const { sql, parameters } = createIdInsertQuery([operationId]);
  const { rows } = await client.query(sql, [userId, ...parameters]);
  await expireAppliedIds(client, userId, rows);
}

export async function hasAppliedId(client, userId, operationId) {
  const { rowCount } = await client.query(
    'SELECT FROM applied_operations WHERE user_id = $1 AND id = $2',
    [userId, operationId],
  );
  return rowCount === 1;
}

export async function deleteAppliedIds(client, userId, operationIds) {
  await client.query('DELETE FROM applied_operations WHERE user_id = $1 AND id = ANY($2)', [
    userId,
    operationIds,
  ]);
}
