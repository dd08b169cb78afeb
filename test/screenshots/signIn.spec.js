import { test } from '../e2e/support/fixtures.js';
import { captureScreen } from './captureScreen.js';

test('sign-in', async ({ phone, api }) => {
  await phone.openApp();
  await phone.getField('Email').waitFor();
  await captureScreen(phone, 'sign-in');

  await phone.typeText('Email', 'alex@example');
  await phone.pressControl('Send me a code');
  await captureScreen(phone, 'sign-in-invalid');

  await phone.typeText('Email', 'alexandra.montgomery-whitfield@example.com');
  await phone.updateSettings({ isOffline: true });
  await phone.pressControl('Send me a code');
  await captureScreen(phone, 'error-offline');

  await phone.updateSettings({ isOffline: false });
  await phone.pressControl('Retry');
  await phone.typeText('Six-digit code', '4821');
  await captureScreen(phone, 'sign-in-code');

  await phone.typeText('Six-digit code', '000 000');
  await captureScreen(phone, 'sign-in-code-wrong');

  await phone.page.route('**/sync', () => {});
  await phone.typeText('Six-digit code', api.mailer.getLatestCode());
  await phone.getText('Getting your account ready').waitFor();
  await captureScreen(phone, 'download');

  await phone.page.route('**/sync', (route) => route.abort());
  await phone.restartApp();
  await phone.getControl('Sign out').waitFor();
  await captureScreen(phone, 'download-failed');
});

test('sign-in after an expired session', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await phone.getText('Generate plan').waitFor();
  await phone.page.route('**/sync', (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
  );
  await phone.restartApp();
  await phone.getText('Please sign in again').waitFor();
  await captureScreen(phone, 'sign-in-expired');
});
