import { createBilling } from '@kilomile/app/src/services/billing.js';
import { readCredentials } from '@kilomile/app/src/stores/credentials.js';
import { Platform } from 'react-native';
import { useDevStore } from '../devStore.js';

const PURCHASES_KEY = 'fakeStorePurchases';

/**
 * Follows the panel's "Next purchase". Switching it to Grant approves a pending purchase. Each email
 * address has its own store account, whose purchase outlives a restart and an account's deletion.
 */
function createFakeStoreModule(secureStore) {
  const listeners = new Set();
  let pendingAccountId = null;

  async function readStoreAccount() {
    const credentials = await readCredentials(secureStore);
    const purchaseIdsByEmail = JSON.parse(await secureStore.getItem(PURCHASES_KEY)) ?? {};
    return { email: credentials?.email, purchaseIdsByEmail };
  }

  async function savePurchaseIds(purchaseIds) {
    const { email, purchaseIdsByEmail } = await readStoreAccount();
    await secureStore.setItem(
      PURCHASES_KEY,
      JSON.stringify({ ...purchaseIdsByEmail, [email]: purchaseIds }),
    );
  }

  async function completePurchase(accountId) {
    // The format that the dev server's fake store verifier reads.
    const purchaseId = `${accountId}.${Date.now() + useDevStore.getState().clockOffsetMs}`;
    pendingAccountId = null;
    await savePurchaseIds([purchaseId]);
    return purchaseId;
  }

  useDevStore.subscribe(async ({ purchaseOutcome }) => {
    if (!pendingAccountId || purchaseOutcome !== 'grant') return;
    await completePurchase(pendingAccountId);
    listeners.forEach((listener) => listener());
  });

  return {
    store: Platform.OS === 'android' ? 'playStore' : 'appStore',
    syncPurchases: async () => {},
    finishPurchase: async () => {},
    clearPurchases: () => savePurchaseIds([]),

    async listPurchaseIds() {
      const { email, purchaseIdsByEmail } = await readStoreAccount();
      return purchaseIdsByEmail[email] ?? [];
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
      return { outcome: 'purchased', purchaseId: await completePurchase(accountId) };
    },

    addListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

/** The real billing adapter over a fake native module, which keeps its purchases in `secureStore`. */
export function createFakeBilling(secureStore) {
  const storeModule = createFakeStoreModule(secureStore);
  return { ...createBilling(storeModule), clearPurchases: storeModule.clearPurchases };
}
