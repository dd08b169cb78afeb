import { prepareStatement, queryRows, serializeRows } from '../database/rows.js';

// A plan that was cached for a small table can scan it once for each id, so many ids get a new plan.
const MAX_PREPARED_ID_COUNT = 10;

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
  columns,
  updateSql = columns.map((column) => `"${column}" = EXCLUDED."${column}"`).join(', '),
}) {
  const fieldColumns = [keyColumn, ...columns].filter((column) => column !== 'id');
  // The subquery limits every condition to the user's rows, also one that contains OR.
  const selectSql = `SELECT "${keyColumn}" AS id, ${joinColumns(fieldColumns)}
    FROM (SELECT * FROM ${table} WHERE user_id = $1) AS ${table}`;

  // One lookup for each id. With `= ANY`, outdated statistics make PostgreSQL read all the user's rows.
  const findSql = `SELECT found.* FROM jsonb_populate_recordset(NULL::${table}, $2) AS entry,
    LATERAL (${selectSql} WHERE "${keyColumn}" = entry."${keyColumn}" LIMIT 1) AS found`;
  const findStatement = prepareStatement(findSql);

  const insertedColumns = joinColumns(['user_id', keyColumn, ...columns]);
  const upsertStatement = prepareStatement(`INSERT INTO ${table} (${insertedColumns})
    SELECT ${insertedColumns} FROM jsonb_populate_recordset(NULL::${table}, $1)
    ON CONFLICT (${joinColumns(['user_id', keyColumn])}) DO UPDATE SET ${updateSql}`);

  const deleteSql = `DELETE FROM ${table} WHERE user_id = $1 AND "${keyColumn}" = ANY($2)
    RETURNING "${keyColumn}" AS id`;

  /** `conditionSql` numbers its `parameters` from $2, and may end in ORDER BY and LIMIT. */
  function listWhere(client, userId, conditionSql, parameters = []) {
    return queryRows(client, `${selectSql} WHERE ${conditionSql}`, [userId, ...parameters]);
  }

  return {
    listWhere,
    listAll: (client, userId) => queryRows(client, selectSql, [userId]),
    findByIds: (client, userId, ids) =>
      queryRows(client, ids.length <= MAX_PREPARED_ID_COUNT ? findStatement : findSql, [
        userId,
        JSON.stringify([...new Set(ids)].map((id) => ({ [keyColumn]: id }))),
      ]),
    saveAll: (client, userId, values) =>
      client.query(upsertStatement, [serializeRows(userId, values)]),

    /** Returns the ids of the rows that existed. */
    async deleteByIds(client, userId, ids) {
      const rows = await queryRows(client, deleteSql, [userId, ids]);
      return rows.map((row) => row.id);
    },
  };
}
