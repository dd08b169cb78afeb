import { test } from '../e2e/support/fixtures.js';
import { captureScreen } from './captureScreen.js';

const REFUSAL = { code: 'invalid_input', message: 'Weight can be 30 to 300 kg.' };

function refuseOperations(route) {
  const { cursor, operations } = route.request().postDataJSON();
  const operationResults = operations.map(({ id }) => ({
    id,
    status: 'refused',
    error: REFUSAL,
    serverRecords: [],
  }));
  return route.fulfill({
    json: { operationResults, changedRecords: [], cursor, latestCursor: cursor, hasMore: false },
  });
}

test('toast, offline indicator and a refused change', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await phone.openTab('Profile');
  await phone.updateSettings({ isOffline: true });
  await phone.pressControl('Progress');
  await phone.pressControl('Weigh in');
  await phone.typeText('Weight', '78');
  await phone.pressControl('Save');
  await phone.page.getByText(/^Saved\./).waitFor();
  await captureScreen(phone, 'feedback-toast');

  await phone.pressControl('Back');
  await captureScreen(phone, 'feedback-offline');

  await phone.page.route('**/sync', refuseOperations);
  await phone.updateSettings({ isOffline: false });
  await phone.getControl('Discard').waitFor();
  await captureScreen(phone, 'feedback-refusal');

  await phone.pressControl('Close');
  await captureScreen(phone, 'feedback-refusal-indicator');
});

test('update required', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await phone.openTab('Profile');
  await phone.page.route('**/sync', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'x-app-version': '1.0.0' } }),
  );
  await phone.pressControl('Same daily calories', 'switch');
  await phone.getControl('Update now').waitFor();
  await captureScreen(phone, 'feedback-update');

  await phone.pressControl('Not now');
  await captureScreen(phone, 'feedback-update-indicator');
});

test('error boundary', async ({ phone }) => {
  await phone.page.addInitScript(() => {
    // In a browser SQLite runs in a worker, so the database cannot open.
    globalThis.Worker.prototype.postMessage = () => {
      throw new Error('disk I/O error');
    };
    // React logs every error that a boundary catches.
    console.error = () => {};
  });
  await phone.openDemoAccount('free');
  await phone.getControl('Retry').waitFor();
  await captureScreen(phone, 'feedback-crash');
});
