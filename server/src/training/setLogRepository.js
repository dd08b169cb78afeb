import { queryRows, serializeRows } from '../database/rows.js';

export const setLogRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(client, 'SELECT * FROM set_logs WHERE user_id = $1 AND id = ANY($2)', [userId, ids]),

  listBySessionIds: (client, userId, sessionIds) =>
    queryRows(client, 'SELECT * FROM set_logs WHERE user_id = $1 AND session_id = ANY($2)', [
      userId,
      sessionIds,
    ]),

  saveAll: (client, userId, setLogs) =>
    client.query(
      `INSERT INTO set_logs
       SELECT * FROM jsonb_populate_recordset(NULL::set_logs, $1)
       ON CONFLICT (user_id, id) DO UPDATE
       SET exercise_id = EXCLUDED.exercise_id, reps = EXCLUDED.reps, load_kg = EXCLUDED.load_kg,
         date = EXCLUDED.date, logged_at = EXCLUDED.logged_at`,
      [serializeRows(userId, setLogs)],
    ),

  deleteByIds: (client, userId, ids) =>
    client.query('DELETE FROM set_logs WHERE user_id = $1 AND id = ANY($2)', [userId, ids]),
};
