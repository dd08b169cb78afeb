import { createSmtpMailer } from './adapters/smtpMailer.js';
import { buildServer } from './buildServer.js';
import { ConfigError, readConfig } from './config.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createPool } from './database/pool.js';

async function startServer() {
  const config = readConfig(process.env);
  await migrateDatabase(config.databaseUrl);

  const server = buildServer({
    pool: createPool(config.databaseUrl),
    mailer: createSmtpMailer(config),
    clock: { getNow: () => new Date() },
    config,
  });
  await server.listen({ host: config.host, port: config.port });
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
