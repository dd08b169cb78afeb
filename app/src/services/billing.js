import { AppError, PREMIUM_PRODUCT_ID } from '@kilomile/domain';

const NO_SUBSCRIPTION = { isPremium: false, expiresAt: null };

function throwStoreUnreachable(cause) {
  throw new AppError('store_unreachable', 'We couldn’t reach the store on this phone.', { cause });
}

function throwPurchaseRefused(cause) {
  throw new AppError(
    'purchase_refused',
    'The store didn’t accept this purchase. Check your payment method and try again.',
    { cause },
  );
}

/**
 * `storeModule` is the native module in `modules/store-billing`. An `account` argument is
 * `{ userId, sendRequest }`, and a status is the server's `{ isPremium, expiresAt }`.
 */
export function createBilling(storeModule) {
  const { store } = storeModule;
  const pendingVerifications = new Map();

  async function sendPurchase(account, purchaseId) {
    const status = await account.sendRequest({
      url: '/billing/verify',
      data: { store, purchaseId },
    });
    // The store delivers an unfinished purchase again, so it is finished only once the server has it.
    await storeModule.finishPurchase(purchaseId);
    return status;
  }

  // On Android the app resumes as the payment ends, so the Paywall and the resume both verify it.
  function verifyPurchase(account, purchaseId) {
    const key = `${account.userId}:${purchaseId}`;
    if (!pendingVerifications.has(key)) {
      const verification = sendPurchase(account, purchaseId);
      pendingVerifications.set(
        key,
        verification.finally(() => pendingVerifications.delete(key)),
      );
    }
    return pendingVerifications.get(key);
  }

  /** Sends this phone's purchases to the server. Never prompts the athlete. */
  async function getStatus(account) {
    const purchaseIds = await storeModule
      .listPurchaseIds(PREMIUM_PRODUCT_ID)
      .catch(throwStoreUnreachable);

    let status = NO_SUBSCRIPTION;
    for (const purchaseId of purchaseIds) status = await verifyPurchase(account, purchaseId);
    return status;
  }

  return {
    store,
    getStatus,

    /** Resolves to the monthly price as the store formats it, such as "9,99 €". */
    getPrice: () => storeModule.getPrice(PREMIUM_PRODUCT_ID).catch(throwStoreUnreachable),

    /** The status also has an `outcome`: 'purchased', 'pending' or 'cancelled'. */
    async purchase(account) {
      // A retry after a failed verification must not start a second payment.
      const currentStatus = await getStatus(account);
      if (currentStatus.isPremium) return { ...currentStatus, outcome: 'purchased' };

      const { outcome, purchaseId } = await storeModule
        .purchaseProduct(PREMIUM_PRODUCT_ID, account.userId)
        .catch(throwPurchaseRefused);
      if (outcome !== 'purchased') return { ...currentStatus, outcome };
      return { ...(await verifyPurchase(account, purchaseId)), outcome };
    },

    /** May ask for the store account's password, so call it only after a tap. */
    async restore(account) {
      await storeModule.syncPurchases().catch(throwStoreUnreachable);
      return getStatus(account);
    },

    /** Calls `listener` for a purchase completed outside `purchase`. Returns the unsubscriber. */
    subscribeToPurchases(listener) {
      const subscription = storeModule.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
