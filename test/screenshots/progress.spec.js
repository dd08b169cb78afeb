import { test } from '../e2e/support/fixtures.js';
import { captureScreen } from './captureScreen.js';

async function openProgress(phone, accountName, profileChanges) {
  await phone.openDemoAccount(accountName, profileChanges);
  await phone.openTab('Profile');
  await phone.pressControl('Progress');
  await phone.getControl('Body weight', 'heading').waitFor();
}

function scrollToCard(phone, title) {
  return phone
    .getControl(title, 'heading')
    .evaluate((heading) => heading.parentElement.parentElement.scrollIntoView());
}

async function pressAndCapture(phone, controlName, fileName) {
  await phone.pressControl(controlName);
  await captureScreen(phone, fileName);
}

test.use({ now: '2027-01-08T09:00:00.000Z' });

test('progress with history', async ({ phone }) => {
  await openProgress(phone, 'premium');
  await captureScreen(phone, 'progress-1-strength');
  await scrollToCard(phone, 'Weekly sets per muscle');
  await captureScreen(phone, 'progress-2-muscles');
  await scrollToCard(phone, 'Threshold pace');
  await captureScreen(phone, 'progress-2-pace-and-weight');
  await scrollToCard(phone, 'Lifting records');
  await captureScreen(phone, 'progress-3-records');

  await phone.pressControl('See all');
  await captureScreen(phone, 'progress-4-all-records');
  await phone.pressControl('Close');
  await phone.pressControl('All lifts');
  await captureScreen(phone, 'progress-5-lifts');
  await phone.pressControl('Close');

  await phone.pressControl('4 weeks', 'radio');
  const position = { x: 120, y: 60 };
  await phone.getControl('Weekly sets and distance chart', 'slider').click({ position });
  await phone.getControl('Strength chart', 'slider').click({ position });
  await captureScreen(phone, 'progress-6-touched');
});

test('progress without history', async ({ phone }) => {
  await openProgress(phone, 'free', { weightUnit: 'lb', distanceUnit: 'mi' });
  await captureScreen(phone, 'progress-7-empty');

  await phone.pressControl('Weigh in');
  await phone.typeText('Weight', '18');
  await phone.pressControl('Save');
  await captureScreen(phone, 'progress-8-weigh-in');
});

test('weigh-ins', async ({ phone }) => {
  await openProgress(phone, 'premium');
  await pressAndCapture(phone, 'Edit weigh-ins', 'weigh-ins-1-list');
  await pressAndCapture(phone, /^Monday 28 December/, 'weigh-ins-2-edit');
  await phone.pressControl('Delete weigh-in');
  await phone.getText('Weigh-in deleted').waitFor();
  await phone.getText('Mon 28 Dec').first().waitFor({ state: 'hidden' });
  await captureScreen(phone, 'weigh-ins-3-deleted');

  await phone.pressControl('Add a weigh-in');
  await phone.typeText('Weight', '89.5');
  await pressAndCapture(phone, 'Choose from a calendar', 'weigh-ins-4-calendar');
  await phone.pressControl('Monday 4 January', 'radio');
  await captureScreen(phone, 'weigh-ins-5-backdated');
  await phone.pressControl('Save');
  await phone.getControl('Change it').waitFor();
  await captureScreen(phone, 'weigh-ins-6-jump');
});
