import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFit, buildStravaCsv, buildStrongCsv } from '@kilomile/test/factories/historyFiles.js';
import { countRecords, importFile } from '@kilomile/test/server/importRequests.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

// One server, so that its worker threads start once.
const api = await createTestApi();

const CUSTOM_ROW = { 'Exercise Name': 'Tyre flip' };
const LATER_ROW = { Date: '2026-12-08 18:00:00' };
const STRAVA_WORKOUT = {
  'Activity Date': 'Dec 1, 2026, 6:01:00 PM',
  'Activity Type': 'Weight Training',
};

async function undoImport(athlete, { id }) {
  await athlete.sendRequest('DELETE', `/import/${id}`);
  await athlete.syncOperations();
}

test("restores Strava's copy when the workout's import is undone", async () => {
  const athlete = await api.createAthlete();
  await importFile(api, athlete, buildStravaCsv([STRAVA_WORKOUT]));

  await undoImport(athlete, await importFile(api, athlete, buildStrongCsv()));

  assert.deepEqual(countRecords(athlete), { import: 1, activityLog: 1 });
});

test("does not restore Strava's copy once its own import is undone", async () => {
  const athlete = await api.createAthlete();
  const stravaImport = await importFile(api, athlete, buildStravaCsv([STRAVA_WORKOUT]));
  const strongImport = await importFile(api, athlete, buildStrongCsv());
  await undoImport(athlete, stravaImport);

  await undoImport(athlete, strongImport);

  assert.deepEqual(countRecords(athlete), {});
});

test('keeps a run that was deleted and imported again when its first import is undone', async () => {
  const athlete = await api.createAthlete();
  const firstImport = await importFile(api, athlete, buildFit());
  const [sessionId] = Object.keys(athlete.records.runLog);
  await athlete.applyOperation('deleteSessionLog', { sessionId, setLogIds: [] });
  await importFile(api, athlete, buildFit());

  await undoImport(athlete, firstImport);

  assert.deepEqual(countRecords(athlete), { import: 1, runLog: 1 });
});

test('undoes everything that an import created', async () => {
  const athlete = await api.createAthlete();
  const ride = { 'Exercise Name': 'Cycling', Reps: 0, Seconds: 900 };

  await undoImport(athlete, await importFile(api, athlete, buildStrongCsv([CUSTOM_ROW, ride])));

  assert.deepEqual(countRecords(athlete), {});
});

test('keeps the workout of another import, and its custom exercise', async () => {
  const athlete = await api.createAthlete();
  const firstImport = await importFile(api, athlete, buildStrongCsv([CUSTOM_ROW]));
  await importFile(api, athlete, buildStrongCsv([CUSTOM_ROW, { ...CUSTOM_ROW, ...LATER_ROW }]));

  await undoImport(athlete, firstImport);

  assert.deepEqual(countRecords(athlete), { import: 1, session: 1, setLog: 1, customExercise: 1 });
});

test("does not undo another account's import", async () => {
  const athlete = await api.createAthlete();
  const importRecord = await importFile(api, athlete, buildFit());

  await undoImport(await api.createAthlete(), importRecord);
  await athlete.syncOperations();

  assert.deepEqual(countRecords(athlete), { import: 1, runLog: 1 });
});
