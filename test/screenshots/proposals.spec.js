import { test } from '../e2e/support/fixtures.js';
import { captureScreen } from './captureScreen.js';
import { askQuestion, openChat } from './chatSteps.js';

test.use({ now: '2027-01-07T09:00:00.000Z' });

test('changes to sessions', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await openChat(phone);

  await askQuestion(phone, 'Move my long run to tomorrow');
  await captureScreen(phone, 'proposal-01-move');
  await askQuestion(phone, 'I only have 30 minutes');
  await captureScreen(phone, 'proposal-02-minutes');
  await askQuestion(phone, 'Skip my long run');
  await askQuestion(phone, 'I swam for 40 minutes yesterday, effort 6');
  await captureScreen(phone, 'proposal-03-skip-and-activity');
});

test('a week away', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await openChat(phone);

  await askQuestion(phone, 'I’m away next week with dumbbells');
  await phone.pressControl('Apply');
  await phone.getControl('Undo').waitFor();
  await captureScreen(phone, 'proposal-04-week');
});

test('a swap of the remaining sets', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.openTab('Workout');
  await phone.pressControl('Start');
  await phone.pressControl('Set 1 done', 'checkbox');
  await openChat(phone);

  await askQuestion(phone, 'The barbell is taken');
  await captureScreen(phone, 'proposal-05-remaining-sets');
});

test('eaten food and the rest of the day', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.openTab('Nutrition');
  await openChat(phone);

  await askQuestion(phone, 'I had a latte and two eggs');
  await captureScreen(phone, 'proposal-06-eaten');
  await phone.pressControl('Apply');
  await askQuestion(phone, 'Fit the rest of today');
  await phone.pressControl(/^Lunch.*→/);
  await captureScreen(phone, 'proposal-07-fit');
});

test('replies without a proposal', async ({ phone }) => {
  const athlete = await phone.openDemoAccount('checkInDue');
  await athlete.callRoute('/assistant/coach', {
    requestId: 'earlier',
    text: 'Why is my bench press stuck?',
  });
  await phone.restartApp();
  await phone.pressControl('Open coach');
  await captureScreen(phone, 'proposal-08-renewed-consent');

  await phone.pressControl('Agree and continue');
  await captureScreen(phone, 'proposal-09-stalled-lift');
  await askQuestion(phone, 'Hello');
  await captureScreen(phone, 'proposal-10-advice');
});
