import { createBilling } from './billing.js';

const STATUS = { isPremium: true, expiresAt: '2027-02-04T09:00:00.000Z' };

function createPaidPhone() {
  const billing = createBilling({
    store: 'playStore',
    listPurchaseIds: async () => ['purchase-token'],
    finishPurchase: async () => {},
  });
  return { billing, account: { userId: 'user', sendRequest: jest.fn(async () => STATUS) } };
}

test('verifies a purchase once for two simultaneous calls', async () => {
  const { billing, account } = createPaidPhone();

  await Promise.all([billing.getStatus(account), billing.getStatus(account)]);

  expect(account.sendRequest).toHaveBeenCalledTimes(1);
});

test('verifies a purchase again after a failure', async () => {
  const { billing, account } = createPaidPhone();
  account.sendRequest.mockRejectedValueOnce(new Error('timeout'));
  await expect(billing.getStatus(account)).rejects.toThrow('timeout');

  expect(await billing.getStatus(account)).toEqual(STATUS);
});
