// Columns are snake_case and record fields are camelCase. Keys inside jsonb values are unchanged.

function convertToCamelCase(column) {
  return column.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
}

function convertToSnakeCase(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function renameKeys(object, renameKey) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [renameKey(key), value]));
}

/** Runs `sql` and returns its rows with camelCase keys and without `user_id`. */
export async function queryRows(client, sql, parameters) {
  const { rows } = await client.query(sql, parameters);
  return rows.map(({ user_id, ...columns }) => renameKeys(columns, convertToCamelCase));
}

export async function queryRow(client, sql, parameters) {
  const [row] = await queryRows(client, sql, parameters);
  return row;
}

/** Serialises record `values` as the JSON argument of `jsonb_populate_recordset`. */
export function serializeRows(userId, values) {
  return JSON.stringify(
    values.map((value) => renameKeys({ ...value, userId }, convertToSnakeCase)),
  );
}
