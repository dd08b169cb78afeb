import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { expect, test } from './support/e2eTest.js';
import { dismissStreakGaps } from './support/streakGaps.js';

test('a Monday to Saturday plan protects the long run and rests', async ({ api, phone }) => {
  const athlete = await phone.openDemoAccount('free', { availableDays: [0, 1, 2, 3, 4, 5] });
  await setPremium(api, { userId: athlete.credentials.userId, isPremium: true });
  await phone.getControl('Generate plan').waitFor();
  await phone.restartApp();
  await phone.getText('Ready when you are').waitFor();

  await phone.pressControl('Generate plan');
  await phone.pressControl('Start training');
  await phone.getControl('Saturday 9 January, Long run, Planned').waitFor();

  await expect(phone.getControl(/^Friday 8 January/)).not.toHaveAccessibleName(
    /Lower body|Full body/,
  );
  await expect(phone.getControl('Sunday 10 January, rest day')).toBeVisible();
});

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
