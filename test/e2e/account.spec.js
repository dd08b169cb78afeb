import { expect, test } from './support/e2eTest.js';
import { openProfileRow } from './support/profileRows.js';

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
