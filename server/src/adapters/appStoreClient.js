import { findMaxBy } from '@kilomile/domain';
import { SignJWT, decodeJwt } from 'jose';
import { createInvalidPurchaseError } from '../billing/purchaseErrors.js';
import { parseStoreResponse, sendStoreRequest } from './storeHttp.js';

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;
const UNKNOWN_TRANSACTION_STATUSES = [400, 404];
// Production answers 404 for a sandbox transaction, and may answer 401 before the first release.
const SANDBOX_FALLBACK_STATUSES = [401, 404];

// The JWS values come from Apple's own API over TLS, so their signatures add nothing.
function parseSubscription({ status, signedTransactionInfo, signedRenewalInfo }) {
  const transaction = decodeJwt(signedTransactionInfo);
  const renewal = decodeJwt(signedRenewalInfo);
  const periodEndMs =
    status === STATUS_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : transaction.expiresDate;

  return {
    id: transaction.originalTransactionId,
    appId: transaction.bundleId,
    productId: transaction.productId,
    accountId: transaction.appAccountToken?.toLowerCase() || null,
    isTest: transaction.environment !== 'Production',
    isActive: status === STATUS_ACTIVE || status === STATUS_GRACE_PERIOD,
    isInGrace: status === STATUS_GRACE_PERIOD,
    willRenew: renewal.autoRenewStatus === AUTO_RENEW_ON,
    expiresAt: new Date(transaction.revocationDate ?? periodEndMs).toISOString(),
  };
}

function parseLatestSubscription({ data }) {
  const subscriptions = data.flatMap((group) => group.lastTransactions);
  if (subscriptions.length === 0) throw createInvalidPurchaseError();
  return findMaxBy(subscriptions.map(parseSubscription), ({ expiresAt }) => Date.parse(expiresAt));
}

/** A client of the App Store Server API. The app has one subscription group. */
export function createAppStoreClient({ appId, issuerId, keyId, privateKey, url, sandboxUrl }) {
  function signToken() {
    return new SignJWT({ bid: appId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
  }

  return {
    async fetchPurchase(transactionId, signal) {
      const path = `/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
      const options = { signal, headers: { authorization: `Bearer ${await signToken()}` } };

      let response = await sendStoreRequest(url + path, options);
      if (SANDBOX_FALLBACK_STATUSES.includes(response.status))
        response = await sendStoreRequest(sandboxUrl + path, options);
      if (UNKNOWN_TRANSACTION_STATUSES.includes(response.status))
        throw createInvalidPurchaseError();

      return parseStoreResponse(response, parseLatestSubscription);
    },
  };
}
