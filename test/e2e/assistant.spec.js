import { getMealId, sumNutrients } from '@kilomile/domain';
import { TODAY } from '../factories/athletes.js';
import { expect, test } from './support/fixtures.js';

async function fetchLunch(athlete) {
  await athlete.syncOperations();
  return athlete.records.meal[getMealId(TODAY, 'lunch')];
}

async function countTodaySetLogs(athlete) {
  await athlete.syncOperations();
  return Object.values(athlete.records.setLog).filter(({ date }) => date === TODAY).length;
}

test('acceptance check 8: swapping chicken for tofu keeps lunch within 5% of its kcal', async ({
  phone,
}) => {
  const athlete = await phone.openDemoAccount('streak');
  const previousKcal = sumNutrients((await fetchLunch(athlete)).items).kcal;
  await phone.openTab('Nutrition');
  await phone.pressControl('Open nutrition assistant');
  await phone.pressControl('Agree and continue');

  await phone.typeText('Message', 'swap chicken at lunch for tofu');
  await phone.pressControl('Send');
  await phone.pressControl('Apply');
  await phone.pressControl('Close');

  await expect(phone.getText('Nutrition assistant')).toBeHidden();
  await expect(phone.getControl(/^Firm tofu.*Lunch/)).toBeVisible();
  await expect.poll(async () => (await fetchLunch(athlete)).items[0].food).toBe('Firm tofu');
  const { kcal } = sumNutrients((await fetchLunch(athlete)).items);
  await expect(phone.getText(`Lunch · ${kcal} kcal`)).toBeVisible();
  expect(Math.abs(kcal / previousKcal - 1)).toBeLessThanOrEqual(0.05);
});

test('acceptance check 11: offline, a set saves and the coach offers Retry; online, the set syncs', async ({
  phone,
}) => {
  const athlete = await phone.openDemoAccount('streak');
  const firstSet = phone.getControl('Set 1 done', 'checkbox');
  await phone.openTab('Workout');
  await phone.updateSettings({ isOffline: true });

  await phone.pressControl('Start');
  await firstSet.click();
  await expect(firstSet).toBeChecked();
  await phone.pressControl('Open coach');

  await expect(phone.getText('You’re offline')).toBeVisible();
  await expect(phone.getControl('Retry')).toBeVisible();
  expect(await countTodaySetLogs(athlete)).toBe(0);

  await phone.updateSettings({ isOffline: false });

  await expect.poll(() => countTodaySetLogs(athlete)).toBe(1);
  await expect(phone.getText('You’re offline')).toBeHidden();
});
