const PRODUCT_ID = 'kilomile.premium.monthly';
const EXPIRES_AT = '2027-02-04T09:00:00.000Z';

/** A purchase as the server stores it. */
export function buildPurchase(overrides) {
  return {
    store: 'appStore',
    isActive: true,
    isInGrace: false,
    willRenew: true,
    expiresAt: EXPIRES_AT,
    verifiedAt: '2027-01-04T09:00:00.000Z',
    ...overrides,
  };
}

/** One entry of Apple's `lastTransactions`, decoded. */
export function buildAppStoreSubscription({
  accountId,
  expiresAt = EXPIRES_AT,
  status = 1,
  transaction,
  renewal,
} = {}) {
  return {
    status,
    transaction: {
      bundleId: 'com.kilomile.app',
      productId: PRODUCT_ID,
      environment: 'Production',
      appAccountToken: accountId,
      expiresDate: Date.parse(expiresAt),
      ...transaction,
    },
    renewal: { autoRenewStatus: 1, ...renewal },
  };
}

/** Google's SubscriptionPurchaseV2. */
export function buildPlayStoreSubscription({
  accountId,
  expiresAt = EXPIRES_AT,
  state = 'ACTIVE',
  productId = PRODUCT_ID,
  ...overrides
} = {}) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
    lineItems: [
      {
        productId,
        expiryTime: expiresAt,
        autoRenewingPlan: { autoRenewEnabled: state === 'ACTIVE' },
      },
    ],
    ...overrides,
  };
}
