import { setPremium } from '@kilomile/dev/server/devPremium.js';
import { test } from '../e2e/support/fixtures.js';
import { captureScreen } from './captureScreen.js';

test('intake', async ({ phone }) => {
  await phone.openDemoAccount('new');
  await phone.getField('Birth year').waitFor();
  await captureScreen(phone, 'intake-1-empty');

  await phone.pressControl('ft', 'radio');
  await phone.pressControl('lb', 'radio');
  await phone.typeText('Height, feet', '5');
  await phone.typeText('Height, inches', '20');
  await phone.typeText('Weight', '20');
  await phone.pressControl('Continue');
  await captureScreen(phone, 'intake-1-invalid');

  await phone.pressControl('Female', 'radio');
  await phone.typeText('Birth year', '1990');
  await phone.typeText('Height, feet', '5');
  await phone.typeText('Height, inches', '7');
  await phone.typeText('Weight', '150');
  await phone.pressControl('Continue');
  await phone.pressControl(/^Lose fat/, 'radio');
  await captureScreen(phone, 'intake-2-goal');

  await phone.pressControl('Continue');
  await phone.pressControl(/^Moderately active/, 'radio');
  await captureScreen(phone, 'intake-3-activity');

  await phone.pressControl('Continue');
  await phone.pressControl('Home', 'radio');
  await phone.pressControl(/^Intermediate/, 'radio');
  await captureScreen(phone, 'intake-4-lifting');

  await phone.pressControl('Continue');
  await phone.pressControl(/^Just starting/, 'radio');
  await captureScreen(phone, 'intake-5-non-runner');
  await phone.pressControl(/^Intermediate/, 'radio');
  await phone.typeText('Weekly distance', '20');
  await captureScreen(phone, 'intake-5-running');

  await phone.pressControl('Continue');
  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']) {
    await phone.pressControl(day, 'checkbox');
  }
  await phone.pressControl('Increase Saturday minutes');
  await captureScreen(phone, 'intake-6-schedule');

  await phone.pressControl('Continue');
  await phone.pressControl('Knee', 'checkbox');
  await captureScreen(phone, 'intake-7-injuries');

  await phone.pressControl('Continue');
  await phone.pressControl(/^Vegetarian/, 'radio');
  await phone.pressControl('Shellfish', 'checkbox');
  await captureScreen(phone, 'intake-8-diet');

  await phone.pressControl('See my targets');
  await phone.getText('Your daily targets').waitFor();
  await captureScreen(phone, 'targets-first-visit');
  await phone.getText(/^Protein and fat follow/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'targets-derivation');
});

test('profile', async ({ phone }) => {
  await phone.openDemoAccount('premium');
  await phone.openTab('Profile');
  await captureScreen(phone, 'profile');
  await phone.pressControl('Targets');
  await captureScreen(phone, 'targets-with-plan');
  await phone.pressControl('Back');
  await phone.getControl('Diet').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'profile-answers');
  await phone.getControl('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'profile-account');

  await phone.pressControl('About you');
  await phone.typeText('Weight', '79');
  await captureScreen(phone, 'profile-edit');
  await phone.pressControl('Back');
  await captureScreen(phone, 'profile-discard');
  await phone.pressControl('Discard changes');

  await phone.updateSettings({ isOffline: true });
  await phone.pressControl('Units');
  await phone.pressControl('mi', 'radio');
  await captureScreen(phone, 'profile-units');
  await phone.pressControl('Back');
  await phone.pressControl('Sign out');
  await captureScreen(phone, 'profile-sign-out');
});

test('lapsed profile', async ({ api, phone }) => {
  const athlete = await phone.openDemoAccount('free', { displayName: null });
  await setPremium(api, { userId: athlete.credentials.userId, isPremium: false });
  await phone.restartApp();
  await phone.openTab('Profile');
  await phone.getControl('Renew').waitFor();
  await captureScreen(phone, 'profile-lapsed');
});

test('free profile, limited targets and calculator', async ({ phone }) => {
  await phone.openDemoAccount('free', {
    displayName: 'Alexandra Montgomery-Whitfield de la Cruz',
    goal: 'lose',
    weightKg: 58,
  });
  await phone.openTab('Profile');
  await captureScreen(phone, 'profile-free');

  await phone.pressControl('Targets');
  await captureScreen(phone, 'targets-limit');
  await phone.pressControl('Back');

  await phone.pressControl('Pace and zones');
  await captureScreen(phone, 'calculator-empty');
  await phone.pressControl('10K', 'radio');
  await phone.typeText('Time, minutes', '20');
  await captureScreen(phone, 'calculator-invalid');
  await phone.typeText('Time, minutes', '49');
  await captureScreen(phone, 'calculator-result');
  await phone.getControl('49:00 10K', 'group').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'calculator-times');
});
