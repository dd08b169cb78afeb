import { HttpError } from '../http/errors.js';

export function createInvalidPurchaseError() {
  return new HttpError(422, 'purchase_invalid', 'The store has no such Kilomile subscription.');
}

export function createPendingPurchaseError() {
  return new HttpError(409, 'purchase_pending', 'The store is still waiting for your payment.');
}

export function createOtherAccountError() {
  return new HttpError(
    409,
    'purchase_other_account',
    'This subscription belongs to another Kilomile account. Sign in with the email you used to buy it.',
  );
}

export function createStoreUnavailableError(cause) {
  return new HttpError(
    503,
    'store_unavailable',
    'We couldn’t confirm your purchase with the store just now. You won’t be charged twice.',
    { cause },
  );
}
