// The routes that this phone has recorded or shown. A trigger deletes each with its run log.

/** Resolves to null if the route is not on this phone. */
export async function selectRoute(connection, id) {
  const row = await connection.getFirstAsync('SELECT route FROM run_routes WHERE id = ?', [id]);
  return row ? JSON.parse(row.route) : null;
}

export function writeRoute(connection, { id, runLogId, route }) {
  return connection.runAsync(
    'INSERT OR REPLACE INTO run_routes (run_log_id, id, route) VALUES (?, ?, ?)',
    [runLogId, id, JSON.stringify(route)],
  );
}
