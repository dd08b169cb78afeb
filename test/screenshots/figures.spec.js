import { test } from '../e2e/support/fixtures.js';
import { openTechniqueSheet } from '../e2e/support/technique.js';
import { captureScreen } from './captureScreen.js';

test('technique sheet', async ({ phone }) => {
  await openTechniqueSheet(phone, 'Back squat');
  await captureScreen(phone, 'technique-moving');
  await phone.getText('Also').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'technique-end');
});

test('technique sheet with Reduce Motion', async ({ phone }) => {
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await openTechniqueSheet(phone, 'Sumo deadlift');
  await captureScreen(phone, 'technique-paused');
});
