import { createApiAthlete } from '@kilomile/dev/server/apiAthlete.js';
import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { createFakeDependencies } from '@kilomile/dev/server/fakeDependencies.js';
import { buildServer } from '@kilomile/server/src/buildServer.js';
import { NOW, buildProfile } from '../factories/athletes.js';

/** Builds the production server on fresh fakes. `overrides` replace its dependencies. */
export function buildTestApi({ databaseUrl, pool }, { now = NOW, ...overrides } = {}) {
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
