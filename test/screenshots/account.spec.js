import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { createStoreUnavailableError } from '@kilomile/server/src/billing/purchaseErrors.js';
import { test } from '../e2e/support/fixtures.js';
import { openProfileRow } from '../e2e/support/profileRows.js';
import { captureScreen } from './captureScreen.js';

test('paywall', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await openProfileRow(phone, 'Subscription');
  await captureScreen(phone, 'subscription-free');

  await phone.updateSettings({ isOffline: true });
  await phone.pressControl('See Premium');
  await captureScreen(phone, 'paywall-offline');

  await phone.updateSettings({ isOffline: false });
  await phone.getText('$9.99').waitFor();
  await captureScreen(phone, 'paywall');

  await phone.pressControl('Restore purchase');
  await captureScreen(phone, 'paywall-nothing-to-restore');

  for (const purchaseOutcome of ['cancel', 'pending', 'refuse']) {
    await phone.updateSettings({ purchaseOutcome });
    await phone.pressControl('Subscribe');
    await captureScreen(phone, `paywall-${purchaseOutcome}`);
  }
});

test('subscription', async ({ phone, api }) => {
  const athlete = await phone.openDemoAccount('free');
  await openProfileRow(phone, 'Subscription');
  await phone.pressControl('See Premium');
  await phone.pressControl('Subscribe');
  await phone.pressControl('Start training');
  await openProfileRow(phone, 'Subscription');
  await phone.getControl('Manage subscription').waitFor();
  await captureScreen(phone, 'subscription-active');

  await setPremium(api, { userId: athlete.credentials.userId, isPremium: false });
  await phone.restartApp();
  await openProfileRow(phone, 'Subscription');
  await phone.getControl('Renew Premium').waitFor();
  await captureScreen(phone, 'subscription-lapsed');

  await phone.pressControl('Renew Premium');
  await captureScreen(phone, 'paywall-lapsed');
});

test('support', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await openProfileRow(phone, 'Support');
  await captureScreen(phone, 'support');

  await phone.typeText('Message', 'Can I move my long run to Friday every week? '.repeat(4));
  await phone.pressControl('Back');
  await captureScreen(phone, 'support-discard');

  await phone.pressControl('Keep writing');
  await phone.updateSettings({ isOffline: true });
  await phone.pressControl('Send message');
  await captureScreen(phone, 'support-failed');

  await phone.updateSettings({ isOffline: false });
  await phone.pressControl('Retry');
  await captureScreen(phone, 'support-sent');
});

test('support while signed out', async ({ phone }) => {
  await phone.page.route('**/auth/request-code', (route) => route.abort());
  await phone.openApp();
  await phone.typeText('Email', 'alex@example.com');
  await phone.pressControl('Send me a code');
  await phone.pressControl('Contact support');
  await phone.pressControl('Send message');
  await captureScreen(phone, 'support-signed-out');
});

test('your data', async ({ phone, api }) => {
  const athlete = await phone.openDemoAccount('free');
  await setPremium(api, { userId: athlete.credentials.userId, isPremium: true });
  await phone.restartApp();
  await openProfileRow(phone, 'Your data');
  await captureScreen(phone, 'your-data');

  await phone.pressControl('Delete account');
  await captureScreen(phone, 'your-data-delete');

  await phone.pressControl('Delete my account');
  await captureScreen(phone, 'your-data-delete-confirm');

  await phone.pressControl('Delete for good');
  await phone.getText('Your account has been deleted').waitFor();
  await captureScreen(phone, 'your-data-deleted');
});

test('subscription in a grace period', async ({ phone, api }) => {
  await phone.openDemoAccount('free');
  await openProfileRow(phone, 'Subscription');
  await phone.pressControl('See Premium');
  await phone.pressControl('Subscribe');
  await phone.pressControl('Start training');
  await openProfileRow(phone, 'Subscription');
  await phone.getControl('Manage subscription').waitFor();
  api.storeVerifier.fetchPurchase = () => Promise.reject(createStoreUnavailableError());
  await phone.advanceDays(31);
  await phone.getText('Renewal pending').waitFor();
  await captureScreen(phone, 'subscription-grace');
});

test('sources', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await openProfileRow(phone, 'Sources');
  await captureScreen(phone, 'sources');
  await phone.getControl('Read the MIT license').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'sources-credits');
  await phone.pressControl('Read the MIT license');
  await captureScreen(phone, 'sources-license');
});
