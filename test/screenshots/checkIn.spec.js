import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { completeWeek } from '../e2e/support/checkIn.js';
import { test } from '../e2e/support/fixtures.js';
import { dismissStreakGaps } from '../e2e/support/streakGaps.js';
import { captureScreen } from './captureScreen.js';
import { scrollToTop } from './scrollSteps.js';

test.use({ now: '2027-01-08T09:00:00.000Z' });

test('a check-in with knee pain', async ({ phone }) => {
  await phone.openDemoAccount('checkInDue');
  await phone.pressControl(/^Weekly check-in/);
  await captureScreen(phone, 'check-in');

  await phone.pressControl('Knee', 'radio');
  await phone.pressControl('Submit check-in');
  await captureScreen(phone, 'check-in-invalid');

  await phone.pressControl('Effort 6', 'radio');
  await phone.pressControl('Joint pain 8', 'radio');
  await phone.typeText('Weight', '78,4');
  await scrollToTop(phone.getText(/^Submitting closes/));
  await captureScreen(phone, 'check-in-pain');

  await phone.updateSettings({ isOffline: true });
  await phone.pressControl('Submit check-in');
  await phone.getControl('Retry').waitFor();
  await captureScreen(phone, 'check-in-offline');

  await phone.updateSettings({ isOffline: false });
  await phone.pressControl('Retry');
  await phone.getText('Because your knee hurts').waitFor();
  await captureScreen(phone, 'week-changes');

  await phone.pressControl(/^More reps/);
  await scrollToTop(phone.getText(/^Heavier loads/));
  await captureScreen(phone, 'week-changes-expanded');
});

test('an early check-in with a lighter week due', async ({ api, phone }) => {
  const athlete = await phone.openDemoAccount('checkInDue', {
    weightUnit: 'lb',
    distanceUnit: 'mi',
  });
  await dismissStreakGaps(athlete);
  await phone.getText('Weekly check-in').waitFor();
  await completeWeek(athlete, '2027-01-04');
  await phone.advanceDays(7);
  await completeWeek(athlete, '2027-01-11');
  await phone.advanceDays(6);
  await phone.pressControl(/^Week changes.*week 5/);
  await captureScreen(phone, 'week-changes-pounds');

  await phone.pressControl('Close');
  await phone.pressControl(/^Weekly check-in/);
  await phone.pressControl(/on Monday$/, 'checkbox');
  await captureScreen(phone, 'check-in-early');

  for (const weekday of ['Tuesday', 'Wednesday', 'Thursday'])
    await phone.pressControl(new RegExp(`on ${weekday}$`), 'checkbox');
  await phone.pressControl('Effort 7', 'radio');
  await captureScreen(phone, 'check-in-lighter-week');

  await phone.pressControl('Submit check-in');
  await captureScreen(phone, 'check-in-confirm');

  await phone.pressControl('Keep training');
  await setPremium(api, { userId: athlete.credentials.userId, isPremium: false });
  await phone.advanceDays(1);
  await scrollToTop(phone.getText('Check-ins are part of Premium'));
  await captureScreen(phone, 'check-in-lapsed');

  await phone.advanceDays(6);
  await captureScreen(phone, 'check-in-closed');
});

test('an old lighter week, opened from the calendar', async ({ phone }) => {
  await phone.openDemoAccount('premium', { goal: 'lose', weightUnit: 'lb', distanceUnit: 'mi' });
  await phone.openTab('Calendar');
  await phone.getControl('Previous week').click({ clickCount: 7, delay: 100 });
  await phone.pressControl(/^Week changes/);
  await phone.getText('Week 5 in review').waitFor();
  await captureScreen(phone, 'week-changes-old');

  await scrollToTop(phone.getText('Because you have earned a lighter week'));
  await captureScreen(phone, 'week-changes-lighter');
});
