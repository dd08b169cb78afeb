import { mapValues } from 'es-toolkit/object/mapValues';
import { parseJsonRow, prepareStatement } from './rows.js';

// A round trip costs more CPU time than a small query, so several queries can go as the WITH clause
// of one statement. A query is `{ sql, parameters, hasResult }`: $1 is the user's id, and
// `parameters` are numbered from $2. It can read an earlier query's rows by name, but sees no
// other query's writes. With `isPrepared`, the same names must always come with the same SQL.

const preparedStatementsByNames = new Map();

function shiftPlaceholders(sql, offset) {
  return sql.replace(/\$(\d+)/g, (_, index) =>
    index === '1' ? '$1::uuid' : `$${Number(index) + offset}`,
  );
}

function combineSql(queriesByName) {
  const definitions = [];
  const results = [];
  let offset = 0;
  for (const [name, { sql, parameters, hasResult }] of Object.entries(queriesByName)) {
    definitions.push(`"${name}" AS (${shiftPlaceholders(sql, offset)})`);
    if (hasResult) results.push(`'${name}', ARRAY(SELECT result FROM "${name}" AS result)`);
    offset += parameters.length;
  }
  return `WITH ${definitions.join(', ')} SELECT json_build_object(${results.join(', ')}) AS results`;
}

function getPreparedStatement(queriesByName) {
  const names = Object.keys(queriesByName).join();
  if (!preparedStatementsByNames.has(names))
    preparedStatementsByNames.set(names, prepareStatement(combineSql(queriesByName)));
  return preparedStatementsByNames.get(names);
}

/** Returns the rows of each query that `hasResult`, by its name. */
export async function runCombinedQueries(client, { userId, queriesByName, isPrepared }) {
  const { rows } = await client.query(
    isPrepared ? getPreparedStatement(queriesByName) : combineSql(queriesByName),
    [userId, ...Object.values(queriesByName).flatMap(({ parameters }) => parameters)],
  );
  return mapValues(rows[0].results, (jsonRows) => jsonRows.map(parseJsonRow));
}
