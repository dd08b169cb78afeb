import { test } from '../e2e/support/fixtures.js';
import { dismissStreakGaps } from '../e2e/support/streakGaps.js';
import { captureScreen } from './captureScreen.js';

test('choosing a race as a free athlete', async ({ phone }) => {
  await phone.openDemoAccount('free', { distanceUnit: 'mi' });
  await phone.pressControl(/^Train for a race/);
  await captureScreen(phone, 'race-form');

  await phone.pressControl('Save race goal');
  await captureScreen(phone, 'race-form-invalid');

  await phone.pressControl('Marathon', 'radio');
  await phone.pressControl('Next month');
  await phone.pressControl('Sunday 28 February', 'radio');
  await captureScreen(phone, 'race-form-problems');

  await phone.pressControl('10K', 'radio');
  await captureScreen(phone, 'race-form-ready');

  await phone.pressControl('Save race goal');
  await captureScreen(phone, 'race-free');
});

test('a race ahead', async ({ phone }) => {
  await phone.openDemoAccount('streak', {
    raceGoal: { distance: 'halfMarathon', date: '2027-05-16' },
  });
  await phone.pressControl(/^Half marathon/);
  await captureScreen(phone, 'race-goal');

  await phone.pressControl('Remove race goal');
  await captureScreen(phone, 'race-remove');
});

test('after the race', async ({ phone }) => {
  await phone.openDemoAccount('streak', { raceGoal: { distance: 'marathon', date: '2027-01-03' } });
  await phone.pressControl(/^Marathon/);
  await captureScreen(phone, 'race-finished');
});

test('a race that was not logged', async ({ phone }) => {
  const raceGoal = { distance: 'tenK', date: '2027-01-04' };
  await dismissStreakGaps(await phone.openDemoAccount('streak', { raceGoal }));
  await phone.restartApp();
  await phone.getControl('Start race').waitFor();
  await phone.advanceDays(1);
  await phone.pressControl(/^10K/);
  await captureScreen(phone, 'race-not-logged');

  await phone.pressControl('I didn’t run it');
  await phone.getText(/^You skipped this race/).waitFor();
  await captureScreen(phone, 'race-skipped');
});
