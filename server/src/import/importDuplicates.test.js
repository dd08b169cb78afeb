import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { buildFit, buildStravaCsv, buildStrongCsv } from '@kilomile/test/factories/historyFiles.js';
import {
  countRecords,
  importFile,
  previewFile,
  uploadFile,
} from '@kilomile/test/server/importRequests.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

// One server, so that its worker threads start once.
const api = await createTestApi();

const LATER_ROW = { Date: '2026-12-08 18:00:00' };
const STRAVA_WORKOUT = {
  'Activity Date': 'Dec 1, 2026, 6:01:00 PM',
  'Activity Type': 'Weight Training',
};

test('adds only the new workout of a later export', async () => {
  const athlete = await api.createAthlete();
  await importFile(api, athlete, buildStrongCsv());

  const { workoutCount, duplicateCount } = await previewFile(
    api,
    athlete,
    buildStrongCsv([{}, LATER_ROW]),
  );

  assert.deepEqual({ workoutCount, duplicateCount }, { workoutCount: 1, duplicateCount: 1 });
});

test('doubles nothing after the time zone has changed', async () => {
  const athlete = await api.createAthlete();
  await importFile(api, athlete, buildStrongCsv());
  await athlete.sendRequest('PUT', '/profile', { timeZone: 'Pacific/Auckland' });

  assert.equal(await importFile(api, athlete, buildStrongCsv()), null);
});

test('stores a file once when two phones import it at the same time', async () => {
  const athlete = await api.createAthlete();
  const upload = { file: buildStrongCsv() };

  await Promise.all([uploadFile(api, athlete, upload), uploadFile(api, athlete, upload)]);
  await athlete.syncOperations();

  assert.deepEqual(countRecords(athlete), { import: 1, session: 1, setLog: 1 });
});

test('answers a repeated id with the first result', async () => {
  const athlete = await api.createAthlete();
  await importFile(api, athlete, buildStrongCsv(), { id: 'first' });

  const { counts } = await importFile(api, athlete, buildStrongCsv(), { id: 'first' });

  assert.equal(counts.workoutCount, 1);
});

test('stores one run from two watches once', async () => {
  const athlete = await api.createAthlete();
  await importFile(api, athlete, buildFit());

  await importFile(api, athlete, buildFit({ startedAt: '2026-12-01T07:00:04Z', distanceM: 5080 }));

  assert.deepEqual(countRecords(athlete), { import: 1, runLog: 1 });
});

test('counts a run that Strava holds twice as a duplicate', async () => {
  const file = buildStravaCsv([{}, { 'Activity Date': 'Dec 1, 2026, 7:00:04 AM' }]);

  const { runCount, duplicateCount } = await previewFile(api, await api.createAthlete(), file);

  assert.deepEqual({ runCount, duplicateCount }, { runCount: 1, duplicateCount: 1 });
});

test('leaves out a run that was typed here', async () => {
  const athlete = await api.createAthlete();
  const result = { distanceKm: 5.1, durationSec: 1800, effort: 4, focus: 'easy' };
  await athlete.applyOperation('saveRunLog', {
    id: 'typed',
    date: '2026-12-01',
    loggedAt: NOW,
    ...result,
  });

  assert.equal(await importFile(api, athlete, buildFit()), null);
});

test("replaces Strava's copy of a workout with the workout", async () => {
  const athlete = await api.createAthlete();
  await importFile(api, athlete, buildStravaCsv([STRAVA_WORKOUT]));

  await importFile(api, athlete, buildStrongCsv());

  assert.deepEqual(countRecords(athlete), { import: 2, session: 1, setLog: 1 });
});

test("replaces a watch's copy of a workout with the workout", async () => {
  const athlete = await api.createAthlete();
  await athlete.applyOperation('saveActivityLog', {
    id: 'watch',
    date: '2026-12-01',
    type: 'other',
    durationMin: 45,
    effort: null,
    source: 'health',
    startedAt: '2026-12-01T18:01:00.000Z',
    loggedAt: NOW,
  });

  await importFile(api, athlete, buildStrongCsv());

  assert.deepEqual(countRecords(athlete), { import: 1, session: 1, setLog: 1 });
});
