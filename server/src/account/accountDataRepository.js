import { queryRows } from '../database/rows.js';

// An account at its storage quota has millions of rows.
const DELETION_TIMEOUT_MS = 120_000;
const TRAINING_LOG_START = { date: '-infinity', time: '-infinity', id: '' };

export function listRecordKeysAfter(client, userId, { type, lastEntry, limit }) {
  return queryRows(
    client,
    `SELECT type, id FROM record_revisions
     WHERE user_id = $1 AND type = $2 AND id > $3 AND NOT is_deleted
     ORDER BY id LIMIT $4`,
    [userId, type, lastEntry?.id ?? '', limit],
  );
}

/** Lists each day's real logs, then its done sessions. `isRow` is false for a session with such sets. */
export function listTrainingEntriesAfter(
  client,
  userId,
  { lastEntry = TRAINING_LOG_START, limit },
) {
  return queryRows(
    client,
    `SELECT type, id, session_id, date, logged_at::text AS time,
       type = 'setLog' OR 0 = (
         SELECT count(*) FROM set_logs
         WHERE user_id = $1 AND session_id = entries.id AND NOT is_assumed
       ) AS is_row
     FROM (
       (SELECT 'setLog' AS type, id, session_id, date, logged_at FROM set_logs
        WHERE user_id = $1 AND (date, logged_at, id) > ($2, $3, $4) AND NOT is_assumed
        ORDER BY date, logged_at, id LIMIT $5)
       UNION ALL
       (SELECT 'runLog', id, id, date, logged_at FROM run_logs
        WHERE user_id = $1 AND (date, logged_at, id) > ($2, $3, $4) AND NOT is_assumed
        ORDER BY date, logged_at, run_logs.id LIMIT $5)
       UNION ALL
       (SELECT 'activityLog', id, id AS session_id, date, logged_at FROM activity_logs
        WHERE user_id = $1 AND (date, logged_at, id) > ($2, $3, $4)
        ORDER BY date, logged_at, id LIMIT $5)
       UNION ALL
       (SELECT 'session', id, id, date, 'infinity'::timestamptz FROM sessions
        WHERE user_id = $1 AND (date, 'infinity'::timestamptz, id) > ($2, $3, $4) AND state = 'done'
          AND NOT (kind = 'run' AND log_state = 'recorded')
        ORDER BY date, sessions.id LIMIT $5)
     ) AS entries
     ORDER BY date, logged_at, id LIMIT $5`,
    [userId, lastEntry.date, lastEntry.time, lastEntry.id, limit],
  );
}

/** Every table with a `user_id` cascades from this row. */
export async function deleteUser(client, userId) {
  await client.query(`SET LOCAL statement_timeout = ${DELETION_TIMEOUT_MS}`);
  await client.query({
    text: 'DELETE FROM users WHERE id = $1',
    values: [userId],
    query_timeout: DELETION_TIMEOUT_MS,
  });
}

/** A stored key is `<limit name>:<key>`, followed by `:<network hash>` for some limits. */
export async function deleteRateLimits(client, keys) {
  await client.query("DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY($1)", [keys]);
}
