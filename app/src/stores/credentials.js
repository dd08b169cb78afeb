const CREDENTIALS_KEY = 'credentials';

/** Returns `{ token, userId, email }`, or null when signed out. */
export async function readCredentials(secureStore) {
  return JSON.parse(await secureStore.getItem(CREDENTIALS_KEY));
}

export function storeCredentials(secureStore, credentials) {
  return secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStore) {
  return secureStore.deleteItem(CREDENTIALS_KEY);
}
