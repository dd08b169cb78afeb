import { queryRows, serializeRows } from '../database/rows.js';

export const weighInRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(client, 'SELECT date AS id, * FROM weigh_ins WHERE user_id = $1 AND date = ANY($2)', [
      userId,
      ids,
    ]),

  saveAll: (client, userId, weighIns) =>
    client.query(
      `INSERT INTO weigh_ins
       SELECT * FROM jsonb_populate_recordset(NULL::weigh_ins, $1)
       ON CONFLICT (user_id, date) DO UPDATE
       SET weight_kg = EXCLUDED.weight_kg`,
      [serializeRows(userId, weighIns)],
    ),

  deleteByIds: (client, userId, ids) =>
    client.query('DELETE FROM weigh_ins WHERE user_id = $1 AND date = ANY($2)', [userId, ids]),
};
