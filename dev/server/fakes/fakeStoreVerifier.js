import { PREMIUM_PRODUCT_ID } from '@kilomile/domain';
import { createInvalidPurchaseError } from '@kilomile/server/src/billing/purchaseErrors.js';

const PERIOD_MS = 30 * 24 * 3_600_000;
const FAKE_PURCHASE_ID = /^(?<accountId>[\w-]+)\.(?<startMs>\d{1,13})$/;

function calculatePeriodEnd(startMs, now) {
  const renewalCount = Math.max(0, Math.floor((now.getTime() - startMs) / PERIOD_MS));
  return new Date(startMs + (renewalCount + 1) * PERIOD_MS);
}

/**
 * A store whose purchase ids are `<accountId>.<start in epoch milliseconds>`. Each subscription
 * renews every 30 days on `clock` until `endSubscription(purchaseId)`.
 */
export function createFakeStoreVerifier({ clock }) {
  const endTimesById = new Map();

  return {
    endSubscription: (purchaseId) => endTimesById.set(purchaseId, clock.getNow()),

    async fetchPurchase({ purchaseId }) {
      const match = FAKE_PURCHASE_ID.exec(purchaseId);
      if (!match) throw createInvalidPurchaseError();

      const endTime = endTimesById.get(purchaseId);
      const periodEnd = calculatePeriodEnd(Number(match.groups.startMs), clock.getNow());
      return {
        id: purchaseId,
        accountId: match.groups.accountId,
        productId: PREMIUM_PRODUCT_ID,
        isActive: !endTime,
        isInGrace: false,
        willRenew: !endTime,
        expiresAt: (endTime ?? periodEnd).toISOString(),
      };
    },
  };
}
