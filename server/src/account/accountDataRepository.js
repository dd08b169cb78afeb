import { queryRows } from '../database/rows.js';

export function listRecordKeys(client, userId, types) {
  return queryRows(
    client,
    'SELECT type, id FROM record_revisions WHERE user_id = $1 AND type = ANY($2) AND NOT is_deleted',
    [userId, types],
  );
}

/** Every table with a `user_id` cascades from this row. */
export async function deleteUser(client, userId) {
  await client.query('DELETE FROM users WHERE id = $1', [userId]);
}

/** A stored key is `<limit name>:<key>`, followed by `:<network hash>` for some limits. */
export async function deleteRateLimits(client, keys) {
  await client.query("DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY($1)", [keys]);
}
