import { expect, test } from '../e2e/support/fixtures.js';
import { holdControl, replayMinutes } from '../e2e/support/run.js';
import { logNextSet, saveWorkout } from '../e2e/support/workout.js';
import { captureScreen } from './captureScreen.js';

const openPreviews = (phone) => phone.updateSettings({ isWidgetPreviewOpen: true });

/** Captures the previews, and returns to the app through the one with `label`. */
async function capturePreviews(phone, name, label = 'Back to the app') {
  await openPreviews(phone);
  await captureScreen(phone, `widgets-${name}`);
  await phone.pressControl(label);
}

test.describe(() => {
  test.use({ now: '2027-01-08T09:00:00.000Z' });

  test('widgets around a workout', async ({ phone }) => {
    await phone.openDemoAccount('streak');
    await phone.getControl('Start workout').waitFor();
    await capturePreviews(phone, 'lift', 'Small iOS widget');
    await phone.pressControl('Start');
    await logNextSet(phone);
    await phone.openTab('Today');
    await capturePreviews(phone, 'resting', 'Live activity');
    await saveWorkout(phone);
    await openPreviews(phone);
    await expect(phone.getText(/Friday · done/i).first()).toBeVisible();
    await capturePreviews(phone, 'done');
    await phone.advanceDays(2);
    await capturePreviews(phone, 'rest-day');
  });
});

test('widgets around a run', async ({ phone }) => {
  await phone.openDemoAccount('streak', { distanceUnit: 'mi' });
  await phone.getControl('Today', 'tab').waitFor();
  await capturePreviews(phone, 'run', 'Wide Android widget');
  await phone.pressControl('Start run');
  await phone.getText('GPS good').waitFor();
  await phone.pressControl('Go');
  await replayMinutes(phone, 14.5);
  await capturePreviews(phone, 'running', 'Ongoing notification');
  await phone.pressControl('Pause');
  await capturePreviews(phone, 'paused');
  await holdControl(phone, 'Hold to finish');
  await openPreviews(phone);
  await expect(phone.getControl('Small iOS widget')).toBeVisible();
  await expect(phone.getControl('Live activity')).toBeHidden();
});

test('widgets when signed out', async ({ phone }) => {
  await phone.openApp();
  await phone.getField('Email').waitFor();
  await capturePreviews(phone, 'signed-out');
});
