import { createModelClient } from '@kilomile/server/src/adapters/modelClient.js';
import { readModelConfig } from '@kilomile/server/src/config.js';
import { createPool } from '@kilomile/server/src/database/pool.js';
import { DEFAULT_ACCOUNT_REQUESTS_PER_SEC } from '@kilomile/server/src/http/accountLimits.js';
import { buildDevServer } from './buildDevServer.js';
import { DEV_DATABASE_URL } from './databases.js';
import { createFakeDependencies } from './fakeDependencies.js';
import { createFakeMailer } from './fakes/fakeMailer.js';
import { createFakeModelClient } from './fakes/fakeModelClient.js';

function printMessage({ to, text }) {
  console.log(`Mail to ${to}:\n${text}`);
}

const dependencies = createFakeDependencies({
  pool: createPool(DEV_DATABASE_URL),
  config: { accountRequestsPerSec: DEFAULT_ACCOUNT_REQUESTS_PER_SEC },
  mailer: createFakeMailer({ onSend: printMessage }),
  modelClient: process.env.MODEL_URL
    ? createModelClient(readModelConfig(process.env))
    : createFakeModelClient(),
});

// All interfaces, so that a phone on the same network can connect.
await buildDevServer(dependencies).listen({ host: '0.0.0.0', port: Number(process.env.PORT) });
