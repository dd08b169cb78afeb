import { createPool } from '@kilomile/server/src/database/pool.js';
import { buildDevServer } from './buildDevServer.js';
import { DEV_DATABASE_URL } from './databases.js';
import { createFakeDependencies } from './fakeDependencies.js';
import { createFakeMailer } from './fakes/fakeMailer.js';

function printMessage({ to, text }) {
  console.log(`Mail to ${to}:\n${text}`);
}

const dependencies = createFakeDependencies({
  pool: createPool(DEV_DATABASE_URL),
  mailer: createFakeMailer({ onSend: printMessage }),
});

// All interfaces, so that a phone on the same network can connect.
await buildDevServer(dependencies).listen({ host: '0.0.0.0', port: Number(process.env.PORT) });
