import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOperation } from '@kilomile/dev/server/apiAthlete.js';
import { buildCustomFood } from '@kilomile/test/factories/meals.js';
import { repeatInSequence } from '@kilomile/test/server/repeatInSequence.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

/** The athlete has the custom food `first`. Such a food takes between 100 and 300 bytes. */
async function createAthleteWithFreeBytes(freeBytes) {
  const api = await createTestApi();
  const athlete = await api.createAthlete();
  await saveFood(athlete, { id: 'first' });
  await api.pool.query('UPDATE users SET stored_bytes = $2 WHERE id = $1', [
    athlete.credentials.userId,
    200_000_000 - freeBytes,
  ]);
  return athlete;
}

/** Resolves to the refusal's code, or to 'applied'. */
async function saveFood(athlete, overrides) {
  const operation = createOperation('saveCustomFood', buildCustomFood(overrides));
  const [{ status, error }] = await athlete.syncOperations([operation]);
  return error?.code ?? status;
}

test('accepts the record that reaches 200 MB, and refuses the next', async () => {
  const athlete = await createAthleteWithFreeBytes(100);

  const results = [
    await saveFood(athlete, { id: 'second' }),
    await saveFood(athlete, { id: 'third' }),
  ];

  assert.deepEqual(results, ['applied', 'quota_exceeded']);
});

test('counts an edited record once', async () => {
  const athlete = await createAthleteWithFreeBytes(100);

  await repeatInSequence(3, (index) => saveFood(athlete, { id: 'first', kcal: 451 + index }));

  assert.equal(await saveFood(athlete, { id: 'second' }), 'applied');
});

test('refuses to make a record larger at the quota', async () => {
  const athlete = await createAthleteWithFreeBytes(0);

  const result = await saveFood(athlete, { id: 'first', name: 'Stroopwafel with caramel' });

  assert.equal(result, 'quota_exceeded');
});

test('has room again after a deletion at the quota', async () => {
  const athlete = await createAthleteWithFreeBytes(0);

  await athlete.applyOperation('deleteCustomFood', { id: 'first' });

  assert.equal(await saveFood(athlete, { id: 'second' }), 'applied');
});
