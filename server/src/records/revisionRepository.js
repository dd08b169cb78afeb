import { queryRows } from '../database/rows.js';

/** Gives each of `entries` (`{ type, id, isDeleted }`) the user's next revision number. */
export async function advanceRevisions(client, userId, entries) {
  await client.query(
    `WITH advanced AS (
       UPDATE users SET revision = revision + cardinality($2::text[]) WHERE id = $1
       RETURNING revision - cardinality($2::text[]) AS previous_revision
     )
     INSERT INTO record_revisions (user_id, type, id, revision, is_deleted)
     SELECT $1, entry.type, entry.id, previous_revision + entry.position, entry.is_deleted
     FROM advanced,
       unnest($2::text[], $3::text[], $4::boolean[]) WITH ORDINALITY AS entry (type, id, is_deleted, position)
     ON CONFLICT (user_id, type, id) DO UPDATE
     SET revision = EXCLUDED.revision, is_deleted = EXCLUDED.is_deleted`,
    [
      userId,
      entries.map((entry) => entry.type),
      entries.map((entry) => entry.id),
      entries.map((entry) => entry.isDeleted),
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
