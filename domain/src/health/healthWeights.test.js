import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyHealthChanges,
  buildHealthOperations,
  buildHealthWeight,
} from '@kilomile/test/factories/healthRecords.js';
import { applyOperation, buildPlanRecords } from '@kilomile/test/factories/plans.js';
import { PROFILE_ID } from '../profile/profileOptions.js';

// The intake logged 80 kg on 4 January.
const PLAN = buildPlanRecords({ weightKg: 80 });
const DATE = '2027-01-06';
const OPTIONS = { now: `${DATE}T22:00:00.000Z` };
const WEIGHT = buildHealthWeight({ startedAt: `${DATE}T06:30:00Z` });

const readWeights = (records, ...weights) => applyHealthChanges(records, { weights }, OPTIONS);
const deleteAtSource = (records) => applyHealthChanges(records, { deletedIds: ['scale'] }, OPTIONS);
const typeWeight = (records, weightKg) =>
  applyOperation(records, 'saveWeighIn', { date: DATE, weightKg });
const WITH_WEIGHT = readWeights(PLAN, WEIGHT);

test('makes the latest weight the profile’s', () => {
  assert.equal(WITH_WEIGHT.profile[PROFILE_ID].weightKg, 78.4);
});

test('keeps the first weight of a day', () => {
  const evening = { ...WEIGHT, id: 'evening', startedAt: `${DATE}T21:00:00Z`, weightKg: 79.9 };

  assert.equal(readWeights(WITH_WEIGHT, evening).weighIn[DATE].weightKg, 78.4);
});

test('queues nothing for a weight that is read again', () => {
  assert.deepEqual(buildHealthOperations(WITH_WEIGHT, { weights: [WEIGHT] }, OPTIONS), []);
});

test('follows a corrected weight', () => {
  assert.equal(readWeights(WITH_WEIGHT, { ...WEIGHT, weightKg: 79 }).weighIn[DATE].weightKg, 79);
});

test('follows a weight to another day', () => {
  const { weighIn } = readWeights(WITH_WEIGHT, { ...WEIGHT, startedAt: '2027-01-05T06:30:00Z' });

  assert.deepEqual(Object.keys(weighIn), ['2027-01-04', '2027-01-05']);
});

test('returns to the earlier weight after a deletion at the source', () => {
  const records = deleteAtSource(WITH_WEIGHT);

  assert.deepEqual([records.weighIn[DATE], records.profile[PROFILE_ID].weightKg], [undefined, 80]);
});

test('does not replace a typed weigh-in', () => {
  assert.equal(readWeights(typeWeight(PLAN, 79), WEIGHT).weighIn[DATE].weightKg, 79);
});

test('does not delete a typed weigh-in of the same weight', () => {
  const records = deleteAtSource(readWeights(typeWeight(PLAN, 78.4), WEIGHT));

  assert.equal(records.weighIn[DATE].weightKg, 78.4);
});

test('does not delete a weigh-in that the athlete corrected', () => {
  assert.equal(deleteAtSource(typeWeight(WITH_WEIGHT, 79)).weighIn[DATE].weightKg, 79);
});

test('does not restore a weigh-in that the athlete deleted', () => {
  const records = applyOperation(WITH_WEIGHT, 'deleteWeighIn', { date: DATE });

  assert.equal(readWeights(records, { ...WEIGHT, weightKg: 79 }).weighIn[DATE], undefined);
});
