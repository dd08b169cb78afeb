import { selectChanges } from './recordTable.js';

// `records` shows queued operations as done. For each record that they changed, this table keeps
// the server's copy, with a null value if the server has none.

export function selectServerCopies(connection) {
  return selectChanges(connection, 'SELECT type, id, value FROM server_copies', []);
}

/** Returns the keys of those `changes` that have a server copy. */
export function selectCopiedKeys(connection, changes) {
  return connection.getAllAsync(
    `SELECT copy.type, copy.id FROM json_each(?) AS entry
     CROSS JOIN server_copies AS copy ON copy.type = entry.value ->> 0 AND copy.id = entry.value ->> 1`,
    [JSON.stringify(changes.map(({ type, id }) => [type, id]))],
  );
}

async function insertCopies(connection, copies, conflictAction) {
  if (copies.length === 0) return;
  await connection.runAsync(
    `INSERT OR ${conflictAction} INTO server_copies (type, id, value)
     SELECT value ->> 'type', value ->> 'id', value -> 'value' FROM json_each(?)`,
    [JSON.stringify(copies)],
  );
}

export function insertMissingServerCopies(connection, copies) {
  return insertCopies(connection, copies, 'IGNORE');
}

export function writeServerCopies(connection, copies) {
  return insertCopies(connection, copies, 'REPLACE');
}

export function deleteServerCopies(connection) {
  return connection.runAsync('DELETE FROM server_copies');
}
