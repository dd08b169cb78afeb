import { findMaxBy } from '../collections/collections.js';

// A purchase is the store's last answer:
// `{ store, isActive, isInGrace, willRenew, expiresAt, verifiedAt }`.

const DAY_MS = 24 * 3_600_000;
const RETRY_DELAY_MS = 15 * 60_000;
const UNCONFIRMED_RENEWAL_GRACE_MS = 3 * DAY_MS;
// Both stores stop retrying a failed payment by then, and Google Play forgets the token.
const MAX_RECOVERY_MS = 60 * DAY_MS;

const FREE_STATUS = {
  isPremium: false,
  premiumExpiresAt: null,
  premiumStore: null,
  premiumWillRenew: false,
  premiumIsInGrace: false,
};

function calculateAccessEndMs({ isActive, willRenew, expiresAt }, nowMs) {
  const expiresAtMs = Date.parse(expiresAt);
  if (!isActive) return Math.min(expiresAtMs, nowMs);
  const isRenewalUnconfirmed = willRenew && expiresAtMs <= nowMs;
  return isRenewalUnconfirmed ? expiresAtMs + UNCONFIRMED_RENEWAL_GRACE_MS : expiresAtMs;
}

/** Returns the account's premium fields, from the one of `purchases` that lasts longest. */
export function calculatePremiumStatus(purchases, now) {
  const nowMs = now.getTime();
  const latestPurchase = findMaxBy(purchases, (purchase) => calculateAccessEndMs(purchase, nowMs));
  if (!latestPurchase) return FREE_STATUS;

  const accessEndMs = calculateAccessEndMs(latestPurchase, nowMs);
  const isPremium = accessEndMs > nowMs;
  const isRenewalOverdue =
    latestPurchase.isInGrace || Date.parse(latestPurchase.expiresAt) <= nowMs;
  return {
    isPremium,
    premiumExpiresAt: new Date(accessEndMs).toISOString(),
    premiumStore: latestPurchase.store,
    premiumWillRenew: isPremium && latestPurchase.willRenew,
    premiumIsInGrace: isPremium && isRenewalOverdue,
  };
}

/** Returns whether the store may still renew, recover or refund `purchase`. */
export function canPurchaseChange(purchase, now) {
  return Date.parse(purchase.expiresAt) + MAX_RECOVERY_MS > now.getTime();
}

function calculateDueMs({ isActive, expiresAt, verifiedAt }) {
  const dailyDueMs = Date.parse(verifiedAt) + DAY_MS;
  return isActive ? Math.min(dailyDueMs, Date.parse(expiresAt)) : dailyDueMs;
}

/** Returns when to ask the stores about `purchases` again, or null for never. */
export function calculateNextVerificationTime(purchases, now) {
  const openPurchases = purchases.filter((purchase) => canPurchaseChange(purchase, now));
  if (openPurchases.length === 0) return null;

  const dueMs = Math.min(...openPurchases.map(calculateDueMs));
  const isOverdue = dueMs <= now.getTime();
  return new Date(isOverdue ? now.getTime() + RETRY_DELAY_MS : dueMs).toISOString();
}
