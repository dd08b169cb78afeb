import { queryRows, serializeRows } from '../database/rows.js';

export const noticeRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(client, 'SELECT * FROM dismissed_notices WHERE user_id = $1 AND id = ANY($2)', [
      userId,
      ids,
    ]),

  saveAll: (client, userId, notices) =>
    client.query(
      `INSERT INTO dismissed_notices
       SELECT * FROM jsonb_populate_recordset(NULL::dismissed_notices, $1)
       ON CONFLICT (user_id, id) DO UPDATE
       SET date = EXCLUDED.date`,
      [serializeRows(userId, notices)],
    ),
};
