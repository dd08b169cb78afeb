import { readFile } from 'node:fs/promises';
import { formatNumber, listDayMeals, sumMealNutrients } from '@kilomile/domain';
import { MEAL_ITEM } from '../factories/activity.js';
import { TODAY } from '../factories/athletes.js';
import { checkOffMeals, completeMenu, downloadShareCard } from './support/celebration.js';
import { expect, test } from './support/e2eTest.js';

async function readPngSize(path) {
  const png = await readFile(path);
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

test('the fourth meal celebrates 4 meals and the day’s kcal', async ({ phone }) => {
  const athlete = await phone.openDemoAccount('streak');
  await athlete.syncOperations();
  const { kcal } = sumMealNutrients(listDayMeals(athlete.records.meal, TODAY));

  await completeMenu(phone);

  await expect(phone.getText('4 meals')).toBeVisible();
  await expect(phone.getControl(`${formatNumber(kcal)} kcal`, 'group')).toBeVisible();
});

test('a skipped day uses 1/2 freezes and the streak stays 5', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.getControl('Streak: 5 days').waitFor();

  await phone.advanceDays(1);

  await expect(phone.getText('Streak frozen')).toBeVisible();
  await expect(phone.getControl('1/2 freezes used', 'group')).toBeVisible();
  await phone.pressControl('Keep it going');
  await expect(phone.getControl('Streak: 5 days')).toBeVisible();
});

test('a notice dismissed on Workout stays away after a restart', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.openTab('Workout');
  await phone.pressControl('Dismiss Rest your way');
  await expect(phone.getText('Rest your way')).toBeHidden();

  await phone.restartApp();
  await phone.openTab('Workout');

  await expect(phone.getControl('Start an empty workout')).toBeVisible();
  await expect(phone.getText('Rest your way')).toBeHidden();
});

test('shares a card as a picture of 1080 × 1920', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.pressControl('Streak: 5 days');
  await phone.pressControl('Share streak');

  const download = await downloadShareCard(phone);

  expect(await readPngSize(await download.path())).toEqual({ width: 1080, height: 1920 });
});

test.describe('in Los Angeles on 8 January, when it is 9 January in Berlin', () => {
  test.use({ now: '2027-01-09T05:00:00.000Z', timezoneId: 'America/Los_Angeles' });

  test('shows and stores a meal on 8 January', async ({ phone }) => {
    const athlete = await phone.openDemoAccount('free', { timeZone: 'America/Los_Angeles' });
    await athlete.applyOperation('saveMealItems', {
      date: '2027-01-08',
      slot: 'breakfast',
      items: [MEAL_ITEM],
    });
    await phone.restartApp();

    await checkOffMeals(phone, ['Breakfast']);

    await expect(phone.getText('Friday 8 January')).toBeVisible();
    await expect(async () => {
      await athlete.syncOperations();
      expect(athlete.records.meal['2027-01-08/breakfast']).toMatchObject({
        date: '2027-01-08',
        checked: true,
      });
    }).toPass();
  });
});
