import { memoize } from 'es-toolkit/function/memoize';
import { mapValues } from 'es-toolkit/object/mapValues';
import { parseJsonRow, prepareStatement } from './rows.js';

// A round trip costs more CPU time than a small query, so these functions send several queries as
// the WITH clause of one statement. A query is `{ sql, parameters }`: $1 is the user's id, and
// `parameters` are numbered from $2. It can read an earlier query's result by name, but sees no
// other query's writes. Each distinct statement with `isPrepared` stays in memory.

const getPreparedStatement = memoize(prepareStatement);

function shiftPlaceholders(sql, offset) {
  return sql.replace(/\$(\d+)/g, (_, index) =>
    index === '1' ? '$1::uuid' : `$${Number(index) + offset}`,
  );
}

function runStatement(client, { userId, queriesByName, resultSql, isPrepared }) {
  const parameters = [];
  const definitions = [];
  for (const [name, query] of Object.entries(queriesByName)) {
    definitions.push(`"${name}" AS (${shiftPlaceholders(query.sql, parameters.length)})`);
    parameters.push(...query.parameters);
  }
  const sql = `WITH ${definitions.join(', ')} SELECT ${resultSql}`;
  return client.query(isPrepared ? getPreparedStatement(sql) : sql, [userId, ...parameters]);
}

/** Returns each query's rows by its name. One that writes needs a RETURNING clause. */
export async function selectCombined(client, { userId, queriesByName, isPrepared }) {
  const resultSql = Object.keys(queriesByName)
    .map((name) => `(SELECT json_agg(result) FROM "${name}" AS result) AS "${name}"`)
    .join(', ');
  const { rows } = await runStatement(client, { userId, queriesByName, resultSql, isPrepared });
  return mapValues(rows[0], (jsonRows) => jsonRows?.map(parseJsonRow) ?? []);
}

export async function executeCombined(client, { userId, queriesByName, isPrepared }) {
  await runStatement(client, { userId, queriesByName, resultSql: '', isPrepared });
}
