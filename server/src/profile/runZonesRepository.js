import { queryRows, serializeRows } from '../database/rows.js';

export const runZonesRepository = {
  findByIds: (client, userId, ids) =>
    queryRows(
      client,
      'SELECT effective_date AS id, * FROM run_zones WHERE user_id = $1 AND effective_date = ANY($2)',
      [userId, ids],
    ),

  /** Returns the zones in effect on `date`, and all later ones. */
  listEffectiveFrom: (client, userId, date) =>
    queryRows(
      client,
      `SELECT effective_date AS id, * FROM run_zones
       WHERE user_id = $1 AND effective_date >= (
         SELECT coalesce(max(effective_date), $2) FROM run_zones WHERE user_id = $1 AND effective_date <= $2
       )`,
      [userId, date],
    ),

  saveAll: (client, userId, runZonesList) =>
    client.query(
      `INSERT INTO run_zones
       SELECT * FROM jsonb_populate_recordset(NULL::run_zones, $1)
       ON CONFLICT (user_id, effective_date) DO UPDATE
       SET threshold_pace_sec_per_km = EXCLUDED.threshold_pace_sec_per_km,
         source = EXCLUDED.source`,
      [serializeRows(userId, runZonesList)],
    ),

  deleteByIds: (client, userId, ids) =>
    client.query('DELETE FROM run_zones WHERE user_id = $1 AND effective_date = ANY($2)', [
      userId,
      ids,
    ]),
};
