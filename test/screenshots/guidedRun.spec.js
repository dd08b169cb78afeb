import { test } from '../e2e/support/fixtures.js';
import { holdControl, replayMinutes } from '../e2e/support/run.js';
import { captureScreen } from './captureScreen.js';
import { scrollToTop } from './scrollSteps.js';

test('guided run outdoors', async ({ phone }) => {
  await phone.openDemoAccount('streak', { distanceUnit: 'mi' });
  await phone.openTab('Run');
  await captureScreen(phone, 'guided-planned');
  await phone.pressControl('Start run');
  await phone.getText('GPS good').waitFor();
  await captureScreen(phone, 'guided-ready');
  await phone.pressControl('Go');
  await replayMinutes(phone, 10);
  await phone.pressControl('Next step');
  await replayMinutes(phone, 0.4);
  await captureScreen(phone, 'guided-running');
  await phone.pressControl('Lock the controls');
  await phone.updateSettings({ replayPaceFactor: 1.1 });
  await replayMinutes(phone, 4.5);
  await captureScreen(phone, 'guided-locked');
  await holdControl(phone, 'Hold to unlock');
  await phone.updateSettings({ replayPaceFactor: 1 });
  await replayMinutes(phone, 29);
  await phone.pressControl('Back');
  await captureScreen(phone, 'guided-dock');
  await phone.getControl('Back to your run').first().click();

  await holdControl(phone, 'Hold to finish');
  await captureScreen(phone, 'guided-review');
  await phone.pressControl('Effort 7', 'radio');
  await phone.typeText('Note', 'Windy by the river.');
  await scrollToTop(phone.getControl('Discard run'));
  await captureScreen(phone, 'guided-review-end');
  await phone.pressControl('Save run');
  await phone.pressControl('Done');
  await captureScreen(phone, 'guided-result');
  await phone.pressControl('Share');
  await phone.pressControl('Show my route', 'switch');
  await captureScreen(phone, 'guided-share');
});

test('guided run without location', async ({ phone }) => {
  await phone.openDemoAccount('streak');
  await phone.openTab('Run');
  await phone.updateSettings({ locationAccess: 'approximate' });
  await phone.pressControl('Start run');
  await captureScreen(phone, 'guided-approximate');
  await phone.pressControl('Go by time');
  await replayMinutes(phone, 20);
  await captureScreen(phone, 'guided-treadmill');
  await phone.pressControl('Pause');
  await captureScreen(phone, 'guided-paused');
  await holdControl(phone, 'Hold to finish');
  await captureScreen(phone, 'guided-treadmill-review');
});

test('free run with faults', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await phone.openTab('Run');
  await captureScreen(phone, 'guided-free-tab');
  await phone.pressControl('Start a run');
  await captureScreen(phone, 'guided-free-ready');
  await phone.pressControl('Go');
  await holdControl(phone, 'Hold to finish');
  await captureScreen(phone, 'guided-too-short');
  await phone.pressControl('Keep going');
  await replayMinutes(phone, 75);
  await captureScreen(phone, 'guided-free');
  await phone.updateSettings({ hasGpsSignal: false });
  await replayMinutes(phone, 4);
  await captureScreen(phone, 'guided-no-signal');
  await phone.restartApp();
  await phone.getText('Your run is safe').waitFor();
  await captureScreen(phone, 'guided-interrupted');
  await holdControl(phone, 'Hold to finish');
  await captureScreen(phone, 'guided-untracked');
});
