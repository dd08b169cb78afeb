const CREDENTIALS_KEY = 'credentials';
const SIGNED_OUT_TOKEN_KEY = 'signedOutToken';

// Android's keystore can lose the key to a stored value. Both readers treat such a value as absent,
// so the athlete signs in again and finds the queue in the account's database.

/** Returns `{ token, userId, email }`, or null when signed out. */
export async function readCredentials(secureStore) {
  try {
    return JSON.parse(await secureStore.getItem(CREDENTIALS_KEY));
  } catch {
    return null;
  }
}

export function storeCredentials(secureStore, credentials) {
  return secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStore) {
  return secureStore.deleteItem(CREDENTIALS_KEY);
}

/** Returns the token that the server has yet to revoke, or null. */
export function readSignedOutToken(secureStore) {
  return secureStore.getItem(SIGNED_OUT_TOKEN_KEY).catch(() => null);
}

export function storeSignedOutToken(secureStore, token) {
  return secureStore.setItem(SIGNED_OUT_TOKEN_KEY, token);
}

export function deleteSignedOutToken(secureStore) {
  return secureStore.deleteItem(SIGNED_OUT_TOKEN_KEY);
}

/** Whether `error` is a 401, which returns the app to Sign-in in place of the Error sheet. */
export function isSessionEnded(error) {
  return error.code === 'unauthorized' || error.code === 'account_deleted';
}
