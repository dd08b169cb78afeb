export function insertPendingOperation(connection, { id, op, payload, createdAt }) {
  return connection.runAsync(
    'INSERT INTO pending_operations (id, op, payload, created_at) VALUES (?, ?, ?, ?)',
    [id, op, JSON.stringify(payload), createdAt],
  );
}

function parseRow({ id, op, payload, refusal }) {
  return { id, op, payload: JSON.parse(payload), refusal: JSON.parse(refusal) };
}

/** Returns the queue in order. `refusal` is null, or `{ error }`. */
export async function selectPendingOperations(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM pending_operations ORDER BY position');
  return rows.map(parseRow);
}

/** Returns up to `limit` operations after `afterPosition`, each with its `position`. */
export async function selectQueuePage(connection, { afterPosition, limit }) {
  const rows = await connection.getAllAsync(
    'SELECT * FROM pending_operations WHERE position > ? ORDER BY position LIMIT ?',
    [afterPosition, limit],
  );
  return rows.map((row) => ({ ...parseRow(row), position: row.position }));
}

export function deleteRefusedOperation(connection, id) {
  return connection.runAsync(
    'DELETE FROM pending_operations WHERE id = ? AND refusal IS NOT NULL',
    [id],
  );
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
