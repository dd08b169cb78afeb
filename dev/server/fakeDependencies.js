import { createFakeClock } from './fakes/fakeClock.js';
import { createFakeMailer } from './fakes/fakeMailer.js';
import { createFakeModelClient } from './fakes/fakeModelClient.js';
import { createFakeStoreVerifier } from './fakes/fakeStoreVerifier.js';

const DEV_CONFIG = {
  authSecret: 'kilomile-development-secret',
  supportEmail: 'support@kilomile.example',
  logLevel: 'error',
  // Demo accounts, tests and benchmarks replay months of requests in seconds.
  accountRequestsPerSec: 1_000_000,
};

/** Returns `buildServer`'s argument: the real `pool`, and a fake for all that is not overridden. */
export function createFakeDependencies({ pool, clock = createFakeClock(), config, ...overrides }) {
  return {
    pool,
    clock,
    config: { ...DEV_CONFIG, ...config },
    mailer: createFakeMailer(),
    modelClient: createFakeModelClient(),
    storeVerifier: createFakeStoreVerifier({ clock }),
    ...overrides,
  };
}
