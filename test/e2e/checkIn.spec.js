import { findExercise, readWeekPlan } from '@kilomile/domain';
import { listSlots, sumTrainingKm } from '../factories/plans.js';
import { completeWeek } from './support/checkIn.js';
import { expect, test } from './support/e2eTest.js';
import { dismissStreakGaps } from './support/streakGaps.js';

const THIS_WEEK_ID = '2027-01-04';
const NEXT_WEEK_ID = '2027-01-11';

test.use({ now: '2027-01-09T18:00:00.000Z' });

async function openCheckIn(phone) {
  const athlete = await phone.openDemoAccount('checkInDue');
  await phone.pressControl('Start check-in');
  return athlete;
}

// The demo account is in week 3, so its fifth week in a row ends two weeks later.
async function openFifthCheckIn(phone) {
  const athlete = await phone.openDemoAccount('checkInDue');
  await dismissStreakGaps(athlete);
  await phone.getText('Tell us how week 3 went').waitFor();
  await completeWeek(athlete, THIS_WEEK_ID);
  await phone.advanceDays(7);
  await phone.getText('What’s new in week 4, and why').waitFor();
  await completeWeek(athlete, NEXT_WEEK_ID);
  await phone.advanceDays(8);
  await phone.getText('What’s new in week 5, and why').waitFor();
  await phone.pressControl('Start check-in');

  await phone.getText('0 of 6 done').waitFor();
  for (const checkbox of await phone.getControl(/ on \w+day$/, 'checkbox').all())
    await checkbox.click();
  return athlete;
}

async function submitCheckIn(phone, athlete) {
  await phone.pressControl('Effort 6', 'radio');
  await phone.pressControl('Submit check-in');
  await phone.getControl('See next week').waitFor();
  await athlete.syncOperations();
}

function countKneeLifts({ records }, weekId) {
  return listSlots(readWeekPlan(records, weekId)).filter(({ exerciseId }) =>
    findExercise(exerciseId).loadedAreas.includes('knee'),
  ).length;
}

function sumRunKm({ records }, weekId) {
  return sumTrainingKm(readWeekPlan(records, weekId));
}

test('a full week at effort 6 adds 5 % to next week', async ({ phone }) => {
  const athlete = await openCheckIn(phone);

  await submitCheckIn(phone, athlete);

  await expect(phone.getControl('6 / 6 sessions done', 'group')).toBeVisible();
  await expect(phone.getControl(/^More lifting volume, .*, \+5 %$/, 'group')).toBeVisible();
  await expect(phone.getControl(/^More running, .*, \+5 %$/, 'group')).toBeVisible();
  expect(readWeekPlan(athlete.records, NEXT_WEEK_ID).sessions).toHaveLength(6);

  await phone.pressControl('See next week');

  await expect(phone.getControl('11 – 17 Jan', 'heading')).toBeVisible();
});

test('knee pain 6 replaces knee lifts and cuts running by 20 %', async ({ phone }) => {
  const athlete = await openCheckIn(phone);

  await phone.pressControl('Knee', 'radio');
  await phone.pressControl('Joint pain 6', 'radio');
  await submitCheckIn(phone, athlete);

  await expect(phone.getControl(/^Less running, .*, −20 %$/, 'group')).toBeVisible();
  await expect(phone.getText('replaces Back squat')).toBeVisible();
  await expect(phone.getText(/see a physical therapist or a doctor/)).toBeVisible();
  expect(countKneeLifts(athlete, NEXT_WEEK_ID)).toBe(0);
  expect(sumRunKm(athlete, NEXT_WEEK_ID) / sumRunKm(athlete, THIS_WEEK_ID)).toBeCloseTo(0.8);
});

test('the fifth check-in makes next week lighter by default', async ({ phone }) => {
  const athlete = await openFifthCheckIn(phone);

  await submitCheckIn(phone, athlete);

  await expect(phone.getText('Because you have earned a lighter week')).toBeVisible();
  await expect(phone.getControl(/^Your usual lifting volume, .*, \+5 %$/, 'group')).toBeVisible();
});

test('the lighter week can be switched off', async ({ phone }) => {
  const athlete = await openFifthCheckIn(phone);

  await phone.pressControl('Make next week lighter', 'switch');
  await submitCheckIn(phone, athlete);

  expect(athlete.records.week['2027-01-25'].trainingState.isLighter).toBe(false);
});
