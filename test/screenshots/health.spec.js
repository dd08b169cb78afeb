import { test } from '../e2e/support/fixtures.js';
import {
  changeHealthRecords,
  openHealthScreen,
  returnToToday,
  setHealthState,
} from '../e2e/support/health.js';
import { captureScreen } from './captureScreen.js';

test('health opt-in', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await openHealthScreen(phone);
  await captureScreen(phone, 'health-off');

  await setHealthState(phone, 'notInstalled');
  await captureScreen(phone, 'health-not-installed');
  await setHealthState(phone, 'unavailable');
  await captureScreen(phone, 'health-unavailable');

  await setHealthState(phone, 'denied');
  await phone.pressControl('Connect');
  await captureScreen(phone, 'health-refused');

  await setHealthState(phone, 'granted');
  await phone.pressControl('Connect');
  await phone.getText('Up to date').waitFor();
  await captureScreen(phone, 'health-empty');

  await changeHealthRecords(phone, 'Four weeks');
  await captureScreen(phone, 'health-connected');
  await setHealthState(phone, 'failing');
  await captureScreen(phone, 'health-failed');
  await setHealthState(phone, 'denied');
  await captureScreen(phone, 'health-revoked');

  await phone.pressControl('Disconnect');
  await captureScreen(phone, 'health-disconnect');
  await phone.pressControl('Stop reading');
  await phone.pressControl('Back');
  await captureScreen(phone, 'health-your-data');
});

test('a run from the watch', async ({ phone }) => {
  await phone.openDemoAccount('premium');
  await openHealthScreen(phone);
  await phone.pressControl('Connect');
  await returnToToday(phone);
  await changeHealthRecords(phone, 'Run');
  await captureScreen(phone, 'health-today');
  await phone.pressControl('See result');
  await captureScreen(phone, 'health-run-result');
  await phone.openTab('Today');

  await phone.page.getByRole('button', { name: /^Change match/ }).click();
  await captureScreen(phone, 'health-match');
  await phone.page
    .getByRole('radio', { name: /^Easy run/ })
    .first()
    .click();
  await captureScreen(phone, 'health-today-matched');
  await phone.pressControl('Effort 6', 'radio');
  await phone.getText('How did your run feel?').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'health-today-rated');
});
