import { queryRows, serializeRows } from '../database/rows.js';

export const exercisePreferenceRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(client, 'SELECT * FROM exercise_preferences WHERE user_id = $1 AND id = ANY($2)', [
      userId,
      ids,
    ]),

  listAll: (client, userId) =>
    queryRows(client, 'SELECT * FROM exercise_preferences WHERE user_id = $1', [userId]),

  saveAll: (client, userId, preferences) =>
    client.query(
      `INSERT INTO exercise_preferences
       SELECT * FROM jsonb_populate_recordset(NULL::exercise_preferences, $1)
       ON CONFLICT (user_id, id) DO UPDATE
       SET rest_sec = EXCLUDED.rest_sec,
         replacement_exercise_id = EXCLUDED.replacement_exercise_id, note = EXCLUDED.note`,
      [serializeRows(userId, preferences)],
    ),
};
