import { queryRows, serializeRows } from '../database/rows.js';

export const sessionRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(client, 'SELECT * FROM sessions WHERE user_id = $1 AND id = ANY($2)', [userId, ids]),

  /** Returns the sessions dated from `date`, and those of the weeks that start from it. */
  listFrom: (client, userId, date) =>
    queryRows(
      client,
      'SELECT * FROM sessions WHERE user_id = $1 AND (date >= $2 OR week_id >= $2)',
      [userId, date],
    ),

  saveAll: (client, userId, sessions) =>
    client.query(
      `INSERT INTO sessions
       SELECT * FROM jsonb_populate_recordset(NULL::sessions, $1)
       ON CONFLICT (user_id, id) DO UPDATE
       SET week_id = EXCLUDED.week_id, date = EXCLUDED.date,
         planned_date = EXCLUDED.planned_date, kind = EXCLUDED.kind, focus = EXCLUDED.focus,
         "order" = EXCLUDED."order", exercise_slots = EXCLUDED.exercise_slots,
         run_target = EXCLUDED.run_target, note = EXCLUDED.note, state = EXCLUDED.state,
         effort = EXCLUDED.effort, started_at = EXCLUDED.started_at,
         finished_at = EXCLUDED.finished_at`,
      [serializeRows(userId, sessions)],
    ),

  deleteByIds: (client, userId, ids) =>
    client.query('DELETE FROM sessions WHERE user_id = $1 AND id = ANY($2)', [userId, ids]),
};
