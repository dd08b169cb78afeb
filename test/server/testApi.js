import { after } from 'node:test';
import { createApiAthlete } from '@kilomile/dev/server/apiAthlete.js';
import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { createFakeDependencies } from '@kilomile/dev/server/fakeDependencies.js';
import { buildServer } from '@kilomile/server/src/buildServer.js';
import { NOW, buildProfile } from '../factories/athletes.js';
import { createTestDatabase } from './testDatabase.js';

// node:test runs each file in its own process, so each file that imports this has its own database.
const { databaseUrl, pool, dropTestDatabase } = await createTestDatabase();
after(dropTestDatabase);

/** Builds the production server on fresh fakes. `overrides` replace its dependencies. */
export async function createTestApi({ now = NOW, ...overrides } = {}) {
  await pool.query('DELETE FROM rate_limits');
  const dependencies = createFakeDependencies({ pool, ...overrides });
  dependencies.clock.setNow(now);
  const api = { ...dependencies, databaseUrl, server: buildServer(dependencies) };

  /** `profile: null` skips the intake. Pass an existing athlete's `email` for a second phone. */
  async function createAthlete({
    email,
    profile = buildProfile(),
    hasPlan = false,
    isPremium = hasPlan,
  } = {}) {
    const athlete = await createApiAthlete(api, { email });
    if (profile) await athlete.sendRequest('PUT', '/profile', profile);
    if (isPremium) await setPremium(api, { userId: athlete.credentials.userId, isPremium });
    if (hasPlan) await athlete.callRoute('/plan/generate');
    await athlete.syncOperations();
    return athlete;
  }

  return {
    ...api,
    createAthlete,
    postJson: (url, payload) => api.server.inject({ method: 'POST', url, payload }),
  };
}
