import { findTargets } from '@kilomile/domain';
import { logWeightLoss } from './support/energy.js';
import { expect, test } from './support/e2eTest.js';

const TODAY = '2027-01-09';

test.use({ now: `${TODAY}T18:00:00.000Z` });

async function openCheckInOffer(phone) {
  const athlete = await phone.openDemoAccount('checkInDue');
  await phone.pressControl('Start check-in');
  await logWeightLoss(athlete, { today: TODAY, dayCount: 20 });
  await phone.restartApp();
  await phone.pressControl('Start check-in');
  await phone.getControl('Eat 2,909 kcal a day', 'switch').waitFor();
  return athlete;
}

async function submitCheckIn(phone) {
  await phone.pressControl('Effort 6', 'radio');
  await phone.pressControl('Submit check-in');
  await phone.getControl('See next week').waitFor();
}

async function readServerTargets(athlete) {
  await athlete.syncOperations();
  const { kcal, source } = findTargets(athlete.records, TODAY);
  return { kcal, source };
}

test('a check-in raises the target of an athlete who loses weight on Maintain', async ({
  phone,
}) => {
  await openCheckInOffer(phone);

  await submitCheckIn(phone);

  await expect(phone.getControl(/^More calories a day, .*2,909 kcal/, 'group')).toBeVisible();
});

test('the athlete can decline the new target', async ({ phone }) => {
  const athlete = await openCheckInOffer(phone);

  await phone.pressControl('Eat 2,909 kcal a day', 'switch');
  await submitCheckIn(phone);

  expect(await readServerTargets(athlete)).toEqual({ kcal: 2759, source: 'formula' });
});
