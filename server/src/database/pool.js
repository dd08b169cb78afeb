import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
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

export function createPool(databaseUrl) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // A dropped connection emits 'error', which ends the process if nothing listens. The pool
  // discards that client, and a query that was using it rejects with the same error.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}
