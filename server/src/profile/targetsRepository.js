import { queryRows, serializeRows } from '../database/rows.js';

export const targetsRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(
      client,
      'SELECT effective_date AS id, * FROM targets WHERE user_id = $1 AND effective_date = ANY($2)',
      [userId, ids],
    ),

  /** Returns the targets in effect on `date`, and all later ones. */
  listEffectiveFrom: (client, userId, date) =>
    queryRows(
      client,
      `SELECT effective_date AS id, * FROM targets
       WHERE user_id = $1 AND effective_date >= (
         SELECT coalesce(max(effective_date), $2) FROM targets WHERE user_id = $1 AND effective_date <= $2
       )`,
      [userId, date],
    ),

  saveAll: (client, userId, targetsList) =>
    client.query(
      `INSERT INTO targets
       SELECT * FROM jsonb_populate_recordset(NULL::targets, $1)
       ON CONFLICT (user_id, effective_date) DO UPDATE
       SET kcal = EXCLUDED.kcal, protein_g = EXCLUDED.protein_g, carbs_g = EXCLUDED.carbs_g,
         fat_g = EXCLUDED.fat_g, has_level_days = EXCLUDED.has_level_days`,
      [serializeRows(userId, targetsList)],
    ),

  deleteByIds: (client, userId, ids) =>
    client.query('DELETE FROM targets WHERE user_id = $1 AND effective_date = ANY($2)', [
      userId,
      ids,
    ]),
};
