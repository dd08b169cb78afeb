import { createHash } from 'node:crypto';
import { memoize } from 'es-toolkit/function/memoize';
import { camelCase } from 'es-toolkit/string/camelCase';
import { snakeCase } from 'es-toolkit/string/snakeCase';

// Columns are snake_case and record fields are camelCase. Keys inside jsonb values are unchanged.
// A column's name ends in `_at` if and only if its type is timestamptz.

/**
 * The user's id in $1, hidden from the planner. It expects no rows for a user who is absent from its
 * statistics, and would look up each key by reading all of that user's rows through any index.
 */
export const OPAQUE_USER_ID = '(SELECT $1::uuid)';

// Every query converts the same few names.
const convertToCamelCase = memoize(camelCase);
const convertToSnakeCase = memoize(snakeCase);

/**
 * Marks a constant `sql` that every logged set runs, so that each connection parses and plans it
 * once. Its result must have named columns: PostgreSQL refuses a prepared `*` after a migration.
 */
export function prepareStatement(sql) {
  return { name: createHash('sha1').update(sql).digest('hex'), text: sql };
}

function convertToRow(userId, value) {
  const row = {};
  for (const field of Object.keys(value)) row[convertToSnakeCase(field)] = value[field];
  row.user_id = userId;
  return row;
}

/** Runs `sql` and returns its rows with camelCase keys and without `user_id`. */
export async function queryRows(client, sql, parameters) {
  const { fields, rows } = await client.query(sql, parameters);
  const columns = fields
    .filter(({ name }) => name !== 'user_id')
    .map(({ name }) => ({ name, key: convertToCamelCase(name) }));
  return rows.map((row) => {
    const value = {};
    for (const { name, key } of columns) value[key] = row[name];
    return value;
  });
}

export async function queryRow(client, sql, parameters) {
  const [row] = await queryRows(client, sql, parameters);
  return row;
}

/** Converts a row that PostgreSQL wrote as JSON to the form that `queryRows` returns. */
export function parseJsonRow(row) {
  const value = {};
  for (const [column, field] of Object.entries(row)) {
    const isTimestamp = column.endsWith('_at') && field !== null;
    value[convertToCamelCase(column)] = isTimestamp ? new Date(field).toISOString() : field;
  }
  return value;
}

/** Serialises record `values` as the JSON argument of `jsonb_populate_recordset`. */
export function serializeRows(userId, values) {
  return JSON.stringify(values.map((value) => convertToRow(userId, value)));
}
