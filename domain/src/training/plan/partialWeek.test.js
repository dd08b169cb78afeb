import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeProfile } from '@kilomile/test/factories/planEvents.js';
import { buildPlanRecords, readWeekPlan } from '@kilomile/test/factories/plans.js';
import { advancePlan, formatWeekday } from '../../index.js';

const MONDAY = '2027-02-01';
const WEDNESDAY = '2027-02-03';
const FRIDAY = '2027-02-05';

function resumeStrengthPlan(availableDays, today) {
  return advancePlan(buildPlanRecords({ trainingPriority: 'strength', availableDays }), today);
}

function listSchedule(records) {
  return readWeekPlan(records, MONDAY).sessions.map(
    ({ date, focus }) => `${formatWeekday(date)} ${focus}`,
  );
}

test('gives a strength plan that resumes on Wednesday a lift and a run', () => {
  const records = resumeStrengthPlan([0, 1, 3, 5], WEDNESDAY);

  assert.deepEqual(listSchedule(records), ['Thursday lower', 'Saturday long']);
});

test('puts the long run before the leg work when the two days left are consecutive', () => {
  const records = resumeStrengthPlan([0, 1, 3, 4], WEDNESDAY);

  assert.deepEqual(listSchedule(records), ['Thursday long', 'Friday lower']);
});

test('gives the only day left to the most important session', () => {
  assert.deepEqual(listSchedule(resumeStrengthPlan([0, 1, 3, 5], FRIDAY)), ['Saturday lower']);
});

test('keeps the run of a resumed week through a later replan', () => {
  const records = changeProfile(resumeStrengthPlan([0, 1, 3, 5], WEDNESDAY), FRIDAY, {
    equipment: [],
  });

  assert.deepEqual(listSchedule(records), ['Thursday lower', 'Saturday long']);
});

test('gives a first week a run when the usual day of its only run has passed', () => {
  const records = buildPlanRecords({
    today: WEDNESDAY,
    availableDays: [0, 2, 4],
    minutesByDay: { 0: 150 },
  });

  assert.deepEqual(listSchedule(records), ['Wednesday full', 'Friday long']);
});

test('gives a first week a lift when the usual day of its only lift has passed', () => {
  const records = buildPlanRecords({
    today: WEDNESDAY,
    availableDays: [0, 2, 4],
    trainingPriority: 'running',
  });

  assert.deepEqual(listSchedule(records), ['Wednesday full', 'Friday long']);
});
