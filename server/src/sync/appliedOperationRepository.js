export async function filterAppliedIds(client, userId, operationIds) {
  const { rows } = await client.query(
    'SELECT id FROM applied_operations WHERE user_id = $1 AND id = ANY($2)',
    [userId, operationIds],
  );
  return rows.map((row) => row.id);
}

export async function insertAppliedIds(client, userId, operationIds) {
  await client.query('INSERT INTO applied_operations (user_id, id) SELECT $1, unnest($2::text[])', [
    userId,
    operationIds,
  ]);
}
