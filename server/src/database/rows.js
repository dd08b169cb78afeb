// Columns are snake_case and record fields are camelCase. Keys inside jsonb values are unchanged.

function convertToCamelCase(column) {
  return column.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
}

function convertToSnakeCase(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function convertToRow(value) {
  return Object.fromEntries(
    Object.entries(value).map(([field, fieldValue]) => [convertToSnakeCase(field), fieldValue]),
  );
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

/** Serialises record `values` as the JSON argument of `jsonb_populate_recordset`. */
export function serializeRows(userId, values) {
  return JSON.stringify(values.map((value) => convertToRow({ ...value, userId })));
}
