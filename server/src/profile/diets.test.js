import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

async function createAllergicVegetarian() {
  const api = await createTestApi();
  return api.createAthlete({
    profile: buildProfile({ dietPreset: 'vegetarian', ownExclusions: ['shellfish'] }),
  });
}

async function putProfile(athlete, changes) {
  return (await athlete.sendRequest('PUT', '/profile', changes)).json();
}

test('keeps both a change of own exclusions and a later change of preset', async () => {
  const athlete = await createAllergicVegetarian();
  await putProfile(athlete, { ownExclusions: ['shellfish', 'peanut'] });

  const profile = await putProfile(athlete, { dietPreset: 'pescatarian' });

  assert.deepEqual(profile.dietExclusions, ['meat', 'pork', 'shellfish', 'peanut']);
});

test('stores exactly the dietExclusions that a client sends alone', async () => {
  const athlete = await createAllergicVegetarian();

  const profile = await putProfile(athlete, { dietExclusions: ['soy', 'pork'] });

  assert.deepEqual(profile.dietExclusions, ['soy', 'pork']);
});

test('changes nothing when a client sends back what GET returned', async () => {
  const athlete = await createAllergicVegetarian();
  const profile = (await athlete.sendRequest('GET', '/profile')).json();

  assert.deepEqual(await putProfile(athlete, profile), profile);
});

test('keeps a new allergy when a client repeats it beside an outdated full list', async () => {
  const athlete = await createAllergicVegetarian();
  const changes = { ...athlete.records.profile.profile, ownExclusions: ['shellfish', 'peanut'] };
  await putProfile(athlete, changes);

  const profile = await putProfile(athlete, changes);

  assert.deepEqual(profile.dietExclusions, ['meat', 'pork', 'fish', 'shellfish', 'peanut']);
});

test('applies a change of diet again after a different one', async () => {
  const athlete = await createAllergicVegetarian();
  await putProfile(athlete, { dietExclusions: ['soy'] });
  await putProfile(athlete, { dietExclusions: [] });

  const profile = await putProfile(athlete, { dietExclusions: ['soy'] });

  assert.deepEqual(profile.dietExclusions, ['soy']);
});

test('keeps the run zones when a client sends back the stored 5 km time', async () => {
  const api = await createTestApi();
  const athlete = await api.createAthlete();
  api.clock.setNow('2027-01-20T09:00:00Z');

  await putProfile(athlete, athlete.records.profile.profile);
  await athlete.syncOperations();

  assert.deepEqual(Object.keys(athlete.records.runZones), ['2027-01-04']);
});
