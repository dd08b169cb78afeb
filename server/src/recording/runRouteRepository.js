import { queryRow, queryRows } from '../database/rows.js';

const SELECT_SQL = 'SELECT id, run_log_id, route FROM run_routes WHERE user_id = $1';

/** Stores `route` under its run log's `recording.routeId`. Does nothing if there is no such log. */
export function saveRunRoute(client, userId, { runLogId, route }) {
  const json = JSON.stringify(route);
  return client.query(
    `INSERT INTO run_routes (user_id, run_log_id, id, route, byte_count)
     SELECT user_id, id, recording ->> 'routeId', $3, $4 FROM run_logs
     WHERE user_id = $1 AND id = $2 AND recording ->> 'routeId' IS NOT NULL
     ON CONFLICT (user_id, run_log_id) DO UPDATE
     SET id = EXCLUDED.id, route = EXCLUDED.route, byte_count = EXCLUDED.byte_count`,
    [userId, runLogId, json, json.length],
  );
}

export function findRunRoute(client, userId, id) {
  return queryRow(client, `${SELECT_SQL} AND id = $2`, [userId, id]);
}

export function listRunRoutesAfter(client, userId, { lastEntry, limit }) {
  return queryRows(client, `${SELECT_SQL} AND run_log_id > $2 ORDER BY run_log_id LIMIT $3`, [
    userId,
    lastEntry?.runLogId ?? '',
    limit,
  ]);
}
