import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { test } from '../e2e/support/fixtures.js';
import { missDays } from '../e2e/support/missedDays.js';
import { dismissStreakGaps } from '../e2e/support/streakGaps.js';
import { captureScreen } from './captureScreen.js';
import { scrollToCenter } from './scrollSteps.js';

test.use({ now: '2027-01-06T09:00:00.000Z' });

test('planned week', async ({ phone }) => {
  await phone.openDemoAccount('premium');
  await phone.openTab('Calendar');
  await captureScreen(phone, 'calendar-week');

  await phone.pressControl('Options for Easy run on Wednesday');
  await phone.pressControl('Move to another day');
  await phone.pressControl('Swap days', 'switch');
  await captureScreen(phone, 'calendar-move-minutes');
  await phone.pressControl('Close');
  await phone.pressControl('Options for Lower body on Thursday');
  await captureScreen(phone, 'calendar-options');
  await phone.pressControl('Move to another day');
  await phone.getControl(/^Friday: Swap/).waitFor();
  await captureScreen(phone, 'calendar-move');
  await phone.pressControl(/^Friday: Swap/);
  await scrollToCenter(phone.getControl(/^Lift, /, 'group'));
  await captureScreen(phone, 'calendar-warning');

  await phone.pressControl('Add a lift, run or activity');
  await captureScreen(phone, 'calendar-add');
  await phone.pressControl('Monday', 'radio');
  await phone.pressControl('Lift', 'radio');
  await captureScreen(phone, 'calendar-add-past');
  await phone.pressControl('Close');
  await scrollToCenter(phone.getControl(/^This week is different/));
  await captureScreen(phone, 'calendar-links');

  await missDays(phone, 1);
  await scrollToCenter(phone.getControl(/^Lift, /, 'group'));
  await captureScreen(phone, 'calendar-missed');
  await phone.pressControl('Rearrange my week');
  await captureScreen(phone, 'calendar-rearrange');
  await phone.pressControl('Apply');
  await phone.getText('Week rearranged').waitFor();
  await captureScreen(phone, 'calendar-rearranged');

  await phone.getControl('Previous week').click({ clickCount: 7, delay: 100 });
  await captureScreen(phone, 'calendar-past');
});

test('a different week', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.openTab('Calendar');
  await phone.pressControl('Next week');
  await phone.pressControl(/^Next week is different/);
  await phone.pressControl('Tuesday', 'checkbox');
  await phone.pressControl('45 min', 'radio');
  await captureScreen(phone, 'calendar-override');
  await phone.pressControl('Home', 'radio');
  await phone.updateSettings({ isOffline: true });
  await phone.pressControl('Preview week');
  await captureScreen(phone, 'calendar-override-offline');
  await phone.updateSettings({ isOffline: false });
  await phone.pressControl('Retry');
  await phone.getControl('Apply').waitFor();
  await captureScreen(phone, 'calendar-override-preview');
  await phone.pressControl('Apply');
  await scrollToCenter(phone.getControl(/^Lift, /, 'group'));
  await captureScreen(phone, 'calendar-override-applied');

  await phone.pressControl(/^Next week is different/);
  await phone.pressControl('I’m sick', 'switch');
  await captureScreen(phone, 'calendar-override-ill');
  await phone.pressControl('Preview week');
  await phone.getControl('Apply').waitFor();
  await captureScreen(phone, 'calendar-override-ill-preview');
});

test('without a plan', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await phone.openTab('Calendar');
  await captureScreen(phone, 'calendar-free');
});

test('after an absence, offline and lapsed', async ({ phone, api }) => {
  const athlete = await phone.openDemoAccount('streak');
  await dismissStreakGaps(athlete);
  await phone.restartApp();
  await phone.pressControl('Short on time or tired?');
  await captureScreen(phone, 'calendar-adjust');
  await phone.pressControl('Close');
  await phone.openTab('Calendar');
  await phone.updateSettings({ isOffline: true });
  await phone.advanceDays(28);
  await phone.getText('This week isn’t here yet').waitFor();
  await captureScreen(phone, 'calendar-offline');

  await setPremium(api, { userId: athlete.credentials.userId, isPremium: false });
  await phone.updateSettings({ isOffline: false });
  await scrollToCenter(phone.getControl('Renew Premium'));
  await captureScreen(phone, 'calendar-lapsed');
});
