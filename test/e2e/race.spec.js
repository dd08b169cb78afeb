import { expect, test } from './support/e2eTest.js';

test('a race goal counts down on Today and becomes the session of race day', async ({ phone }) => {
  await phone.openDemoAccount('streak');

  await phone.pressControl(/^Train for a race/);
  await phone.pressControl('5K', 'radio');
  await phone.pressControl('Saturday 9 January', 'radio');
  await phone.pressControl('Save race goal');
  await expect(phone.getControl('5 days to go', 'group')).toBeVisible();

  await phone.pressControl('Back');

  await expect(phone.getText('Race phase · 9 Jan')).toBeVisible();
  await expect(phone.getControl('Saturday 9 January, Race day, Planned')).toBeVisible();
});
