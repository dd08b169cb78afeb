// A phone sends an id again only until it gets one response, so older ids are not needed.
const KEPT_ID_COUNT = 10_000;

const LAST_POSITION_SQL =
  '(SELECT coalesce(max(position), 0) FROM applied_operations WHERE user_id = $1)';

/** A combined query that stores `operationIds`, and returns those that were not stored before. */
export function createIdInsertQuery(operationIds) {
  return {
    sql: `INSERT INTO applied_operations (user_id, id, position)
      SELECT $1, id, ${LAST_POSITION_SQL} + position
      FROM unnest($2::text[]) WITH ORDINALITY AS entry (id, position)
      ON CONFLICT DO NOTHING RETURNING id`,
    parameters: [operationIds],
  };
}

export const ID_EXPIRY_QUERY = {
  sql: `DELETE FROM applied_operations
    WHERE user_id = $1 AND position <= ${LAST_POSITION_SQL} - ${KEPT_ID_COUNT} RETURNING id`,
  parameters: [],
};

export async function deleteAppliedIds(client, userId, operationIds) {
  await client.query('DELETE FROM applied_operations WHERE user_id = $1 AND id = ANY($2)', [
    userId,
    operationIds,
  ]);
}
