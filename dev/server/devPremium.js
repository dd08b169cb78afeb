import { savePremiumStatus } from '@kilomile/server/src/account/premium.js';
import { withUserTransaction } from '@kilomile/server/src/database/transactions.js';

const GRANT_DURATION_MS = 365 * 24 * 3_600_000;

/** Grants a year of premium, or ends it now, without a store purchase. */
export function setPremium({ pool, clock }, { userId, isPremium }) {
  const premiumExpiresAt = new Date(clock.getNow().getTime() + (isPremium ? GRANT_DURATION_MS : 0));
  return withUserTransaction(pool, userId, (client) =>
    savePremiumStatus(client, userId, { isPremium, premiumExpiresAt }),
  );
}
