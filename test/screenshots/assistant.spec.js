import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { test } from '../e2e/support/fixtures.js';
import { captureScreen } from './captureScreen.js';
import { askQuestion, openChat, waitForReply } from './chatSteps.js';

const TODAY = '2027-01-07';

test.use({ now: `${TODAY}T09:00:00.000Z` });

/** Delays the requests to `url` until the returned function is called. */
async function holdRequests({ page }, url) {
  let releaseRequests;
  const release = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(url, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

test('a first food swap', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.openTab('Nutrition');
  await captureScreen(phone, 'assistant-01-button');
  await phone.pressControl('Open nutrition assistant');
  await captureScreen(phone, 'assistant-02-consent');
  await phone.pressControl('Agree and continue');
  await captureScreen(phone, 'assistant-03-empty');

  const releaseRequests = await holdRequests(phone, '**/assistant/nutrition');
  await phone.typeText('Message', 'swap chicken at lunch for tofu');
  await phone.pressControl('Send');
  await captureScreen(phone, 'assistant-04-typing');
  await waitForReply(phone, releaseRequests);
  await captureScreen(phone, 'assistant-05-proposal');
  await phone.pressControl('Apply');
  await askQuestion(phone, 'add a banana');
  await captureScreen(phone, 'assistant-06-applied');
});

test('an outdated proposal and failed messages', async ({ phone, api }) => {
  const athlete = await phone.openDemoAccount('streak');
  await phone.openTab('Nutrition');
  await openChat(phone);

  await askQuestion(phone, 'another dinner');
  await captureScreen(phone, 'assistant-06-dish');
  await athlete.callRoute('/menu/dish', { date: TODAY, slot: 'dinner' });
  api.modelClient.behavior = 'unavailable';
  await askQuestion(
    phone,
    'What should I eat before tomorrow’s long run if I have to leave at six in the morning?',
  );
  await captureScreen(phone, 'assistant-07-outdated-and-failed');
  await phone.pressControl('Delete message');
  await waitForReply(phone, () => phone.pressControl('What’s left today?'));
  await phone.typeText('Message', 'A very long message. '.repeat(60));
  await phone.pressControl('Send');
  await captureScreen(phone, 'assistant-08-too-long');
});

test('coach replies', async ({ phone }) => {
  await phone.openDemoAccount('streak', { weightUnit: 'lb', distanceUnit: 'mi' });
  await openChat(phone);
  await captureScreen(phone, 'coach-00-empty');
  await phone.updateSettings({ isOffline: true });
  await captureScreen(phone, 'coach-01-offline');
  await phone.updateSettings({ isOffline: false });

  await askQuestion(phone, 'How do I do a Romanian deadlift?');
  await captureScreen(phone, 'coach-02-technique');
  await askQuestion(phone, 'I only have dumbbells today');
  await captureScreen(phone, 'coach-03-swaps');
  await phone.pressControl('Dismiss');
  await askQuestion(phone, 'I get a sharp pain in my knee');
  await captureScreen(phone, 'coach-04-pain');
});

test('a voice message', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await openChat(phone);

  await askQuestion(phone, 'Why did my week change?');
  await phone.pressControl('Record a message');
  await phone.getText('0:02').waitFor();
  await captureScreen(phone, 'coach-05-recording');
  const releaseRequests = await holdRequests(phone, '**/assistant/transcribe');
  await phone.pressControl('Send recording');
  await captureScreen(phone, 'coach-06-transcribing');
  await waitForReply(phone, releaseRequests);
  await phone.updateSettings({ permissionOutcome: 'denied' });
  await phone.pressControl('Record a message');
  await captureScreen(phone, 'coach-07-microphone-denied');
});

test('the chat after premium lapses', async ({ phone, api }) => {
  const athlete = await phone.openDemoAccount('streak');
  await athlete.callRoute('/assistant/coach', { requestId: 'earlier', text: 'How am I doing?' });

  await setPremium(api, { userId: athlete.credentials.userId, isPremium: false });
  await phone.restartApp();
  await phone.pressControl('Open coach');
  await phone.getText('Renew it to ask something new.').waitFor();
  await captureScreen(phone, 'coach-08-lapsed');
  await phone.pressControl('Close');
  await phone.openTab('Nutrition');
  await phone.pressControl('Open nutrition assistant');
  await captureScreen(phone, 'assistant-09-lapsed-empty');
});

test('coach button during a rest', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.openTab('Workout');
  await phone.pressControl('Start');
  await phone.pressControl('Set 1 done', 'checkbox');
  await phone.getControl('Skip rest').waitFor();
  await captureScreen(phone, 'coach-09-button-during-rest');
});

test('plate photo', async ({ phone, api }) => {
  await phone.openDemoAccount('streak');
  await phone.openTab('Nutrition');
  await phone.pressControl('Photograph breakfast');
  await captureScreen(phone, 'photo-00-consent');
  await phone.pressControl('Agree and continue');
  await captureScreen(phone, 'photo-01-start');

  await phone.updateSettings({ permissionOutcome: 'denied' });
  await phone.pressControl('Take a photo');
  await captureScreen(phone, 'photo-02-camera-denied');

  await phone.updateSettings({ permissionOutcome: 'granted' });
  api.modelClient.behavior = 'empty';
  const releaseRequests = await holdRequests(phone, '**/photo/analyze');
  await phone.pressControl('Camera');
  await captureScreen(phone, 'photo-04-analyzing');
  releaseRequests();
  await phone.getText('No food found, add manually').waitFor();
  await captureScreen(phone, 'photo-05-empty');

  api.modelClient.behavior = 'normal';
  await phone.pressControl('Camera');
  await phone.getText('Herb sauce').waitFor();
  await captureScreen(phone, 'photo-06-review');
  await phone.getText('Salmon, cooked').click();
  await captureScreen(phone, 'photo-07-amount');
  await phone.pressControl('It’s a different food');
  await phone.typeText('Search foods', 'tuna');
  await captureScreen(phone, 'photo-08-food');
});
