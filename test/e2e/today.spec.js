import { expect, test } from './support/fixtures.js';
import { dismissStreakGaps } from './support/streakGaps.js';

test('an athlete who is back after a month restarts lighter', async ({ phone }) => {
  const athlete = await phone.openDemoAccount('streak');
  await dismissStreakGaps(athlete);
  await phone.getText('Monday 4 January').waitFor();
  await phone.advanceDays(28);

  await phone.pressControl('Start lighter');
  await phone.getText('Welcome back').waitFor({ state: 'detached' });
  await phone.pressControl(/^Week changes/);

  await expect(phone.getText('Because you are back after a break')).toBeVisible();
  await expect(phone.getText('Less lifting volume')).toBeVisible();
});
