import { createBilling } from '@kilomile/app/src/services/billing.js';
import { ACCOUNT_ID, createUpsert } from '@kilomile/domain';
import { createListenerSet } from './listenerSet.js';

export const PURCHASE_ID = '2000000000000001';
const PERIOD_MS = 30 * 24 * 3_600_000;

/**
 * The real billing adapter over a mock native module, whose purchases `server` accepts.
 * `deliverPurchase()` completes a purchase outside the app.
 */
export function createFakeBilling({ server, clock }) {
  const { addListener, notifyListeners } = createListenerSet();
  const storeModule = {
    store: 'appStore',
    getPrice: jest.fn(async () => '$9.99'),
    listPurchaseIds: jest.fn(async () => []),
    syncPurchases: jest.fn(async () => {}),
    finishPurchase: jest.fn(async () => {}),
    purchaseProduct: jest.fn(async () => {
      storeModule.listPurchaseIds.mockResolvedValue([PURCHASE_ID]);
      return { outcome: 'purchased', purchaseId: PURCHASE_ID };
    }),
    addListener: (eventName, listener) => ({ remove: addListener(listener) }),
  };

  server.setRoutes({
    'POST /billing/verify'({ store }) {
      const expiresAt = new Date(clock.getNow().getTime() + PERIOD_MS).toISOString();
      const account = {
        ...server.records.account[ACCOUNT_ID],
        isPremium: true,
        premiumExpiresAt: expiresAt,
        premiumStore: store,
        premiumWillRenew: true,
      };
      server.saveChanges([createUpsert('account', account)]);
      return { isPremium: true, expiresAt };
    },
  });

  return {
    ...createBilling(storeModule),
    storeModule,
    deliverPurchase() {
      storeModule.listPurchaseIds.mockResolvedValue([PURCHASE_ID]);
      notifyListeners();
    },
  };
}
