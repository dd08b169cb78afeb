import { DAYS_PER_WEEK, addDays } from '@kilomile/domain';
import { buildStrongCsv } from '../factories/historyFiles.js';
import { importFile } from '../server/importRequests.js';
import { expect, test } from './support/e2eTest.js';

const WEEKLY_WORKOUTS = Array.from({ length: 35 }, (_, index) => ({
  Date: `${addDays('2022-03-07', index * DAYS_PER_WEEK)} 18:00:00`,
  'Workout Name': `Workout ${index + 1}`,
}));

test('keeps its position on a later page while an imported workout is open', async ({
  phone,
  api,
}) => {
  await importFile(api, await phone.openDemoAccount('free'), buildStrongCsv(WEEKLY_WORKOUTS));
  await phone.restartApp();
  await phone.openTab('Profile');
  await phone.pressControl('History');
  const oldestRow = phone.getControl(/^Workout 1,/);
  await phone.getControl(/^Workout 35,/).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(oldestRow).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await oldestRow.click();
  await phone.getText('Monday 7 March 2022').waitFor();
  await phone.pressControl('Back');

  await expect(oldestRow).toBeInViewport();
});
