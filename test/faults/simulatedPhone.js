import { randomUUID } from 'node:crypto';
import { createStores } from '@kilomile/app/src/stores/createStores.js';
import { storeCredentials } from '@kilomile/app/src/stores/credentials.js';
import { createApiAthlete } from '@kilomile/dev/server/apiAthlete.js';
import { AppError } from '@kilomile/domain';
import { createFakeClock } from '../app/fakes/fakeClock.js';
import { createFakeDatabase } from '../app/fakes/fakeDatabase.js';
import { createFakeLocation } from '../app/fakes/fakeLocation.js';
import { createFakeSecureStore } from '../app/fakes/fakeSecureStore.js';
import { createFakeHomeWidget, createFakeLiveActivity } from '../app/fakes/fakeWidgets.js';

const NETWORK_ERROR = new AppError('unreachable', 'We couldn’t reach Kilomile.');

/** `connection.mode` is 'offline', 'online', 'loseResponse', 'repeatRequest' or 'revokeToken'. */
function createFaultyApi(api, connection) {
  async function sendRequest({ method = 'POST', url, data, token }) {
    const { server } = api;
    const { mode } = connection;
    const headers = { authorization: `Bearer ${token}` };
    if (mode === 'offline') throw NETWORK_ERROR;
    if (mode === 'revokeToken')
      await server.inject({ method: 'POST', url: '/auth/sign-out', headers });
    if (mode === 'repeatRequest') await server.inject({ method, url, headers, payload: data });

    const response = await server.inject({ method, url, headers, payload: data });
    if (response.statusCode >= 500)
      throw new Error(`${method} ${url} answered ${response.statusCode}`);
    if (mode === 'loseResponse') throw NETWORK_ERROR;
    const body = response.json();
    if (body.error) throw new AppError(body.error.code, body.error.message);
    return body;
  }
  return { sendRequest, getLastRequestId: () => null };
}

/** The app's real stores and SQLite store, without screens. It is offline between calls. */
export async function createSimulatedPhone(api, email, database = createFakeDatabase()) {
  const connection = { mode: 'offline' };
  const services = {
    api: createFaultyApi(api, connection),
    clock: createFakeClock({ now: api.clock.getNow() }),
    database,
    device: { createId: randomUUID },
    homeWidget: createFakeHomeWidget(),
    liveActivity: createFakeLiveActivity(),
    location: createFakeLocation(),
    secureStore: createFakeSecureStore(),
  };
  let stores;

  async function startApp() {
    stores = createStores(services);
    // A failed write or download waits for an answer to its Error sheet.
    stores.errorStore.subscribe(({ dismissError }) => dismissError());
    await stores.authStore.getState().restoreSession();
  }

  async function signIn() {
    await storeCredentials(
      services.secureStore,
      (await createApiAthlete(api, { email })).credentials,
    );
    await startApp();
  }

  /** Runs `action` on a connection in `mode`. An AppError is an outcome that the app shows. */
  async function runConnected(mode, action) {
    // Lets a background sync fail first, so that a seed always gives the same run.
    await stores.syncStore.getState().syncInBackground();
    connection.mode = mode;
    try {
      await action();
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
    }
    connection.mode = 'offline';
    if (!stores.authStore.getState().credentials) await signIn();
  }

  const phone = {
    services,
    getRecords: () => stores.recordStore.getState().records,
    loadDateRange: (dateRange) => stores.syncStore.getState().loadDateRange(dateRange),
    getQueue: () => stores.recordStore.getState().pendingOperations,
    dispatchOperation: (op, payload) => stores.syncStore.getState().dispatchOperation(op, payload),
    syncNow: (mode = 'online') => runConnected(mode, () => stores.syncStore.getState().syncNow()),
    callRoute: (url, data, mode) =>
      runConnected(mode, () => stores.authStore.getState().sendSyncedRequest({ url, data })),
    closeApp: (options) => stores.syncStore.getState().closeAccount(options),

    async restartApp() {
      await phone.closeApp({ shouldDelete: false });
      await startApp();
    },

    async discardRefusals() {
      for (const { id } of phone.getQueue().filter((operation) => operation.refusal)) {
        await stores.syncStore.getState().discardOperation(id);
      }
    },
  };

  await signIn();
  await phone.syncNow();
  return phone;
}
