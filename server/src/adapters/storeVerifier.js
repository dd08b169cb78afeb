import {
  createInvalidPurchaseError,
  createStoreUnavailableError,
} from '../billing/purchaseErrors.js';
import { createAppStoreClient } from './appStoreClient.js';
import { createPlayStoreClient } from './playStoreClient.js';

// A verification stays below the app's 10 s request timeout. Apple's lookup may ask production and
// then the sandbox. Google's is followed by an acknowledgement with a timeout of its own.
const TIMEOUTS_MS = { appStore: 8000, playStore: 4000 };

/** `appStore` or `playStore` is null where the app is not sold in that store. */
export function createStoreVerifier({
  appId,
  acceptsTestPurchases,
  appStore,
  playStore,
  timeoutsMs = TIMEOUTS_MS,
}) {
  const clientsByStore = {
    appStore: appStore && createAppStoreClient({ appId, ...appStore }),
    playStore: playStore && createPlayStoreClient({ appId, ...playStore }),
  };

  function getClient(store) {
    if (!clientsByStore[store]) throw createStoreUnavailableError({ code: 'not_configured' });
    return clientsByStore[store];
  }

  return {
    /**
     * Resolves to `{ id, productId, accountId, isActive, isInGrace, willRenew, expiresAt }`. A
     * Google Play purchase also has `needsAcknowledgement` and `supersededId`.
     */
    async fetchPurchase({ store, purchaseId }) {
      const signal = AbortSignal.timeout(timeoutsMs[store]);
      const purchase = await getClient(store).fetchPurchase(purchaseId, signal);
      if (purchase.appId !== appId) throw createInvalidPurchaseError();
      if (purchase.isTest && !acceptsTestPurchases) throw createInvalidPurchaseError();
      return purchase;
    },

    acknowledgePurchase: (purchase) =>
      getClient(purchase.store).acknowledgePurchase(
        purchase,
        AbortSignal.timeout(timeoutsMs[purchase.store]),
      ),
  };
}
