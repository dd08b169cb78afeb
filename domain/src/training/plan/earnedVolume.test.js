import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeProfile, submitCheckIn } from '@kilomile/test/factories/planEvents.js';
import {
  buildPlanRecords,
  countPlanSets,
  readWeekPlan,
  sumTrainingKm,
} from '@kilomile/test/factories/plans.js';
import { addDays, advancePlan, findCheckInWeek, getWeekEnd, restartLighter } from '../../index.js';

function getActiveWeekId(records) {
  return findCheckInWeek(Object.values(records.week)).id;
}

/** Checks in `weekCount` weeks with `answers`, and advances to the Monday after them. */
function completeWeeks(records, weekCount, answers) {
  let nextRecords = records;
  for (let index = 0; index < weekCount; index += 1) {
    const weekId = getActiveWeekId(nextRecords);
    const today = getWeekEnd(weekId);
    const checkIn = { weekId, today, takesLighterWeek: false, ...answers };
    nextRecords = advancePlan(submitCheckIn(nextRecords, checkIn), addDays(today, 1));
  }
  return nextRecords;
}

function changeSettings(records, changes) {
  return changeProfile(records, getActiveWeekId(records), changes);
}

function readRunKm(records, weekId = getActiveWeekId(records)) {
  return sumTrainingKm(readWeekPlan(records, weekId)).toFixed(1);
}

const USUAL_SETTINGS = { minutesPerDay: 75, availableDays: [0, 1, 2, 3, 4, 5] };
const FIRST_WEEK = buildPlanRecords({ ...USUAL_SETTINGS, weeklyRunKm: 20, longestRunKm: 12 });
// Four increases of 5 % turn 20 km into 24.3 km.
const FIFTH_WEEK = completeWeeks(FIRST_WEEK, 4);
const SHORT_WEEK = changeSettings(FIFTH_WEEK, { minutesPerDay: 30 });

test('fits the earned distance to fewer minutes', () => {
  assert.equal(readRunKm(SHORT_WEEK), '12.7');
});

for (const [description, records] of [
  ['fewer minutes', SHORT_WEEK],
  ['two changes of minutes', changeSettings(SHORT_WEEK, { minutesPerDay: 45 })],
  ['a checked-in week of fewer minutes', completeWeeks(SHORT_WEEK, 1)],
  ['a schedule without runs', changeSettings(FIFTH_WEEK, { availableDays: [2] })],
]) {
  test(`returns to the earned distance after ${description}`, () => {
    assert.equal(readRunKm(changeSettings(records, USUAL_SETTINGS)), '24.3');
  });
}

test('returns to the earned distance in the draft too', () => {
  assert.equal(readRunKm(changeSettings(SHORT_WEEK, USUAL_SETTINGS), '2027-02-08'), '24.3');
});

for (const [description, records] of [
  ['five weeks of fewer minutes', completeWeeks(SHORT_WEEK, 5)],
  ['a short week that was too hard', completeWeeks(SHORT_WEEK, 1, { effort: 9 })],
]) {
  test(`returns only to the intake distance after ${description}`, () => {
    assert.equal(readRunKm(changeSettings(records, USUAL_SETTINGS)), '20.0');
  });
}

test('does not undo a cut for pain when the minutes return', () => {
  const records = completeWeeks(SHORT_WEEK, 1, { jointPain: 6, painArea: 'knee' });

  assert.equal(readRunKm(changeSettings(records, USUAL_SETTINGS)), '10.1');
});

test('does not undo a lighter restart when the minutes return', () => {
  const today = '2027-02-22';
  const records = restartLighter(advancePlan(SHORT_WEEK, today), { today });

  assert.equal(readRunKm(changeSettings(records, USUAL_SETTINGS)), '19.2');
});

test('does not undo a lower weekly distance when the minutes return', () => {
  const records = changeSettings(SHORT_WEEK, { weeklyRunKm: 10 });

  assert.equal(readRunKm(changeSettings(records, USUAL_SETTINGS)), '10.0');
});

test('returns to the earned sets after fewer minutes', () => {
  const shortWeek = changeSettings(completeWeeks(FIFTH_WEEK, 4), { minutesPerDay: 30 });

  const records = changeSettings(shortWeek, USUAL_SETTINGS);

  // Eight increases of 5 % turn 45 sets into 66.
  assert.equal(countPlanSets(readWeekPlan(records, getActiveWeekId(records))), 66);
});

function listReplannedDistances(records) {
  return records.week[getActiveWeekId(records)].adjustments
    .filter(({ kind, reason }) => kind === 'runVolume' && reason === 'profile')
    .map(({ before, after }) => [before.toFixed(1), after.toFixed(1)]);
}

test('lists two changes of minutes in one week as their net change', () => {
  const shorterWeek = changeSettings(FIFTH_WEEK, { minutesPerDay: 20 });

  const records = changeSettings(shorterWeek, { minutesPerDay: 30 });

  assert.deepEqual(listReplannedDistances(records), [['24.3', '12.7']]);
});

test('lists no change of distance once the minutes are back', () => {
  assert.deepEqual(listReplannedDistances(changeSettings(SHORT_WEEK, USUAL_SETTINGS)), []);
});
