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
