import { createUpsert } from '@kilomile/domain';
import { CREDENTIALS } from '@kilomile/test/app/memoryServer.js';
import {
  SAVED_PREFERENCE,
  runErrorAction,
  changeRest,
  failNextRequest,
  getLocalRestSec,
  getServerRestSec,
  observeResult,
  restartApp,
  signIn,
  startSession,
} from '@kilomile/test/app/storeSession.js';
import { createStores } from './createStores.js';

test('sends the queue at the next sign-in after a 401', async () => {
  const session = await startSession();
  failNextRequest(session, 'unauthorized');
  await changeRest(session, 120);

  await signIn(session);

  expect(getServerRestSec(session)).toBe(120);
});

test('never sends the queue as another account', async () => {
  const session = await startSession();
  failNextRequest(session, 'unauthorized');
  await changeRest(session, 120);
  session.server.setRoutes({
    'POST /auth/verify': () => ({ ...CREDENTIALS, userId: 'other-user' }),
  });

  await signIn(session);

  expect([getLocalRestSec(session), getServerRestSec(session)]).toEqual([45, 45]);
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

  expect(getLocalRestSec(reinstalledSession)).toBe(45);
});

test('leaves no connection open after a failed start', async () => {
  const session = await startSession();
  const [sqlite] = session.services.database.filesByName.values();
  sqlite.run('DROP TABLE local_values');

  await expect(restartApp(session)).rejects.toThrow('no such table');

  expect(session.services.database.openCount).toBe(0);
});

test('deletes the database when a sync finds the account deleted', async () => {
  const session = await startSession();
  failNextRequest(session, 'account_deleted');

  await changeRest(session, 120);

  expect(session.services.database.filesByName.size).toBe(0);
});

test('keeps the database when a deletion meets an expired token', async () => {
  const session = await startSession();
  failNextRequest(session, 'unauthorized');

  await expect(session.authStore.getState().deleteAccount()).rejects.toThrow('unauthorized');

  expect(session.services.database.filesByName.size).toBe(1);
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

    expect(getServerRestSec(session)).toBe(120);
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

    await runErrorAction(session, 'retryError');

    expect(onResult).toHaveBeenCalledWith({});
    expect(session.server.listRequestBodies('POST /plan/restart')).toHaveLength(1);
  });

  test('downloads in the background when its error is dismissed', async () => {
    const { session } = await startWithFailedDownload();

    await runErrorAction(session, 'dismissError');

    expect(getLocalRestSec(session)).toBe(30);
  });
});
