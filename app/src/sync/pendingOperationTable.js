export function insertPendingOperation(connection, { id, op, payload, createdAt }) {
  return connection.runAsync(
    'INSERT INTO pending_operations (id, op, payload, created_at) VALUES (?, ?, ?, ?)',
    [id, op, JSON.stringify(payload), createdAt],
  );
}

/** Returns the queue in order. `refusal` is null, or `{ error, serverRecords }`. */
export async function selectPendingOperations(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM pending_operations ORDER BY position');
  return rows.map(({ id, op, payload, refusal }) => ({
    id,
    op,
    payload: JSON.parse(payload),
    refusal: JSON.parse(refusal),
  }));
}

export function deletePendingOperations(connection, ids) {
  return connection.runAsync(
    'DELETE FROM pending_operations WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

export function updateRefusal(connection, id, refusal) {
  return connection.runAsync('UPDATE pending_operations SET refusal = ? WHERE id = ?', [
    refusal && JSON.stringify(refusal),
    id,
  ]);
}
