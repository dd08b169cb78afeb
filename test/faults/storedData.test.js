import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createStores } from '@kilomile/app/src/stores/createStores.js';
import { listOperationKeys, readChanges, readWeekPlan, serializeKey } from '@kilomile/domain';
import { migrateDatabase } from '@kilomile/server/src/database/migrateDatabase.js';
import { createFakeClock } from '../app/fakes/fakeClock.js';
import { createFakeDatabase } from '../app/fakes/fakeDatabase.js';
import { createFakeLocation } from '../app/fakes/fakeLocation.js';
import { NOW, buildProfile } from '../factories/athletes.js';
import { findSlot, sumTrainingKm } from '../factories/plans.js';
import { buildTestApi } from '../server/buildTestApi.js';
import { createTestDatabase } from '../server/testDatabase.js';
import { createSimulatedPhone } from './simulatedPhone.js';

const RELEASES = [
  { version: '1.0.0', queueLength: 24 },
  { version: '2.0.0', queueLength: 51 },
];

// A phone keeps only recent records in memory unless it is asked for more.
const ALL_DATES = { fromDate: '2026-01-01', toDate: '2027-12-31' };

// Migrations turn the planner's other fields into a week's `trainingState`.
const UNCHANGED_WEEK_FIELDS = [
  'id',
  'startDate',
  'firstDate',
  'index',
  'state',
  'phase',
  'override',
  'adjustments',
];

function readFixture(version, fileName) {
  return readFileSync(new URL(`../fixtures/${version}/${fileName}`, import.meta.url), 'utf8');
}

function removeMovedFields({ type, id, value }) {
  if (type === 'week')
    return {
      type,
      id,
      value: Object.fromEntries(UNCHANGED_WEEK_FIELDS.map((field) => [field, value[field]])),
    };
  if (!value?.runTarget) return { type, id, value };
  const { actualKm, actualSec, ...runTarget } = value.runTarget;
  return { type, id, value: { ...value, runTarget } };
}

function readReleasedRecords(version) {
  const lines = readFixture(version, 'records.jsonl').trim().split('\n');
  return lines.map((line) => removeMovedFields(JSON.parse(line)));
}

/** Returns `value` without the fields that `releasedValue` lacks, at any depth. */
function removeAddedFields(value, releasedValue) {
  if (typeof value !== 'object' || !value || !releasedValue) return value;
  if (Array.isArray(value))
    return value.map((item, index) => removeAddedFields(item, releasedValue[index]));
  return Object.fromEntries(
    Object.keys(releasedValue).map((field) => [
      field,
      removeAddedFields(value[field], releasedValue[field]),
    ]),
  );
}

/** `editSql` changes the fixture before its migration. */
async function openServerFixture(context, version, editSql = '') {
  const database = await createTestDatabase({ isMigrated: false });
  context.after(database.dropTestDatabase);
  await database.pool.query(readFixture(version, 'postgres.sql') + editSql);
  await migrateDatabase(database.databaseUrl);

  const { rows } = await database.pool.query('SELECT email FROM users');
  const api = buildTestApi(database);
  return { api, ...(await api.createAthlete({ email: rows[0].email, profile: null })) };
}

async function openPhoneFixture(version, editSql = '') {
  const database = createFakeDatabase();
  const connection = await database.openDatabase('user.db');
  await connection.execAsync(readFixture(version, 'sqlite.sql') + editSql);

  const { syncStore, recordStore } = createStores({
    database,
    clock: createFakeClock({ now: NOW }),
    location: createFakeLocation(),
  });
  await syncStore.getState().openAccount({ userId: 'user' });
  await syncStore.getState().loadDateRange(ALL_DATES);
  return recordStore.getState();
}

/** Syncs the phone's fixture, after `editSql`, with the server's. Returns the records of both. */
async function syncFixtures(context, version, editSql = '') {
  const athlete = await openServerFixture(context, version);
  const { userId, email } = athlete.credentials;
  const database = createFakeDatabase();
  const connection = await database.openDatabase(`${userId}.db`);
  await connection.execAsync(readFixture(version, 'sqlite.sql') + editSql);

  const phone = await createSimulatedPhone(athlete.api, email, database);
  context.after(() => phone.closeApp({ shouldDelete: true }));
  await phone.loadDateRange(ALL_DATES);
  await athlete.syncOperations();
  return { phoneRecords: phone.getRecords(), serverRecords: athlete.records };
}

for (const { version, queueLength } of RELEASES) {
  test(`serves every record of a ${version} PostgreSQL database`, async (context) => {
    const athlete = await openServerFixture(context, version);

    const expectedRecords = readReleasedRecords(version);
    assert.deepEqual(
      removeAddedFields(readChanges(athlete.records, expectedRecords), expectedRecords),
      expectedRecords,
    );
  });

  test(`opens every record of a ${version} phone database that its queue leaves alone`, async () => {
    const { records, pendingOperations } = await openPhoneFixture(version);

    const queuedKeys = pendingOperations.flatMap(listOperationKeys).map(serializeKey);
    const expectedRecords = readReleasedRecords(version).filter(
      (record) => !queuedKeys.includes(serializeKey(record)),
    );
    assert.deepEqual(
      removeAddedFields(readChanges(records, expectedRecords), expectedRecords),
      expectedRecords,
    );
  });

  test(`leaves a ${version} phone with the server's records after its first sync`, async (context) => {
    const { phoneRecords, serverRecords } = await syncFixtures(context, version);

    assert.deepEqual(phoneRecords, serverRecords);
  });

  test(`applies every operation that a ${version} phone had queued`, async (context) => {
    const athlete = await openServerFixture(context, version);
    const { pendingOperations } = await openPhoneFixture(version);

    const results = await athlete.syncOperations(
      pendingOperations.map(({ refusal, ...operation }) => operation),
    );

    assert.deepEqual(
      results.map((result) => result.status),
      Array(queueLength).fill('applied'),
    );
  });
}

test('keeps the finished profile when a 1.0.0 phone had queued its own intake', async (context) => {
  const payload = JSON.stringify({ date: '2027-01-04', changes: buildProfile({ goal: 'gain' }) });
  const editSql = `DELETE FROM pending_operations WHERE op <> 'updateProfile';
    UPDATE pending_operations SET payload = '${payload}';
    UPDATE records SET value = json_set(value, '$.goal', 'gain') WHERE type = 'profile'`;

  const { phoneRecords, serverRecords } = await syncFixtures(context, '1.0.0', editSql);

  assert.deepEqual(
    [phoneRecords.profile.profile.goal, serverRecords.profile.profile.goal],
    ['maintain', 'maintain'],
  );
});

const DIET_CASES = [
  [['pork', 'peanut'], 'omnivore', ['pork', 'peanut']],
  [['meat', 'pork', 'shellfish'], 'pescatarian', ['shellfish']],
  [['honey', 'meat', 'pork', 'fish', 'shellfish'], 'vegetarian', ['honey', 'fish', 'shellfish']],
  [
    ['meat', 'pork', 'fish', 'shellfish', 'dairy', 'egg', 'honey'],
    'vegan',
    ['fish', 'shellfish', 'dairy', 'egg'],
  ],
];

function pickDiet({ dietExclusions, dietPreset, ownExclusions }) {
  return [dietExclusions, dietPreset, ownExclusions];
}

for (const expectedDiet of DIET_CASES) {
  const [dietExclusions, dietPreset] = expectedDiet;

  test(`keeps a 1.0.0 ${dietPreset}'s allergens as their own on the server`, async (context) => {
    const editSql = `UPDATE profiles SET diet_exclusions = '{${dietExclusions}}'`;

    const { records } = await openServerFixture(context, '1.0.0', editSql);

    assert.deepEqual(pickDiet(records.profile.profile), expectedDiet);
  });

  test(`keeps a 1.0.0 ${dietPreset}'s allergens as their own on the phone`, async () => {
    const patch = JSON.stringify({ dietExclusions });
    const editSql = `UPDATE records SET value = json_patch(value, '${patch}') WHERE type = 'profile';
      DELETE FROM pending_operations`;

    const { records } = await openPhoneFixture('1.0.0', editSql);

    assert.deepEqual(pickDiet(records.profile.profile), expectedDiet);
  });
}

test('keeps the exclusions of an unfinished 1.0.0 intake', async () => {
  const draft = JSON.stringify({ goal: 'lose', dietExclusions: ['meat', 'pork', 'egg'] });
  const editSql = `INSERT INTO local_values VALUES ('intakeDraft', '${draft}')`;

  const { localValues } = await openPhoneFixture('1.0.0', editSql);

  assert.deepEqual(localValues.intakeDraft, {
    goal: 'lose',
    dietPreset: 'pescatarian',
    ownExclusions: ['egg'],
  });
});

test('keeps a 1.0.0 athlete on varied menus on both sides', async (context) => {
  const sides = [await openServerFixture(context, '1.0.0'), await openPhoneFixture('1.0.0')];

  assert.deepEqual(
    sides.map(({ records }) => records.profile.profile.menuStyle),
    ['varied', 'varied'],
  );
});

test('opens 1.0.0 targets as the formula’s on both sides', async (context) => {
  const { id } = readReleasedRecords('1.0.0').find(({ type }) => type === 'targets');

  const sides = [await openServerFixture(context, '1.0.0'), await openPhoneFixture('1.0.0')];

  assert.deepEqual(
    sides.map(({ records }) => records.targets[id].source),
    ['formula', 'formula'],
  );
});

/** Returns the week after the fixture's draft, which has 16.2 km and a bench press of 8 × 50.5 kg. */
async function planNextWeek(context, editSql) {
  const athlete = await openServerFixture(context, '1.0.0', editSql);
  athlete.api.clock.setNow('2027-01-11T09:00:00Z');
  await athlete.syncOperations();
  return readWeekPlan(athlete.records, '2027-01-18');
}

test('continues a 1.0.0 athlete at their distance', async (context) => {
  assert.equal(Math.round(sumTrainingKm(await planNextWeek(context))), 16);
});

test('continues a 1.0.0 athlete at their loads', async (context) => {
  const editSql = `UPDATE weeks SET exercise_progress = '{"bench-press": {"reps": 8, "loadKg": 82.5}}'`;

  const { reps, loadKg } = findSlot(await planNextWeek(context, editSql), 'bench-press');

  assert.deepEqual([reps, loadKg], [8, 82.5]);
});

test('continues the pain swaps of a 1.0.0 athlete', async (context) => {
  const editSql = `UPDATE weeks SET pain_areas = '[{"area": "knee", "clearCheckInCount": 0}]'`;

  assert.equal(findSlot(await planNextWeek(context, editSql), 'back-squat'), undefined);
});
