import { savePremiumStatus } from '@kilomile/server/src/account/premium.js';
import { updateNextVerificationTime } from '@kilomile/server/src/account/userRepository.js';
import { deletePurchase, listPurchases } from '@kilomile/server/src/billing/purchaseRepository.js';
import { withUserTransaction } from '@kilomile/server/src/database/transactions.js';

const GRANT_DURATION_MS = 365 * 24 * 3_600_000;

/** Grants a year of premium, or ends it now. Either replaces the user's fake store purchases. */
export function setPremium({ pool, clock, storeVerifier }, { userId, isPremium }) {
  const premiumExpiresAt = new Date(clock.getNow().getTime() + (isPremium ? GRANT_DURATION_MS : 0));
  return withUserTransaction(pool, userId, async (client) => {
    for (const purchase of await listPurchases(client, userId)) {
      storeVerifier.endSubscription(purchase.id);
      await deletePurchase(client, purchase);
    }
    await updateNextVerificationTime(client, userId, null);
    await savePremiumStatus(client, userId, { isPremium, premiumExpiresAt });
  });
}
