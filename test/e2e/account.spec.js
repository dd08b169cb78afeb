import { expect, test } from './support/fixtures.js';
import { openProfileRow } from './support/profileRows.js';

test('a subscription renews after its first month', async ({ phone }) => {
  await phone.openDemoAccount('free');
  await openProfileRow(phone, 'Subscription');
  await phone.pressControl('See Premium');
  await phone.pressControl('Subscribe');
  await expect(phone.getText('Renews on 3 February 2027')).toBeVisible();

  await phone.advanceDays(31);

  await expect(phone.getText('Renews on 5 March 2027')).toBeVisible();
});

test('deleting the account removes it from the server and signs out', async ({ phone, api }) => {
  const { credentials } = await phone.openDemoAccount('free');
  await openProfileRow(phone, 'Delete account');
  await phone.pressControl('Delete my account');
  await phone.pressControl('Delete for good');

  await expect(phone.getControl('Send me a code')).toBeVisible();
  const { rowCount } = await api.pool.query('SELECT FROM users WHERE id = $1', [
    credentials.userId,
  ]);
  expect(rowCount).toBe(0);
});
