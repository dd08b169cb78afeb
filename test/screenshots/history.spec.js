import { test } from '../e2e/support/fixtures.js';
import { buildGpx, buildStravaCsv, buildStrongCsv } from '../factories/historyFiles.js';
import { importFile } from '../server/importRequests.js';
import { captureScreen } from './captureScreen.js';
import { scrollToTop } from './scrollSteps.js';

async function openFromProfile(phone, accountName, rowName) {
  await phone.openDemoAccount(accountName);
  await phone.openTab('Profile');
  await phone.pressControl(rowName);
}

async function pressFirstAndCapture(phone, controlName, fileName) {
  await phone.getControl(controlName).first().click();
  await captureScreen(phone, fileName);
}

test.use({ now: '2027-01-08T09:00:00.000Z' });

test('history list', async ({ phone }) => {
  await openFromProfile(phone, 'premium', 'History');
  await captureScreen(phone, 'history-1-all');
  await pressFirstAndCapture(phone, /, \d+ sets, /, 'history-2-workout');
  await pressFirstAndCapture(phone, /×/, 'history-3-exercise-sheet');
  await pressFirstAndCapture(phone, /^Records and full history/, 'history-4-exercise');
  await scrollToTop(phone.getControl('December 2026', 'heading'));
  await captureScreen(phone, 'history-5-exercise-months');
});

test('history filters', async ({ phone }) => {
  await openFromProfile(phone, 'premium', 'History');
  await phone.pressControl('Other', 'radio');
  await captureScreen(phone, 'history-6-empty');
  await phone.pressControl('Runs', 'radio');
  await pressFirstAndCapture(phone, /^Long run/, 'history-7-run');
});

test('a streak day', async ({ phone }) => {
  await openFromProfile(phone, 'premium', 'Streak history');
  await pressFirstAndCapture(phone, /^Tuesday 5 January/, 'history-8-streak-day');
});

const IMPORTED_SETS = [
  ['2026-12-01', 'Pull Up', 0, 8],
  ['2026-12-29', 'Pull Up', 20, 5],
  ['2026-12-01', 'Squat (Barbell)', 80, 8],
  ['2026-12-29', 'Squat (Barbell)', 90, 1],
  ['2026-12-01', 'Tyre flip in the car park behind the gym', 120, 6],
  ['2026-12-29', 'Tyre flip in the car park behind the gym', 120, 9],
].map(([date, name, loadKg, reps]) => ({
  Date: `${date} 18:00:00`,
  'Workout Name': 'Tuesday strongman circuit with the club',
  'Exercise Name': name,
  'Weight (kg)': loadKg,
  Reps: reps,
}));

test('an imported history', async ({ phone, api }) => {
  const athlete = await phone.openDemoAccount('free');
  const ride = { 'Activity Date': 'Dec 30, 2026, 7:00:00 AM', 'Activity Type': 'Ride' };
  await importFile(api, athlete, buildStrongCsv(IMPORTED_SETS));
  await importFile(api, athlete, buildStravaCsv([ride]));
  await importFile(api, athlete, buildGpx());
  await phone.restartApp();
  await phone.openTab('Profile');

  await phone.pressControl('Progress');
  await phone.getText('You’ve improved').waitFor();
  await captureScreen(phone, 'history-imported-1-progress');
  await phone.getControl(/^Calves: /, 'group').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'history-imported-2-muscles');
  await phone.getControl('Running records', 'heading').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'history-imported-2-records');
  await pressFirstAndCapture(phone, /^Pull-up, /, 'history-imported-3-pull-up');
  await phone.pressControl('Back');
  await pressFirstAndCapture(phone, /^Tyre flip/, 'history-imported-4-custom');
  await phone.pressControl('Back');
  await phone.pressControl('Back');
  await pressFirstAndCapture(phone, 'History', 'history-imported-5-list');
  await pressFirstAndCapture(phone, /^Run,/, 'history-imported-6-run');
});
