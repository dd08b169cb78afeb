import closeWithGrace from 'close-with-grace';
import { createModelClient } from './adapters/modelClient.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createStoreVerifier } from './adapters/storeVerifier.js';
import { buildServer } from './buildServer.js';
import { ConfigError, readConfig } from './config.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createPool } from './database/pool.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;
// Leaves time for running model requests, which are awaited after the last connection has closed.
const CONNECTION_CLOSE_TIMEOUT_MS = 12_000;
const IDLE_POLL_INTERVAL_MS = 100;

async function closeServer(server) {
  // `close` ends only the connections that are idle at that moment. One with a request in flight
  // would otherwise stay open for the whole keep-alive timeout.
  const intervalId = setInterval(() => server.server.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
  const timeoutId = setTimeout(
    () => server.server.closeAllConnections(),
    CONNECTION_CLOSE_TIMEOUT_MS,
  );
  await server.close();
  clearInterval(intervalId);
  clearTimeout(timeoutId);
}

async function startServer() {
  const config = readConfig(process.env);
  await migrateDatabase(config.databaseUrl);

  const pool = createPool(config.databaseUrl);
  const server = buildServer({
    pool,
    mailer: createSmtpMailer(config),
    modelClient: createModelClient(config.model),
    storeVerifier: createStoreVerifier(config.stores),
    clock: { getNow: () => new Date() },
    config,
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ signal, err }) => {
    if (err) server.log.fatal({ code: err.code, stack: err.stack }, 'uncaught error');
    server.log.info({ signal }, 'shutting down');
    await closeServer(server);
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
