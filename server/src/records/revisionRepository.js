import { prepareStatement, queryRows } from '../database/rows.js';

const ADVANCE_REVISIONS = prepareStatement(
  `WITH entries AS (
     SELECT * FROM unnest($2::text[], $3::text[], $4::boolean[], $5::timestamptz[], $6::integer[])
       WITH ORDINALITY AS entry (type, id, is_deleted, changed_at, byte_count, position)
   ), advanced AS (
     UPDATE users SET revision = revision + cardinality($2::text[]), stored_bytes = stored_bytes + (
       SELECT sum(byte_count - coalesce((
         SELECT byte_count FROM record_revisions
         WHERE user_id = $1 AND type = entries.type AND id = entries.id
       ), 0))
       FROM entries
     )
     WHERE id = $1
     RETURNING revision - cardinality($2::text[]) AS previous_revision
   )
   INSERT INTO record_revisions (user_id, type, id, revision, is_deleted, changed_at, byte_count)
   SELECT $1, type, id, previous_revision + position, is_deleted,
     coalesce(changed_at, clock_timestamp()), byte_count
   FROM advanced, entries
   ON CONFLICT (user_id, type, id) DO UPDATE
   SET revision = EXCLUDED.revision, is_deleted = EXCLUDED.is_deleted,
     changed_at = EXCLUDED.changed_at, byte_count = EXCLUDED.byte_count`,
);

/**
 * Gives each of `changes` the user's next revision number, and counts its size towards the user's
 * storage quota. One without `changedAt` is dated now.
 */
export async function advanceRevisions(client, userId, changes) {
  await client.query(ADVANCE_REVISIONS, [
    userId,
    changes.map((change) => change.type),
    changes.map((change) => change.id),
    changes.map((change) => change.value === null),
    changes.map((change) => change.changedAt),
    changes.map(({ type, id, value }) => Buffer.byteLength(JSON.stringify({ type, id, value }))),
  ]);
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
