import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildStrongCsv } from '@kilomile/test/factories/historyFiles.js';
import {
  countRecords,
  importFile,
  previewFile,
  uploadFile,
} from '@kilomile/test/server/importRequests.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

// One server, so that its worker threads start once.
const api = await createTestApi();

const CUSTOM_ROW = { 'Exercise Name': 'Tyre flip' };
const LATER_ROW = { Date: '2026-12-08 18:00:00' };

async function importWithMatch(athlete, exerciseId) {
  const file = buildStrongCsv([CUSTOM_ROW]);
  const [{ key }] = (await previewFile(api, athlete, file)).exerciseMatches;
  return uploadFile(api, athlete, { file, matches: `${key}:${exerciseId}` });
}

test('stores an unmatched name as a custom exercise with its sets', async () => {
  const athlete = await api.createAthlete();

  await importFile(api, athlete, buildStrongCsv([CUSTOM_ROW]));

  const [{ exerciseId }] = Object.values(athlete.records.setLog);
  assert.equal(athlete.records.customExercise[exerciseId].name, 'Tyre flip');
});

test('files the sets under a changed match', async () => {
  const athlete = await api.createAthlete();

  await importWithMatch(athlete, 'deadlift');
  await athlete.syncOperations();

  assert.equal(Object.values(athlete.records.setLog)[0].exerciseId, 'deadlift');
  assert.deepEqual(countRecords(athlete), { import: 1, session: 1, setLog: 1 });
});

test('proposes a changed match again for a later export', async () => {
  const athlete = await api.createAthlete();
  await importWithMatch(athlete, 'deadlift');

  const preview = await previewFile(
    api,
    athlete,
    buildStrongCsv([{ ...CUSTOM_ROW, ...LATER_ROW }]),
  );

  assert.equal(preview.exerciseMatches[0].exerciseId, 'deadlift');
});

test('refuses a match that counts another unit', async () => {
  const response = await importWithMatch(await api.createAthlete(), 'plank');

  assert.equal(response.json().error.code, 'invalid_match');
});
