/** Stores `operationIds`, and returns those that were not stored before. */
export async function insertAppliedIds(client, userId, operationIds) {
  const { rows } = await client.query(
    `INSERT INTO applied_operations (user_id, id) SELECT $1, unnest($2::text[])
     ON CONFLICT DO NOTHING RETURNING id`,
    [userId, operationIds],
  );
  return rows.map((row) => row.id);
}

export async function deleteAppliedIds(client, userId, operationIds) {
  await client.query('DELETE FROM applied_operations WHERE user_id = $1 AND id = ANY($2)', [
    userId,
    operationIds,
  ]);
}
