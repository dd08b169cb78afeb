import { PREMIUM_PRODUCT_ID } from '@kilomile/domain';
import {
  calculateNextVerificationTime,
  calculatePremiumStatus,
  canPurchaseChange,
} from '@kilomile/domain/src/serverRules.js';
import { string } from 'yup';
import { savePremiumStatus } from '../account/premium.js';
import { findAccount, updateNextVerificationTime } from '../account/userRepository.js';
import { withUserTransaction } from '../database/transactions.js';
import { createInvalidPurchaseError, createOtherAccountError } from './purchaseErrors.js';
import {
  deletePurchase,
  findOwnerId,
  isVerificationDue,
  listPurchases,
  upsertPurchase,
} from './purchaseRepository.js';

// Every store call here runs outside a transaction: a slow store holds no connection or lock.

const accountIdSchema = string().uuid().nullable();

async function fetchOwnPurchase({ pool, storeVerifier, clock }, { userId, store, purchaseId }) {
  const purchase = await storeVerifier.fetchPurchase({ store, purchaseId });
  if (purchase.productId !== PREMIUM_PRODUCT_ID) throw createInvalidPurchaseError();
  if (!accountIdSchema.isValidSync(purchase.accountId)) throw createInvalidPurchaseError();

  const ownerId = await findOwnerId(pool, { ...purchase, store });
  if (ownerId !== null && ownerId !== userId) throw createOtherAccountError();
  return { ...purchase, store, verifiedAt: clock.getNow().toISOString() };
}

async function recalculatePremium(client, userId, now) {
  const account = await findAccount(client, userId);
  const purchases = await listPurchases(client, userId);
  const status = calculatePremiumStatus(purchases, now);
  const hasChanged = Object.keys(status).some((field) => status[field] !== account[field]);
  if (hasChanged) await savePremiumStatus(client, userId, status);
  await updateNextVerificationTime(client, userId, calculateNextVerificationTime(purchases, now));
  return status;
}

/** Asks the store about a phone's purchase, and binds it to the user. */
export async function verifyPurchase(dependencies, { userId, store, purchaseId }) {
  const { pool, storeVerifier, clock } = dependencies;
  const purchase = await fetchOwnPurchase(dependencies, { userId, store, purchaseId });

  // Before the grant: the phone resends a purchase only until its account has premium.
  if (purchase.needsAcknowledgement) await storeVerifier.acknowledgePurchase(purchase);

  return withUserTransaction(pool, userId, async (client) => {
    const isBound = await upsertPurchase(client, userId, purchase);
    if (!isBound) throw createOtherAccountError();
    if (purchase.supersededId) await deletePurchase(client, { store, id: purchase.supersededId });

    const status = await recalculatePremium(client, userId, clock.getNow());
    return { isPremium: status.isPremium, expiresAt: status.premiumExpiresAt };
  });
}

/** Leaves out each purchase that the store does not answer for, so that its last answer stands. */
async function refetchPurchases(dependencies, request) {
  const { pool, clock } = dependencies;
  const userId = request.user.id;
  const storedPurchases = await listPurchases(pool, userId);
  const results = await Promise.allSettled(
    storedPurchases
      .filter((purchase) => canPurchaseChange(purchase, clock.getNow()))
      .map(({ store, id }) => fetchOwnPurchase(dependencies, { userId, store, purchaseId: id })),
  );

  for (const { reason } of results.filter((result) => result.status === 'rejected')) {
    request.log.warn({ code: reason.code, causeCode: reason.cause?.code }, 'reverification failed');
  }
  return results.filter((result) => result.status === 'fulfilled').map((result) => result.value);
}

/**
 * Resolves to true for one of simultaneous requests. The recalculation postpones the verification
 * for the others, and gives them the grace period of an unconfirmed renewal meanwhile.
 */
function claimVerification({ pool, clock }, request) {
  const userId = request.user.id;
  return withUserTransaction(pool, userId, async (client) => {
    const now = clock.getNow();
    const isDue = await isVerificationDue(client, userId, now);
    request.user = { ...request.user, ...(await recalculatePremium(client, userId, now)) };
    return isDue;
  });
}

/** Brings in renewals and refunds when a verification is due, and updates `request.user`. */
export async function reverifyDuePurchases(dependencies, request) {
  const { pool, clock } = dependencies;
  const { id: userId, nextVerificationAt } = request.user;
  if (nextVerificationAt === null || new Date(nextVerificationAt) > clock.getNow()) return;
  if (!(await claimVerification(dependencies, request))) return;

  const purchases = await refetchPurchases(dependencies, request);
  const status = await withUserTransaction(pool, userId, async (client) => {
    for (const purchase of purchases) await upsertPurchase(client, userId, purchase);
    return recalculatePremium(client, userId, clock.getNow());
  });
  request.user = { ...request.user, ...status };
}
