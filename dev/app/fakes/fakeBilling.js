import { createBilling } from '@kilomile/app/src/services/billing.js';
import { Platform } from 'react-native';
import { useDevStore } from '../devStore.js';

/** Follows the panel's "Next purchase". Switching it to Grant approves a pending purchase. */
function createFakeStoreModule() {
  const listeners = new Set();
  let purchaseIds = [];
  let pendingAccountId = null;

  function completePurchase(accountId) {
    // The format that the dev server's fake store verifier reads.
    const purchaseId = `${accountId}.${Date.now() + useDevStore.getState().clockOffsetMs}`;
    purchaseIds = [purchaseId];
    pendingAccountId = null;
    return purchaseId;
  }

  useDevStore.subscribe(({ purchaseOutcome }) => {
    if (!pendingAccountId || purchaseOutcome !== 'grant') return;
    completePurchase(pendingAccountId);
    listeners.forEach((listener) => listener());
  });

  return {
    store: Platform.OS === 'android' ? 'playStore' : 'appStore',
    listPurchaseIds: async () => purchaseIds,
    syncPurchases: async () => {},

    // Forgotten once verified, so that the next account on this device can subscribe too.
    async finishPurchase() {
      purchaseIds = [];
    },

    async getPrice() {
      if (useDevStore.getState().isOffline) throw new Error('isOffline is true');
      return '$9.99';
    },

    async purchaseProduct(productId, accountId) {
      const { purchaseOutcome } = useDevStore.getState();
      if (purchaseOutcome === 'refuse') throw new Error('purchaseOutcome is "refuse"');
      if (purchaseOutcome === 'cancel') return { outcome: 'cancelled' };
      if (purchaseOutcome === 'pending') {
        pendingAccountId = accountId;
        return { outcome: 'pending' };
      }
      return { outcome: 'purchased', purchaseId: completePurchase(accountId) };
    },

    addListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

/** The real billing adapter over a fake native module. */
export function createFakeBilling() {
  return createBilling(createFakeStoreModule());
}
