import { SignJWT } from 'jose';
import { number, object, string } from 'yup';
import {
  createInvalidPurchaseError,
  createPendingPurchaseError,
} from '../billing/purchaseErrors.js';
import { parseStoreResponse, requireSuccess, sendStoreRequest } from './storeHttp.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const TOKEN_EXPIRY_MARGIN_SEC = 60;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
// A cancelled subscription has only stopped renewing, and runs until its expiry.
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const grantSchema = object({ access_token: string().required(), expires_in: number().required() });

function parseSubscription(subscription) {
  if (subscription.subscriptionState === 'SUBSCRIPTION_STATE_PENDING')
    throw createPendingPurchaseError();
  const [lineItem] = subscription.lineItems;
  // A pending purchase that was cancelled never had a paid period.
  if (!lineItem.expiryTime) throw createInvalidPurchaseError();

  const isActive = ACTIVE_STATES.includes(subscription.subscriptionState);
  return {
    productId: lineItem.productId,
    accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    isTest: Boolean(subscription.testPurchase),
    isActive,
    isInGrace: subscription.subscriptionState === 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled === true,
    expiresAt: new Date(lineItem.expiryTime).toISOString(),
    needsAcknowledgement:
      isActive && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    supersededId: subscription.linkedPurchaseToken,
  };
}

/** A client of the Google Play Developer API, authorised as a service account. */
export function createPlayStoreClient({ appId, clientEmail, privateKey, url, tokenUrl }) {
  const purchasesUrl = `${url}/androidpublisher/v3/applications/${appId}/purchases`;
  let accessToken = { value: null, expiresAtMs: 0 };

  async function fetchAccessToken(signal) {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(privateKey);
    const body = new URLSearchParams({ grant_type: GRANT_TYPE, assertion });
    const response = await sendStoreRequest(tokenUrl, { method: 'POST', body, signal });
    const grant = parseStoreResponse(response, (json) => grantSchema.validateSync(json));
    const lifetimeMs = (grant.expires_in - TOKEN_EXPIRY_MARGIN_SEC) * 1000;
    return { value: grant.access_token, expiresAtMs: Date.now() + lifetimeMs };
  }

  async function sendAuthorizedRequest(method, path, signal) {
    if (accessToken.expiresAtMs <= Date.now()) accessToken = await fetchAccessToken(signal);
    const headers = { authorization: `Bearer ${accessToken.value}` };
    return sendStoreRequest(purchasesUrl + path, { method, headers, signal });
  }

  async function fetchPurchase(purchaseToken, signal) {
    const path = `/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
    const response = await sendAuthorizedRequest('GET', path, signal);
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) throw createInvalidPurchaseError();
    // Google answers only for a token of the `appId` in the URL.
    return { id: purchaseToken, appId, ...parseStoreResponse(response, parseSubscription) };
  }

  async function acknowledgePurchase({ id, productId }, signal) {
    const path = `/subscriptions/${productId}/tokens/${encodeURIComponent(id)}:acknowledge`;
    const response = await sendAuthorizedRequest('POST', path, signal);
    if (response.ok) return;
    // Google refuses the later of two simultaneous acknowledgements.
    const { needsAcknowledgement } = await fetchPurchase(id, signal);
    if (needsAcknowledgement) requireSuccess(response);
  }

  return { fetchPurchase, acknowledgePurchase };
}
