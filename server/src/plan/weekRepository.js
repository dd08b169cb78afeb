import { queryRows, serializeRows } from '../database/rows.js';

export const weekRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(
      client,
      'SELECT start_date AS id, * FROM weeks WHERE user_id = $1 AND start_date = ANY($2)',
      [userId, ids],
    ),

  listLatest: (client, userId, weekCount) =>
    queryRows(
      client,
      'SELECT start_date AS id, * FROM weeks WHERE user_id = $1 ORDER BY start_date DESC LIMIT $2',
      [userId, weekCount],
    ),

  async saveAll(client, userId, weeks) {
    await client.query('DELETE FROM weeks WHERE user_id = $1 AND start_date = ANY($2)', [
      userId,
      weeks.map((week) => week.id),
    ]);
    await client.query(
      'INSERT INTO weeks SELECT * FROM jsonb_populate_recordset(NULL::weeks, $1)',
      [serializeRows(userId, weeks)],
    );
  },
};
