import { queryRows, serializeRows } from '../database/rows.js';

export const recoveryCheckRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(
      client,
      'SELECT date AS id, * FROM recovery_checks WHERE user_id = $1 AND date = ANY($2)',
      [userId, ids],
    ),

  saveAll: (client, userId, recoveryChecks) =>
    client.query(
      `INSERT INTO recovery_checks
       SELECT * FROM jsonb_populate_recordset(NULL::recovery_checks, $1)
       ON CONFLICT (user_id, date) DO UPDATE
       SET feeling = EXCLUDED.feeling`,
      [serializeRows(userId, recoveryChecks)],
    ),
};
