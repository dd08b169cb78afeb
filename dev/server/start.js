import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { migrateDatabase } from '@kilomile/server/src/database/migrateDatabase.js';
import concurrently from 'concurrently';
import { DEV_DATABASE_URL, createDatabaseIfMissing } from './databases.js';

const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const apiPort = process.env.PORT ?? '3000';
const expoPort = process.env.EXPO_PORT ?? '8081';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function requireFreePort(port, variableName) {
  const probe = createServer().listen(port);
  try {
    await once(probe, 'listening');
  } catch {
    exitWithMessage(
      `Port ${port} is busy. Stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
  await once(probe.close(), 'close');
}

async function prepareDatabase() {
  try {
    await createDatabaseIfMissing(DEV_DATABASE_URL);
  } catch (error) {
    exitWithMessage(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL in .env to postgres://user:password@host/kilomile_dev.`,
    );
  }
  await migrateDatabase(DEV_DATABASE_URL);
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

await requireFreePort(apiPort, 'PORT');
await requireFreePort(expoPort, 'EXPO_PORT');
await prepareDatabase();

console.log(`Kilomile is starting. Sign-in codes appear here, and Ctrl-C stops everything.
  In a browser:                   http://localhost:${expoPort}
  In a phone's development build: http://${findLanAddress()}:${expoPort}
  API:                            http://localhost:${apiPort}
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'node --watch --watch-preserve-output server/main.js',
      env: { PORT: apiPort },
    },
    {
      name: 'expo',
      command: `expo start --dev-client --port ${expoPort}`,
      env: {
        EXPO_PUBLIC_DEV_API_PORT: apiPort,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
  { cwd: DEV_DIRECTORY, killOthersOn: ['failure', 'success'] },
);
await result.catch(() => process.exit(1));
