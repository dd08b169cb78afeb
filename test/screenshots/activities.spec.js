import { readWeekPlan } from '@kilomile/domain';
import { expect, test } from '../e2e/support/fixtures.js';
import { dismissStreakGaps } from '../e2e/support/streakGaps.js';
import { COACHING_PROFILES } from '../factories/coachingAthletes.js';
import { buildCheckIn } from '../factories/plans.js';
import { captureScreen } from './captureScreen.js';
import { scrollToCenter } from './scrollSteps.js';

test('a weekly match', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.pressControl('Log something');
  await phone.pressControl(/^Another activity/);
  await phone.pressControl('Save');
  await captureScreen(phone, 'activity-invalid');

  await phone.pressControl('Plan it', 'radio');
  await phone.pressControl('Match', 'radio');
  await phone.typeText('Minutes', '90');
  await phone.pressControl('Effort 8', 'radio');
  await phone.pressControl('Every week', 'switch');
  await captureScreen(phone, 'activity-form');

  await phone.pressControl('Save');
  await phone.pressControl(/^Match, 90 min/);
  await captureScreen(phone, 'activity-options');

  await phone.pressControl('Done as planned');
  await phone.openTab('Calendar');
  await captureScreen(phone, 'activity-calendar');
});

test('double days, and a session that is cut short', async ({ phone }) => {
  await phone.openDemoAccount('streak', COACHING_PROFILES.advancedHybrid);
  await phone.getText('Monday 4 January').waitFor();
  await captureScreen(phone, 'double-day-today');

  await phone.pressControl('Short on time or tired?');
  await phone.pressControl('25', 'radio');
  await captureScreen(phone, 'adjust-session');

  await phone.pressControl('Apply');
  await phone.openTab('Calendar');
  await captureScreen(phone, 'double-day-calendar');
});

test('a ride in place of an easy run', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.openTab('Calendar');
  await phone.pressControl(/^Wednesday: Easy run/);
  await phone.pressControl('Short on time or tired?');
  await phone.pressControl('Ride', 'radio');
  await phone.pressControl('Apply');
  await captureScreen(phone, 'ride-planned');

  await phone.pressControl('Log this ride');
  await phone.pressControl('Effort 4', 'radio');
  await phone.pressControl('Save');
  await expect(phone.getControl('Edit this ride')).toBeVisible();
});

test.describe(() => {
  test.use({ now: '2027-01-10T09:00:00.000Z' });

  test('offers after soreness, pain and two weeks without a lift', async ({ phone }) => {
    const athlete = await phone.openDemoAccount('checkInDue');
    await phone.pressControl('Sore', 'radio');
    await scrollToCenter(phone.getText('Feeling sore?').first());
    await captureScreen(phone, 'offer-easier');

    await dismissStreakGaps(athlete);
    for (const [weekId, dayCount, jointPain] of [
      ['2027-01-04', 7, 0],
      ['2027-01-11', 7, 0],
      ['2027-01-18', 1, 9],
    ]) {
      const sessions = readWeekPlan(athlete.records, weekId).sessions.filter(
        ({ focus }) => focus !== 'upper',
      );
      await athlete.callRoute('/checkin', buildCheckIn(sessions, { jointPain, painArea: 'knee' }));
      await phone.advanceDays(dayCount);
    }
    await scrollToCenter(phone.getText('Running is paused').first());
    await captureScreen(phone, 'offer-pause-and-mix');
  });
});
