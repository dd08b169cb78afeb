import { queryRows, serializeRows } from '../database/rows.js';

export const shoppingCheckRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(client, 'SELECT * FROM shopping_checks WHERE user_id = $1 AND id = ANY($2)', [
      userId,
      ids,
    ]),

  saveAll: (client, userId, shoppingChecks) =>
    client.query(
      `INSERT INTO shopping_checks
       SELECT * FROM jsonb_populate_recordset(NULL::shopping_checks, $1)
       ON CONFLICT (user_id, id) DO UPDATE SET grams = excluded.grams`,
      [serializeRows(userId, shoppingChecks)],
    ),

  deleteByIds: (client, userId, ids) =>
    client.query('DELETE FROM shopping_checks WHERE user_id = $1 AND id = ANY($2)', [userId, ids]),
};
