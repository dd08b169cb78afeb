import { queryRows, serializeRows } from '../database/rows.js';

/** A check-in has the id of its week, and never changes. */
export const checkInRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(client, 'SELECT * FROM check_ins WHERE user_id = $1 AND id = ANY($2)', [userId, ids]),

  saveAll: (client, userId, checkIns) =>
    client.query(
      'INSERT INTO check_ins SELECT * FROM jsonb_populate_recordset(NULL::check_ins, $1)',
      [serializeRows(userId, checkIns)],
    ),
};
