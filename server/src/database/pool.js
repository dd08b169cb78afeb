import pg from 'pg';

const TIMEOUTS_MS = {
  connectionTimeoutMillis: 5000,
  lock_timeout: 5000,
  statement_timeout: 8000,
  // Measured by pg itself, for a database that has gone silent.
  query_timeout: 9000,
  // Frees the locks of a server instance that froze in a transaction.
  idle_in_transaction_session_timeout: 10_000,
};
const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

function createTypeParsers() {
  const types = new pg.TypeOverrides();
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  // pg parses DATE as local midnight, which shifts the day in UTC.
  types.setTypeParser(DATE, (text) => text);
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  types.setTypeParser(INT8, Number);
  return types;
}

export function createPool(databaseUrl, timeoutsMs) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types: createTypeParsers(),
    // A connection sends a query without waiting for the result of the previous one.
    pipeline: true,
    ...TIMEOUTS_MS,
    ...timeoutsMs,
  });
  // A dropped connection emits 'error', which ends the process if nothing listens. The pool
  // discards that client, and a query that was using it rejects with the same error.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}
