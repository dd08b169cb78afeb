import { OPAQUE_USER_ID, queryRows } from '../database/rows.js';

const ENTRIES_SQL = `SELECT * FROM json_to_recordset($2) AS entry (
  type text, id text, is_deleted boolean, changed_at timestamptz, byte_count integer, position integer
)`;

const ADVANCE_USER_SQL = `UPDATE users
  SET revision = revision + $2::integer,
    sync_clients = coalesce(jsonb_set($3, '{0,cursor}', to_jsonb(revision + $2)), sync_clients),
    stored_bytes = stored_bytes + (
      SELECT sum(byte_count - coalesce((
        SELECT byte_count FROM record_revisions
        WHERE user_id = ${OPAQUE_USER_ID} AND type = entries.type AND id = entries.id
      ), 0))
      FROM entries
    )
  WHERE id = $1
  RETURNING revision - $2 AS previous_revision`;

const UPSERT_REVISIONS_SQL = `INSERT INTO record_revisions
    (user_id, type, id, revision, is_deleted, changed_at, byte_count)
  SELECT $1, type, id, previous_revision + position, is_deleted,
    coalesce(changed_at, clock_timestamp()), byte_count
  FROM advanced, entries
  ON CONFLICT (user_id, type, id) DO UPDATE
  SET revision = EXCLUDED.revision, is_deleted = EXCLUDED.is_deleted,
    changed_at = EXCLUDED.changed_at, byte_count = EXCLUDED.byte_count`;

/**
 * Returns the combined queries that give each of `changes` the user's next revision number, and
 * count its size towards the storage quota. One without `changedAt` is dated now. `syncClients`, if
 * given, replace the user's, and the first of them gets the last revision as its cursor.
 */
export function createRevisionQueries(changes, syncClients) {
  const entries = changes.map(({ type, id, value, changedAt }, index) => ({
    type,
    id,
    is_deleted: value === null,
    changed_at: changedAt,
    byte_count: Buffer.byteLength(JSON.stringify({ type, id, value })),
    position: index + 1,
  }));
  return {
    entries: { sql: ENTRIES_SQL, parameters: [JSON.stringify(entries)] },
    advanced: { sql: ADVANCE_USER_SQL, parameters: [changes.length, JSON.stringify(syncClients)] },
    revisions: { sql: UPSERT_REVISIONS_SQL, parameters: [] },
  };
}

/** Returns the keys of those `changes` whose record has changed at or after their `changedAt`. */
export function listKeysChangedSince(client, userId, changes) {
  return queryRows(
    client,
    `SELECT type, id FROM record_revisions
     JOIN unnest($2::text[], $3::text[], $4::timestamptz[]) AS entry (type, id, time) USING (type, id)
     WHERE user_id = $1 AND changed_at >= entry.time`,
    [
      userId,
      changes.map((change) => change.type),
      changes.map((change) => change.id),
      changes.map((change) => change.changedAt),
    ],
  );
}

export function listRevisionsAfter(client, userId, { cursor, limit }) {
  return queryRows(
    client,
    'SELECT * FROM record_revisions WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3',
    [userId, cursor, limit],
  );
}
