import { createStore } from 'zustand/vanilla';
import { deleteCredentials, readCredentials, storeCredentials } from './credentials.js';

const SIGNED_OUT_TOKEN_KEY = 'signedOutToken';

/** `credentials` is `{ token, userId, email }`, or null when signed out. */
export function createAuthStore({ services, recordStore, syncStore }) {
  const { api, secureStore } = services;
  const { openAccount, closeAccount, syncNow, downloadChanges } = syncStore.getState();

  return createStore((set, get) => {
    async function sendWithToken(request, token) {
      try {
        return await api.sendRequest({ ...request, token });
      } catch (error) {
        const isCurrentSession = token && token === get().credentials?.token;
        if (error.code === 'unauthorized' && isCurrentSession) {
          set({ expiredEmail: get().credentials.email });
          await get().endSession({ shouldDelete: false });
        }
        throw error;
      }
    }

    async function beginSession(credentials) {
      // Bound to this token, so that the queue can never be sent under a later account's.
      const sendRequest = (request) => sendWithToken(request, credentials.token);
      await openAccount({ userId: credentials.userId, sendRequest });
      set({ credentials, expiredEmail: null });
    }

    // Signing out works offline, so the token waits here until the server has revoked it.
    async function revokeSignedOutToken() {
      const token = await secureStore.getItem(SIGNED_OUT_TOKEN_KEY);
      if (!token) return;
      try {
        await api.sendRequest({ url: '/auth/sign-out', data: {}, token });
      } catch (error) {
        if (error.code !== 'unauthorized') return;
      }
      await secureStore.deleteItem(SIGNED_OUT_TOKEN_KEY);
    }

    return {
      isRestored: false,
      credentials: null,
      /** The address of the session that a 401 ended, until the next sign-in. */
      expiredEmail: null,

      async restoreSession() {
        const storedCredentials = await readCredentials(secureStore);
        if (storedCredentials) await beginSession(storedCredentials);
        set({ isRestored: true });
        await revokeSignedOutToken();
      },

      requestCode: (email) => api.sendRequest({ url: '/auth/request-code', data: { email } }),

      async verifyCode({ email, code }) {
        const credentials = await api.sendRequest({ url: '/auth/verify', data: { email, code } });
        await storeCredentials(secureStore, credentials);
        await beginSession(credentials);
        await revokeSignedOutToken();
      },

      async endSession({ shouldDelete }) {
        set({ credentials: null });
        await deleteCredentials(secureStore);
        await closeAccount({ shouldDelete });
      },

      /** Unsent changes stay on the phone for this account's next sign-in. */
      async signOut() {
        await secureStore.setItem(SIGNED_OUT_TOKEN_KEY, get().credentials.token);
        await get().endSession({
          shouldDelete: recordStore.getState().pendingOperations.length === 0,
        });
        await revokeSignedOutToken();
      },

      /** Sends `{ method = 'POST', url, data }` as the signed-in account, if there is one. */
      sendRequest: (request) => sendWithToken(request, get().credentials?.token),

      /** For a route that reads records: sends the queue first. */
      async sendRequestAfterQueue(request) {
        await syncNow();
        return get().sendRequest(request);
      },

      /** For a route that writes records: also downloads them, and Retry repeats only that step. */
      async sendSyncedRequest(request) {
        const result = await get().sendRequestAfterQueue(request);
        await downloadChanges();
        return result;
      },
    };
  });
}
