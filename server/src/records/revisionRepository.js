import { queryRows } from '../database/rows.js';

/** Gives each of `changes` the user's next revision number. One without `changedAt` is dated now. */
export async function advanceRevisions(client, userId, changes) {
  await client.query(
    `WITH advanced AS (
       UPDATE users SET revision = revision + cardinality($2::text[]) WHERE id = $1
       RETURNING revision - cardinality($2::text[]) AS previous_revision
     )
     INSERT INTO record_revisions (user_id, type, id, revision, is_deleted, changed_at)
     SELECT $1, entry.type, entry.id, previous_revision + entry.position, entry.is_deleted,
       coalesce(entry.changed_at, clock_timestamp())
     FROM advanced, unnest($2::text[], $3::text[], $4::boolean[], $5::timestamptz[])
       WITH ORDINALITY AS entry (type, id, is_deleted, changed_at, position)
     ON CONFLICT (user_id, type, id) DO UPDATE
     SET revision = EXCLUDED.revision, is_deleted = EXCLUDED.is_deleted,
       changed_at = EXCLUDED.changed_at`,
    [
      userId,
      changes.map((change) => change.type),
      changes.map((change) => change.id),
      changes.map((change) => change.value === null),
      changes.map((change) => change.changedAt),
    ],
  );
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
