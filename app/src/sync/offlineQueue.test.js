import { AppError, createUpsert } from '@kilomile/domain';
import { CREDENTIALS, SIGN_IN_CODE } from '@kilomile/test/app/memoryServer.js';
import { createTestServices } from '@kilomile/test/app/testServices.js';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { createStores } from '../stores/createStores.js';

const SAVED_PREFERENCE = { id: 'plank', restSec: 45, replacementExerciseId: null, note: null };

/** Signs in on the stores alone, with one exercise preference on the server. */
async function startSession() {
  const { services, server } = createTestServices({ now: NOW });
  await services.database.waitUntilReady();
  jest.useFakeTimers();
  server.saveChanges([createUpsert('exercisePreference', SAVED_PREFERENCE)]);

  const session = { services, server, ...createStores(services) };
  await signIn(session);
  return session;
}

async function signIn({ authStore, syncStore }) {
  await authStore.getState().verifyCode({ email: CREDENTIALS.email, code: SIGN_IN_CODE });
  await syncStore.getState().syncInBackground();
}

async function restartApp(session) {
  await session.syncStore.getState().closeAccount({ shouldDelete: false });
  const stores = createStores(session.services);
  await stores.authStore.getState().restoreSession();
  return { ...session, ...stores };
}

/** Lets `promise` run as far as it can. Returns a mock that receives its result. */
async function observeResult(promise) {
  const onResult = jest.fn();
  promise.then(onResult);
  await jest.advanceTimersByTimeAsync(0);
  return onResult;
}

function changeRest({ syncStore }, restSec, exerciseId = 'plank') {
  const payload = { exerciseId, changes: { restSec } };
  return observeResult(syncStore.getState().dispatchOperation('updateExercisePreference', payload));
}

/** `actionName` is 'retryError', 'discardError' or 'dismissError'. Waits for the next report. */
async function answerReport({ errorStore }, actionName) {
  errorStore.getState()[actionName]();
  await jest.advanceTimersByTimeAsync(300);
}

const getLocalRest = ({ recordStore }) =>
  recordStore.getState().records.exercisePreference.plank.restSec;
const getServerRest = ({ server }, exerciseId = 'plank') =>
  server.records.exercisePreference[exerciseId].restSec;
const getReport = ({ errorStore }) => errorStore.getState().report;

function failNextRequest({ services }, code) {
  jest.spyOn(services.api, 'sendRequest').mockRejectedValueOnce(new AppError(code, code));
}

function refuseNextBatch({ services }) {
  jest.spyOn(services.api, 'sendRequest').mockImplementationOnce(async ({ data }) => ({
    cursor: data.cursor,
    changedRecords: [],
    operationResults: data.operations.map(({ id }) => ({
      id,
      status: 'refused',
      error: { code: 'invalid_input', message: 'Refused.' },
      serverRecords: [createUpsert('exercisePreference', SAVED_PREFERENCE)],
    })),
  }));
}

async function startWithRefusal() {
  const session = await startSession();
  refuseNextBatch(session);
  await changeRest(session, 120);
  return session;
}

test('keeps an offline change across a restart', async () => {
  const session = await startSession();
  session.services.network.setIsOnline(false);
  await changeRest(session, 120);

  expect(getLocalRest(await restartApp(session))).toBe(120);
});

test('sends queued changes in order after reconnecting', async () => {
  const session = await startSession();
  session.services.network.setIsOnline(false);
  await changeRest(session, 120);
  await changeRest(session, 75);
  session.services.network.setIsOnline(true);

  await session.syncStore.getState().syncNow();

  expect(getServerRest(session)).toBe(75);
});

test('retries two seconds after a server error', async () => {
  const session = await startSession();
  failNextRequest(session, 'server_error');
  await changeRest(session, 120);

  await jest.advanceTimersByTimeAsync(2000);

  expect(getServerRest(session)).toBe(120);
});

test('reports a refusal only once', async () => {
  const session = await startWithRefusal();
  await answerReport(session, 'dismissError');

  await session.syncStore.getState().syncNow();

  expect(getReport(session)).toBeNull();
});

test('reports each refusal of a batch', async () => {
  const session = await startSession();
  session.services.network.setIsOnline(false);
  await changeRest(session, 120);
  await changeRest(session, 75, 'push-up');
  refuseNextBatch(session);
  await session.syncStore.getState().syncNow();

  await answerReport(session, 'dismissError');

  expect(getReport(session).error.code).toBe('invalid_input');
});

test('reopens a refusal with the id of the request that refused it', async () => {
  const session = await startSession();
  const getLastRequestId = jest.spyOn(session.services.api, 'getLastRequestId');
  getLastRequestId.mockReturnValue('refusing-request');
  refuseNextBatch(session);
  await changeRest(session, 120);
  getLastRequestId.mockReturnValue('later-request');
  const restartedSession = await restartApp(session);
  const [{ id, refusal }] = restartedSession.recordStore.getState().pendingOperations;

  restartedSession.syncStore.getState().showRefusal({ id, error: refusal.error });

  expect(getReport(restartedSession).error.requestId).toBe('refusing-request');
});

test('holds back a later change to the record of a refused one', async () => {
  const session = await startWithRefusal();

  await changeRest(session, 75);

  expect(getServerRest(session)).toBe(45);
});

test('sends a later change to another record after a refusal', async () => {
  const session = await startWithRefusal();

  await changeRest(session, 75, 'push-up');

  expect(getServerRest(session, 'push-up')).toBe(75);
});

test('sends a refused change again on Retry', async () => {
  const session = await startWithRefusal();

  await answerReport(session, 'retryError');

  expect(getServerRest(session)).toBe(120);
});

test('restores the latest server copy on Discard', async () => {
  const session = await startWithRefusal();
  session.server.saveChanges([
    createUpsert('exercisePreference', { ...SAVED_PREFERENCE, restSec: 30 }),
  ]);
  await session.syncStore.getState().syncNow();

  await answerReport(session, 'discardError');

  expect(getLocalRest(session)).toBe(30);
});

test('reapplies a pending change on top of a downloaded record', async () => {
  const session = await startWithRefusal();
  session.server.saveChanges([
    createUpsert('exercisePreference', { ...SAVED_PREFERENCE, note: 'Elbows in' }),
  ]);

  await session.syncStore.getState().syncNow();

  expect(session.recordStore.getState().records.exercisePreference.plank).toMatchObject({
    restSec: 120,
    note: 'Elbows in',
  });
});

test('sends the queue at the next sign-in after a 401', async () => {
  const session = await startSession();
  failNextRequest(session, 'unauthorized');
  await changeRest(session, 120);

  await signIn(session);

  expect(getServerRest(session)).toBe(120);
});

test('never sends the queue as another account', async () => {
  const session = await startSession();
  failNextRequest(session, 'unauthorized');
  await changeRest(session, 120);
  session.server.setRoutes({
    'POST /auth/verify': () => ({ ...CREDENTIALS, userId: 'other-user' }),
  });

  await signIn(session);

  expect([getLocalRest(session), getServerRest(session)]).toEqual([45, 45]);
});

test('revokes the token at the next start after signing out offline', async () => {
  const session = await startSession();
  session.services.network.setIsOnline(false);
  await session.authStore.getState().signOut();
  session.services.network.setIsOnline(true);

  await createStores(session.services).authStore.getState().restoreSession();

  expect(session.server.listRequestBodies('POST /auth/sign-out')).toHaveLength(1);
});

test('downloads again when a reinstall keeps the token but not the database', async () => {
  const session = await startSession();
  session.services.database.filesByName.clear();
  const reinstalledSession = await restartApp(session);

  await reinstalledSession.syncStore.getState().syncNow();

  expect(getLocalRest(reinstalledSession)).toBe(45);
});

test('keeps only recent days in memory after the first download', async () => {
  const session = await startSession();
  await session.authStore.getState().signOut();
  session.server.saveChanges([
    createUpsert('recoveryCheck', { id: '2026-12-20', date: '2026-12-20', feeling: 'fresh' }),
    createUpsert('recoveryCheck', { id: '2026-12-21', date: '2026-12-21', feeling: 'fresh' }),
  ]);

  await signIn(session);

  expect(Object.keys(session.recordStore.getState().records.recoveryCheck)).toEqual(['2026-12-21']);
});

test('leaves no connection open after a failed start', async () => {
  const session = await startSession();
  const [sqlite] = session.services.database.filesByName.values();
  sqlite.run('DROP TABLE local_values');

  await expect(restartApp(session)).rejects.toThrow('no such table');

  expect(session.services.database.openCount).toBe(0);
});

test('deletes the database at the next sync when the response to a deletion is lost', async () => {
  const session = await startSession();
  failNextRequest(session, 'timeout');
  await expect(session.authStore.getState().deleteAccount()).rejects.toThrow('timeout');
  failNextRequest(session, 'unauthorized');

  await session.syncStore.getState().syncInBackground();

  expect(session.services.database.filesByName.size).toBe(0);
});

describe.each([
  ['throws', () => Promise.reject(new Error('Could not decrypt the value'))],
  ['holds invalid JSON', () => Promise.resolve('{"token":')],
])('when the secure store %s', (_title, getItem) => {
  async function restartWithQueuedChange() {
    const session = await startSession();
    failNextRequest(session, 'timeout');
    await changeRest(session, 120);
    session.services.secureStore.getItem = getItem;
    return restartApp(session);
  }

  test('starts signed out', async () => {
    const { authStore } = await restartWithQueuedChange();

    expect(authStore.getState()).toMatchObject({ isRestored: true, credentials: null });
  });

  test('sends the queue at the next sign-in', async () => {
    const session = await restartWithQueuedChange();

    await signIn(session);

    expect(getServerRest(session)).toBe(120);
  });
});

describe('a change that SQLite cannot write', () => {
  async function startWithFailedWrite() {
    const session = await startSession();
    session.services.database.isFull = true;
    const onResult = await changeRest(session, 120);
    session.services.database.isFull = false;
    return { session, onResult };
  }

  test('shows an error and no change', async () => {
    const { session } = await startWithFailedWrite();

    expect([getReport(session).error.code, getLocalRest(session)]).toEqual(['device_error', 45]);
  });

  test('resolves as saved after Retry', async () => {
    const { session, onResult } = await startWithFailedWrite();

    await answerReport(session, 'retryError');

    expect(onResult).toHaveBeenCalledWith(true);
  });

  test('resolves as unsaved when its error is dismissed', async () => {
    const { session, onResult } = await startWithFailedWrite();

    await answerReport(session, 'dismissError');

    expect(onResult).toHaveBeenCalledWith(false);
  });

  test('cannot be retried after signing out', async () => {
    const { session } = await startWithFailedWrite();

    await session.authStore.getState().signOut();

    expect(getReport(session)).toBeNull();
  });
});

describe('a request whose download fails', () => {
  async function startWithFailedDownload() {
    const session = await startSession();
    session.server.setRoutes({
      'POST /plan/restart'() {
        session.server.saveChanges([
          createUpsert('exercisePreference', { ...SAVED_PREFERENCE, restSec: 30 }),
        ]);
        failNextRequest(session, 'timeout');
        return {};
      },
    });
    const { sendSyncedRequest } = session.authStore.getState();
    const onResult = await observeResult(sendSyncedRequest({ url: '/plan/restart', data: {} }));
    return { session, onResult };
  }

  test('succeeds on Retry without being sent again', async () => {
    const { session, onResult } = await startWithFailedDownload();

    await answerReport(session, 'retryError');

    expect(onResult).toHaveBeenCalledWith({});
    expect(session.server.listRequestBodies('POST /plan/restart')).toHaveLength(1);
  });

  test('downloads in the background when its error is dismissed', async () => {
    const { session } = await startWithFailedDownload();

    await answerReport(session, 'dismissError');

    expect(getLocalRest(session)).toBe(30);
  });
});
