import closeWithGrace from 'close-with-grace';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createStoreVerifier } from './adapters/storeVerifier.js';
import { buildServer } from './buildServer.js';
import { ConfigError, readConfig } from './config.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createPool } from './database/pool.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer() {
  const config = readConfig(process.env);
  await migrateDatabase(config.databaseUrl);

  const pool = createPool(config.databaseUrl);
  const server = buildServer({
    pool,
    mailer: createSmtpMailer(config),
    storeVerifier: createStoreVerifier(config.stores),
    clock: { getNow: () => new Date() },
    config,
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ signal, err }) => {
    if (err) server.log.fatal({ code: err.code, stack: err.stack }, 'uncaught error');
    server.log.info({ signal }, 'shutting down');
    await server.close();
    await pool.end();
  });
  await server.listen({ host: config.host, port: config.port });
}

try {
  await startServer();
} catch (error) {
  // Only the stack is printed: an invalid-URL error's `input` holds the URL with its password.
  console.error(error instanceof ConfigError ? error.message : error.stack);
  process.exit(1);
}
