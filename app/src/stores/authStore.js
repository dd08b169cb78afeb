import { createStore } from 'zustand/vanilla';
import {
  deleteCredentials,
  deleteSignedOutToken,
  isSessionEnded,
  readCredentials,
  readSignedOutToken,
  storeCredentials,
  storeSignedOutToken,
} from './credentials.js';

/** `credentials` is `{ token, userId, email }`, or null when signed out. */
export function createAuthStore({ services, recordStore, syncStore }) {
  const { api, secureStore, shareService } = services;
  const { openAccount, closeAccount, syncNow, downloadChanges } = syncStore.getState();
  let pendingRestore = null;

  return createStore((set, get) => {
    async function endSession({ shouldDelete, endedSession = null }) {
      set({ credentials: null, endedSession });
      await deleteCredentials(secureStore);
      await closeAccount({ shouldDelete });
      if (shouldDelete) shareService.deleteSharedFiles();
    }

    function endDeletedSession() {
      return endSession({ shouldDelete: true, endedSession: { code: 'account_deleted' } });
    }

    function endUnauthorizedSession() {
      const { email } = get().credentials;
      return endSession({ shouldDelete: false, endedSession: { code: 'unauthorized', email } });
    }

    async function sendWithToken(request, token) {
      try {
        return await api.sendRequest({ ...request, token });
      } catch (error) {
        const isCurrentSession = token && token === get().credentials?.token;
        if (error.code === 'account_deleted' && isCurrentSession) await endDeletedSession();
        if (error.code === 'unauthorized' && isCurrentSession) await endUnauthorizedSession();
        throw error;
      }
    }

    async function beginSession(credentials) {
      // Bound to this token, so that the queue can never be sent under a later account's.
      const sendRequest = (request) => sendWithToken(request, credentials.token);
      await openAccount({ userId: credentials.userId, sendRequest });
      set({ credentials, endedSession: null });
    }

    // Signing out works offline, so the token waits here until the server has revoked it.
    async function revokeSignedOutToken() {
      const token = await readSignedOutToken(secureStore);
      if (!token) return;
      try {
        await api.sendRequest({ url: '/auth/sign-out', data: {}, token });
      } catch (error) {
        if (!isSessionEnded(error)) return;
      }
      await deleteSignedOutToken(secureStore);
    }

    async function loadStoredSession() {
      const storedCredentials = await readCredentials(secureStore);
      if (storedCredentials) await beginSession(storedCredentials);
      set({ isRestored: true });
      await revokeSignedOutToken();
    }

    return {
      isRestored: false,
      credentials: null,
      /** Why the server ended the last session, as `{ code, email }`, until the next sign-in. */
      endedSession: null,

      /** The root component and a run's location task can both call this, and share one attempt. */
      restoreSession() {
        pendingRestore ??= loadStoredSession().finally(() => {
          pendingRestore = null;
        });
        return pendingRestore;
      },

      requestCode: (email) => api.sendRequest({ url: '/auth/request-code', data: { email } }),

      async verifyCode({ email, code }) {
        const credentials = await api.sendRequest({ url: '/auth/verify', data: { email, code } });
        await storeCredentials(secureStore, credentials);
        await beginSession(credentials);
        await revokeSignedOutToken();
      },

      /** Unsent changes and an unsaved run stay on the phone for this account's next sign-in. */
      async signOut() {
        await storeSignedOutToken(secureStore, get().credentials.token);
        const { pendingOperations, localValues } = recordStore.getState();
        await endSession({
          shouldDelete: pendingOperations.length === 0 && !localValues.storedRun,
        });
        await revokeSignedOutToken();
      },

      async deleteAccount() {
        try {
          await get().sendRequest({ method: 'DELETE', url: '/account' });
        } catch (error) {
          // The account is already gone, as on a retry after a lost response.
          if (error.code !== 'account_deleted') throw error;
        }
        if (get().credentials) await endDeletedSession();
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
