import { test } from '../e2e/support/fixtures.js';
import { openProfileRow } from '../e2e/support/profileRows.js';
import { captureScreen } from './captureScreen.js';

// In a browser SQLite runs in a worker, so its messages decide how every query ends.
async function openWithBrokenStorage(phone, { shouldFail }) {
  await phone.openDemoAccount('premium');
  await phone.getControl(/^Streak:/).waitFor();
  await phone.page.evaluate((shouldThrow) => {
    globalThis.Worker.prototype.postMessage = () => {
      if (shouldThrow) throw new Error('disk I/O error');
    };
  }, shouldFail);
}

async function captureHistoryScreens(phone, state) {
  await openProfileRow(phone, 'Progress');
  await captureScreen(phone, `${state}-progress`);
  await phone.pressControl('Back');
  await openProfileRow(phone, 'Streak history');
  await captureScreen(phone, `${state}-streak-history`);
}

async function openOldWeek(phone) {
  await phone.getControl('Previous week').click({ clickCount: 4, delay: 200 });
}

test('loading', async ({ phone }) => {
  await openWithBrokenStorage(phone, { shouldFail: false });
  await phone.openTab('Calendar');
  await openOldWeek(phone);
  await captureScreen(phone, 'loading-calendar');

  await phone.openTab('Nutrition');
  await phone.pressControl('Week', 'radio');
  await openOldWeek(phone);
  await captureScreen(phone, 'loading-nutrition');

  await captureHistoryScreens(phone, 'loading');
});

test('failed reads', async ({ phone }) => {
  await openWithBrokenStorage(phone, { shouldFail: true });

  await captureHistoryScreens(phone, 'read-error');
});
