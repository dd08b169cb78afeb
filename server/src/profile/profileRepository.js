import { PROFILE_ID } from '@kilomile/domain';
import { queryRows, serializeRows } from '../database/rows.js';

export const profileRepository = {
  findByIds: (client, userId) =>
    queryRows(client, 'SELECT $2::text AS id, * FROM profiles WHERE user_id = $1', [
      userId,
      PROFILE_ID,
    ]),

  async saveAll(client, userId, profiles) {
    await client.query('DELETE FROM profiles WHERE user_id = $1', [userId]);
    await client.query(
      'INSERT INTO profiles SELECT * FROM jsonb_populate_recordset(NULL::profiles, $1)',
      [serializeRows(userId, profiles)],
    );
  },
};

export async function findProfile(client, userId) {
  const [profile] = await profileRepository.findByIds(client, userId);
  return profile;
}
