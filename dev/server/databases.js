import { userInfo } from 'node:os';
import dotenv from 'dotenv';
import pg from 'pg';

dotenv.config({ path: new URL('../../.env', import.meta.url), quiet: true });

const CONNECTION_TIMEOUT_MS = 5000;

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost/kilomile_dev`;

/** Returns the address of the database `name` on the same server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminQuery(databaseUrl, sql, parameters) {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0)
    await runAdminQuery(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

export async function dropDatabase(databaseUrl) {
  await runAdminQuery(
    databaseUrl,
    `DROP DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
