import { OPAQUE_USER_ID, queryRows, serializeRows } from '../database/rows.js';

function joinColumns(columns) {
  return [...new Set(columns)].map((column) => `"${column}"`).join(', ');
}

/**
 * Returns the queries that all record tables share. `keyColumn` holds the record's id, and
 * `columns` lists the others except `user_id`. Every statement names its columns, so a migration
 * can add one while instances of the previous release still run.
 */
export function createRecordRepository({
  table,
  keyColumn = 'id',
  idSql = `"${keyColumn}"`,
  columns,
  updateSql = columns.map((column) => `"${column}" = EXCLUDED."${column}"`).join(', '),
}) {
  const fieldColumns = [keyColumn, ...columns].filter(
    (column) => column !== 'id' && column !== 'user_id',
  );
  // The subquery limits every condition to the user's rows, also one that contains OR.
  const selectSql = `SELECT ${idSql} AS id, ${joinColumns(fieldColumns)}
    FROM (SELECT * FROM ${table} WHERE user_id = ${OPAQUE_USER_ID}) AS ${table}`;

  // One lookup for each id. With `= ANY`, outdated statistics make PostgreSQL read all the user's rows.
  const findSql = `SELECT found.* FROM jsonb_populate_recordset(NULL::${table}, $2) AS entry,
    LATERAL (${selectSql} WHERE "${keyColumn}" = entry."${keyColumn}" LIMIT 1) AS found`;

  const insertedColumns = joinColumns(['user_id', keyColumn, ...columns]);
  const upsertSql = `INSERT INTO ${table} (${insertedColumns})
    SELECT ${insertedColumns} FROM jsonb_populate_recordset(NULL::${table}, $2)
    ON CONFLICT (${joinColumns(['user_id', keyColumn])}) DO UPDATE SET ${updateSql}`;

  const deleteSql = `DELETE FROM ${table} WHERE user_id = $1 AND "${keyColumn}" = ANY($2)
    RETURNING "${keyColumn}" AS id`;

  const serializeIds = (ids) =>
    JSON.stringify([...new Set(ids)].map((id) => ({ [keyColumn]: id })));

  return {
    selectSql,
    listAll: (client, userId) => queryRows(client, selectSql, [userId]),

    /** `conditionSql` numbers its `parameters` from $2, and may end in ORDER BY and LIMIT. */
    listWhere: (client, userId, conditionSql, parameters = []) =>
      queryRows(client, `${selectSql} WHERE ${conditionSql}`, [userId, ...parameters]),

    findByIds: (client, userId, ids) => queryRows(client, findSql, [userId, serializeIds(ids)]),
    createFindQuery: (ids) => ({ sql: findSql, parameters: [serializeIds(ids)], hasResult: true }),
    createUpsertQuery: (userId, values) => ({
      sql: upsertSql,
      parameters: [serializeRows(userId, values)],
    }),

    /** Returns the ids of the rows that existed. */
    async deleteByIds(client, userId, ids) {
      const rows = await queryRows(client, deleteSql, [userId, ids]);
      return rows.map((row) => row.id);
    },
  };
}
