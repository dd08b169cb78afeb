import { createApiAthlete } from '@kilomile/dev/server/apiAthlete.js';
import { saveChickenLunch } from '@kilomile/dev/server/demo/chickenLunch.js';
import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { MODEL_CONSENT_NOTICE_ID, getMealId, sumNutrients } from '@kilomile/domain';
import { buildProfile } from '../factories/athletes.js';
import { expect, test } from './support/e2eTest.js';

const TODAY = '2027-01-05';

test.use({ now: `${TODAY}T09:00:00.000Z` });

// A demo account would first simulate days of history, which these tests do not need.
async function createPlannedAthlete(api) {
  const athlete = await createApiAthlete(api);
  await athlete.applyOperation('updateProfile', { date: TODAY, changes: buildProfile() });
  await athlete.applyOperation('dismissNotice', { noticeId: MODEL_CONSENT_NOTICE_ID });
  await setPremium(api, { userId: athlete.credentials.userId, isPremium: true });
  await athlete.callRoute('/plan/generate');
  return athlete;
}

async function fetchLunch(athlete) {
  await athlete.syncOperations();
  return athlete.records.meal[getMealId(TODAY, 'lunch')];
}

async function countSetLogs(athlete) {
  await athlete.syncOperations();
  return Object.keys(athlete.records.setLog).length;
}

test('swapping chicken for tofu keeps lunch within 5% of its kcal', async ({ phone, api }) => {
  const athlete = await createPlannedAthlete(api);
  await saveChickenLunch(athlete, TODAY);
  const previousKcal = sumNutrients((await fetchLunch(athlete)).items).kcal;
  await phone.openSignedIn(athlete.credentials);
  await phone.openTab('Nutrition');
  await phone.pressControl('Open nutrition assistant');

  await phone.typeText('Message', 'swap chicken at lunch for tofu');
  await phone.pressControl('Send');
  await phone.pressControl('Apply');

  await expect.poll(async () => (await fetchLunch(athlete)).items[0].food).toBe('Firm tofu');
  const { kcal } = sumNutrients((await fetchLunch(athlete)).items);
  expect(Math.abs(kcal / previousKcal - 1)).toBeLessThanOrEqual(0.05);
});

test('a set is saved while the coach is offline, and syncs on reconnection', async ({
  phone,
  api,
}) => {
  const athlete = await createPlannedAthlete(api);
  await phone.openSignedIn(athlete.credentials);
  await phone.openTab('Workout');
  await phone.updateSettings({ isOffline: true });

  await phone.pressControl('Set 1 done', 'checkbox');
  await expect(phone.getText(/^1 of \d+ sets$/)).toBeVisible();
  await phone.pressControl('Open coach');
  await expect(phone.getText('You’re offline')).toBeVisible();
  await expect(phone.getControl('Retry')).toBeVisible();
  expect(await countSetLogs(athlete)).toBe(0);
  await phone.updateSettings({ isOffline: false });

  await expect.poll(() => countSetLogs(athlete)).toBe(1);
});
