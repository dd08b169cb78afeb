import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildProfile } from '@kilomile/test/factories/athletes.js';
import { applyOperation } from '@kilomile/test/factories/plans.js';
import { createRecordSet } from '../records/records.js';

const MONDAY = '2027-01-04';
const WEDNESDAY = '2027-01-06';
const FRIDAY = '2027-01-08';

// 80 kg, which gives a target of 2,759 kcal. 78 kg gives 2,728 kcal.
const INTAKE_RECORDS = applyOperation(createRecordSet(), 'createProfile', {
  date: MONDAY,
  changes: buildProfile(),
});

function saveWeighIn(records, payload) {
  return applyOperation(records, 'saveWeighIn', { today: FRIDAY, ...payload });
}

function deleteWeighIn(records, date) {
  return applyOperation(records, 'deleteWeighIn', { date, today: FRIDAY });
}

const getWeightKg = (records) => records.profile.profile.weightKg;
const listTargets = (records) => Object.values(records.targets).map(({ id, kcal }) => [id, kcal]);

test('makes the latest weigh-in the weight of the profile', () => {
  assert.equal(getWeightKg(saveWeighIn(INTAKE_RECORDS, { date: FRIDAY, weightKg: 78 })), 78);
});

for (const [op, payload] of [
  ['saveWeighIn', { date: WEDNESDAY, weightKg: 79 }],
  ['updateProfile', { date: WEDNESDAY, changes: { weightKg: 79 } }],
]) {
  test(`keeps the current weight when ${op} brings an older one`, () => {
    const records = saveWeighIn(INTAKE_RECORDS, { date: FRIDAY, weightKg: 78 });

    assert.equal(getWeightKg(applyOperation(records, op, payload)), 78);
  });
}

test('changes targets from today, not from the date of a backdated weigh-in', () => {
  const records = saveWeighIn(INTAKE_RECORDS, { date: WEDNESDAY, weightKg: 78 });

  assert.deepEqual(listTargets(records), [
    [MONDAY, 2759],
    [FRIDAY, 2728],
  ]);
});

test('returns to the previous weight when the latest weigh-in is deleted', () => {
  const records = saveWeighIn(INTAKE_RECORDS, { date: FRIDAY, weightKg: 78 });

  assert.equal(getWeightKg(deleteWeighIn(records, FRIDAY)), 80);
});

test('keeps the targets of past days when their weigh-in is deleted', () => {
  const records = saveWeighIn(INTAKE_RECORDS, { date: WEDNESDAY, weightKg: 78, today: WEDNESDAY });

  assert.deepEqual(listTargets(deleteWeighIn(records, WEDNESDAY)), [
    [MONDAY, 2759],
    [WEDNESDAY, 2728],
    [FRIDAY, 2759],
  ]);
});

test('keeps the weight when the only weigh-in is deleted', () => {
  assert.equal(getWeightKg(deleteWeighIn(INTAKE_RECORDS, MONDAY)), 80);
});

test('moves a weigh-in to another date', () => {
  const records = saveWeighIn(INTAKE_RECORDS, {
    date: WEDNESDAY,
    previousDate: MONDAY,
    weightKg: 80,
  });

  assert.deepEqual(Object.keys(records.weighIn), [WEDNESDAY]);
});

test('corrects a weigh-in whose date stays the same', () => {
  const records = saveWeighIn(INTAKE_RECORDS, { date: MONDAY, previousDate: MONDAY, weightKg: 81 });

  assert.deepEqual(records.weighIn[MONDAY], { id: MONDAY, date: MONDAY, weightKg: 81 });
});
