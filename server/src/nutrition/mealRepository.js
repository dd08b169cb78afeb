import { queryRows, serializeRows } from '../database/rows.js';

export const mealRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(client, 'SELECT * FROM meals WHERE user_id = $1 AND id = ANY($2)', [userId, ids]),

  listBetween: (client, userId, { startDate, endDate }) =>
    queryRows(client, 'SELECT * FROM meals WHERE user_id = $1 AND date BETWEEN $2 AND $3', [
      userId,
      startDate,
      endDate,
    ]),

  saveAll: (client, userId, meals) =>
    client.query(
      `INSERT INTO meals
       SELECT * FROM jsonb_populate_recordset(NULL::meals, $1)
       ON CONFLICT (user_id, id) DO UPDATE
       SET recipe_id = EXCLUDED.recipe_id, items = EXCLUDED.items,
         day_targets = EXCLUDED.day_targets, checked = EXCLUDED.checked,
         checked_at = EXCLUDED.checked_at, is_edited = EXCLUDED.is_edited`,
      [serializeRows(userId, meals)],
    ),
};
