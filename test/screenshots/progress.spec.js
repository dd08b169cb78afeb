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

test.use({ now: '2027-01-08T09:00:00.000Z' });

test('progress with history', async ({ phone }) => {
  await openProgress(phone, 'premium');
  await captureScreen(phone, 'progress-1-strength');
  await scrollToCard(phone, 'Threshold pace');
  await captureScreen(phone, 'progress-2-pace-and-weight');
  await scrollToCard(phone, 'Plan completion');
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
