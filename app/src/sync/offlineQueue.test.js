import { createUpsert } from '@kilomile/domain';
import {
  SAVED_PREFERENCE,
  runErrorAction,
  changeRest,
  failNextRequest,
  getLocalRestSec,
  getReport,
  getServerRestSec,
  restartApp,
  signIn,
  startSession,
} from '@kilomile/test/app/storeSession.js';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';

/** Refuses as the server does a payload that fails validation: without its copies of the records. */
function refuseNextBatch({ services }) {
  jest.spyOn(services.api, 'sendRequest').mockImplementationOnce(async ({ data }) => ({
    cursor: data.cursor,
    changedRecords: [],
    operationResults: data.operations.map(({ id }) => ({
      id,
      status: 'refused',
      error: { code: 'invalid_input', message: 'Refused.' },
      serverRecords: [],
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

  expect(getLocalRestSec(await restartApp(session))).toBe(120);
});

test('sends queued changes in order after reconnecting', async () => {
  const session = await startSession();
  session.services.network.setIsOnline(false);
  await changeRest(session, 120);
  await changeRest(session, 75);
  session.services.network.setIsOnline(true);

  await session.syncStore.getState().syncNow();

  expect(getServerRestSec(session)).toBe(75);
});

test('retries two seconds after a server error', async () => {
  const session = await startSession();
  failNextRequest(session, 'server_error');
  await changeRest(session, 120);

  await jest.advanceTimersByTimeAsync(2000);

  expect(getServerRestSec(session)).toBe(120);
});

test('reports a refusal only once', async () => {
  const session = await startWithRefusal();
  await runErrorAction(session, 'dismissError');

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

  await runErrorAction(session, 'dismissError');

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

  expect(getServerRestSec(session)).toBe(45);
});

test('sends a later change to another record after a refusal', async () => {
  const session = await startWithRefusal();

  await changeRest(session, 75, 'push-up');

  expect(getServerRestSec(session, 'push-up')).toBe(75);
});

test('sends a refused change again on Retry', async () => {
  const session = await startWithRefusal();

  await runErrorAction(session, 'retryError');

  expect(getServerRestSec(session)).toBe(120);
});

test("restores the server's copy on Discard, without a connection", async () => {
  const session = await startWithRefusal();
  session.services.network.setIsOnline(false);

  await runErrorAction(session, 'discardError');

  expect(getLocalRestSec(session)).toBe(45);
});

test('removes a record that the server never had on Discard', async () => {
  const session = await startSession();
  refuseNextBatch(session);
  await changeRest(session, 75, 'push-up');

  await runErrorAction(session, 'discardError');

  expect(Object.keys(session.recordStore.getState().records.exercisePreference)).toEqual(['plank']);
});

test('stores a record of a type that it does not know', async () => {
  const { services, syncStore } = await startSession();
  jest.spyOn(services.api, 'sendRequest').mockResolvedValueOnce({
    cursor: 2,
    operationResults: [],
    changedRecords: [createUpsert('swimLog', { id: 'first', lapCount: 40 })],
  });

  await syncStore.getState().syncNow();

  const rows = await syncStore
    .getState()
    .runQuery((connection) =>
      connection.getAllAsync("SELECT value FROM records WHERE type = 'swimLog'"),
    );
  expect(rows).toEqual([{ value: '{"id":"first","lapCount":40}' }]);
});

test('syncs again two seconds after the server left the plan due', async () => {
  const session = await startSession();
  jest.spyOn(session.services.api, 'sendRequest').mockResolvedValueOnce({
    cursor: 1,
    operationResults: [],
    changedRecords: [],
    isPlanDue: true,
  });
  await session.syncStore.getState().syncNow();
  session.server.saveChanges([
    createUpsert('exercisePreference', { ...SAVED_PREFERENCE, restSec: 30 }),
  ]);

  await jest.advanceTimersByTimeAsync(2000);

  expect(getLocalRestSec(session)).toBe(30);
});

describe('a queue of more than one batch', () => {
  async function startWithLongQueue() {
    const session = await startSession();
    session.services.network.setIsOnline(false);
    for (let restSec = 100; restSec <= 300; restSec += 1) await changeRest(session, restSec);
    session.services.network.setIsOnline(true);
    return session;
  }

  test('is sent in order by one sync', async () => {
    const session = await startWithLongQueue();

    await session.syncStore.getState().syncNow();

    expect(getServerRestSec(session)).toBe(300);
  });

  test('is held back by a refusal in its first batch', async () => {
    const session = await startWithLongQueue();
    refuseNextBatch(session);

    await session.syncStore.getState().syncNow();

    expect(getServerRestSec(session)).toBe(45);
  });

  test('still shows its last change when the connection drops between batches', async () => {
    const session = await startWithLongQueue();
    session.recordStore.subscribe(() => session.services.network.setIsOnline(false));

    await session.syncStore.getState().syncInBackground();

    expect([getServerRestSec(session), getLocalRestSec(session)]).toEqual([299, 300]);
  });
});

test('says what a refused operation changed', async () => {
  const session = await startSession();
  const { dispatchOperation, syncNow } = session.syncStore.getState();

  await dispatchOperation('saveWeighIn', { date: '2028-01-04', weightKg: 79 });
  await syncNow();

  expect(getReport(session).subject).toBe('a weigh-in');
});

test('restores the latest server copy on Discard', async () => {
  const session = await startWithRefusal();
  session.server.saveChanges([
    createUpsert('exercisePreference', { ...SAVED_PREFERENCE, restSec: 30 }),
  ]);
  await session.syncStore.getState().syncNow();

  await runErrorAction(session, 'discardError');

  expect(getLocalRestSec(session)).toBe(30);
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

test('ignores a weigh-in that release 1.0.0 dated in the future', async () => {
  const { server, services, recordStore, syncStore } = await startSession();
  const { dispatchOperation, syncNow } = syncStore.getState();
  await dispatchOperation('createProfile', { date: TODAY, changes: buildProfile() });
  server.saveChanges([
    createUpsert('weighIn', { id: '2028-01-04', date: '2028-01-04', weightKg: 90 }),
  ]);
  await syncNow();
  services.network.setIsOnline(false);

  await dispatchOperation('saveWeighIn', { date: TODAY, weightKg: 79 });

  expect(recordStore.getState().records.profile.profile.weightKg).toBe(79);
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

    expect([getReport(session).error.code, getLocalRestSec(session)]).toEqual(['device_error', 45]);
  });

  test('resolves as saved after Retry', async () => {
    const { session, onResult } = await startWithFailedWrite();

    await runErrorAction(session, 'retryError');

    expect(onResult).toHaveBeenCalledWith(true);
  });

  test('resolves as unsaved when its error is dismissed', async () => {
    const { session, onResult } = await startWithFailedWrite();

    await runErrorAction(session, 'dismissError');

    expect(onResult).toHaveBeenCalledWith(false);
  });

  test('cannot be retried after signing out', async () => {
    const { session } = await startWithFailedWrite();

    await session.authStore.getState().signOut();

    expect(getReport(session)).toBeNull();
  });
});
