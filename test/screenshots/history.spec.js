import { test } from '../e2e/support/fixtures.js';
import { captureScreen } from './captureScreen.js';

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
  await phone
    .getControl('December 2026', 'heading')
    .evaluate((heading) => heading.scrollIntoView());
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
