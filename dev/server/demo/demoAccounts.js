import { randomBytes } from 'node:crypto';
import { getDateInTimeZone } from '@kilomile/domain';
import { buildServer } from '@kilomile/server/src/buildServer.js';
import { createApiAthlete } from '../apiAthlete.js';
import { createFakeDependencies } from '../fakeDependencies.js';
import { createDemoProfile } from './demoProfile.js';

export async function createDemoAccount({ pool, now, name, timeZone, profileChanges }) {
  const dependencies = createFakeDependencies({ pool });
  dependencies.clock.setNow(now);
  const today = getDateInTimeZone(now, timeZone);
  const email = `alex.${randomBytes(3).toString('hex')}@example.com`;
  const athlete = await createApiAthlete(
    { ...dependencies, server: buildServer(dependencies) },
    { email },
  );
  if (name !== 'new') {
    await athlete.applyOperation('updateProfile', {
      date: today,
      changes: { ...createDemoProfile({ today, timeZone }), ...profileChanges },
    });
  }
  return athlete.credentials;
}
