import { expect, test } from './support/e2eTest.js';
import { completeIntake } from './support/intake.js';
import { openProfileRow } from './support/profileRows.js';

test('the intake leads to 2,759 kcal, 144 g protein and 64 g fat', async ({ phone }) => {
  await phone.openDemoAccount('new');

  await completeIntake(phone, {
    sex: 'male',
    birthYear: 1997,
    heightCm: 180,
    weightKg: 80,
    activity: 'moderate',
    goal: 'maintain',
  });

  await expect(phone.getText('2,759')).toBeVisible();
  await expect(phone.getControl('144 g protein', 'group')).toBeVisible();
  await expect(phone.getControl('64 g fat', 'group')).toBeVisible();
});

test('5 km in 25:00 gives a threshold of 5:18 /km and five zones', async ({ phone }) => {
  await phone.openDemoAccount('free', { fiveKSeconds: null });
  await openProfileRow(phone, 'Pace and zones');

  await phone.typeText('Distance', '5');
  await phone.typeText('Time, minutes', '25');

  await expect(phone.getText('5:18 /km')).toBeVisible();
  await expect(phone.getControl(/^Zone \d/, 'group')).toContainText([
    'slower than 6:48',
    '6:01–6:48',
    '5:35–6:01',
    '5:12–5:35',
    'faster than 5:12',
  ]);
});

test('Generate plan opens the Paywall for a free athlete', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await openProfileRow(phone, 'Targets');

  await phone.pressControl('Generate plan');

  await expect(phone.getControl('Subscribe')).toBeVisible();
});

test('keeps the focus in a number field that is cleared and typed in again', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await openProfileRow(phone, 'About you');

  await phone.getField('Weight').clear();
  await phone.page.keyboard.type('72,5');

  await expect(phone.getField('Weight')).toBeFocused();
  await expect(phone.getField('Weight')).toHaveValue('72,5');
});
