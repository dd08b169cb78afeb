import { queryRows, serializeRows } from '../database/rows.js';

export const customFoodRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(client, 'SELECT * FROM custom_foods WHERE user_id = $1 AND id = ANY($2)', [
      userId,
      ids,
    ]),

  saveAll: (client, userId, customFoods) =>
    client.query(
      `INSERT INTO custom_foods
       SELECT * FROM jsonb_populate_recordset(NULL::custom_foods, $1)
       ON CONFLICT (user_id, id) DO UPDATE
       SET name = EXCLUDED.name, serving_grams = EXCLUDED.serving_grams, kcal = EXCLUDED.kcal,
         protein_g = EXCLUDED.protein_g, carbs_g = EXCLUDED.carbs_g, fat_g = EXCLUDED.fat_g`,
      [serializeRows(userId, customFoods)],
    ),

  deleteByIds: (client, userId, ids) =>
    client.query('DELETE FROM custom_foods WHERE user_id = $1 AND id = ANY($2)', [userId, ids]),
};
