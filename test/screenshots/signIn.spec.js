import { test } from '../e2e/support/fixtures.js';
import { openProfileRow } from '../e2e/support/profileRows.js';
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

test('sign-in after a deletion on another phone', async ({ phone }) => {
  const otherPhone = await phone.openDemoAccount('free');
  await phone.getText('Generate plan').waitFor();
  await otherPhone.sendRequest('DELETE', '/account');
  await phone.restartApp();
  await phone.getText('Your account has been deleted').waitFor();
  await captureScreen(phone, 'sign-in-deleted');
});

test('signing out other phones', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await openProfileRow(phone, 'Sign out other phones');
  await captureScreen(phone, 'sign-out-others');

  await phone.updateSettings({ isOffline: true });
  await phone.pressControl('Yes, sign them out');
  await captureScreen(phone, 'sign-out-others-offline');

  await phone.updateSettings({ isOffline: false });
  await phone.pressControl('Retry');
  await phone.getText('Signed out 1 other phone').waitFor();
  await captureScreen(phone, 'sign-out-others-done');
});
