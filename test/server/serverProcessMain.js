import { createFakeDependencies } from '@kilomile/dev/server/fakeDependencies.js';
import { buildServer } from '@kilomile/server/src/buildServer.js';
import { createPool } from '@kilomile/server/src/database/pool.js';

const dependencies = createFakeDependencies({
  pool: createPool(process.env.DATABASE_URL),
  config: { logLevel: 'silent' },
});
dependencies.clock.setNow(process.env.NOW);

process.send(await buildServer(dependencies).listen({ host: '127.0.0.1', port: 0 }));
process.on('disconnect', () => process.exit());
