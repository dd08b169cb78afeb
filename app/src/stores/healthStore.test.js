import { restartApp, signIn, startSession } from '@kilomile/test/app/storeSession.js';
import { buildHealthWorkout } from '@kilomile/test/factories/healthRecords.js';

const getStore = (phone) => phone.healthStore.getState();
const listServerDistancesKm = ({ server }) =>
  Object.values(server.records.runLog).map(({ distanceKm }) => distanceKm);
const LATER_RUN = buildHealthWorkout({
  id: 'later',
  startedAt: '2027-01-04T08:15:00Z',
  distanceKm: 5,
});

async function readChanges(phone) {
  await getStore(phone).readChanges();
  await phone.syncStore.getState().syncInBackground();
}

async function connectSource(phone) {
  await getStore(phone).connectSource();
  await readChanges(phone);
}

/** Returns a phone that has read one run of 6 km. */
async function startConnectedSession() {
  const phone = await startSession();
  phone.services.health.saveWorkout(buildHealthWorkout());
  await connectSource(phone);
  return phone;
}

test('reads nothing before the opt-in, also with permission', async () => {
  const phone = await startSession();
  phone.services.health.access = 'granted';
  phone.services.health.saveWorkout(buildHealthWorkout());

  await readChanges(phone);

  expect(listServerDistancesKm(phone)).toEqual([]);
});

test('reads a new run after a restart', async () => {
  const phone = await restartApp(await startConnectedSession());
  phone.services.health.saveWorkout(LATER_RUN);

  await readChanges(phone);

  expect(listServerDistancesKm(phone)).toEqual([6, 5]);
});

test('doubles nothing when the token has expired', async () => {
  const phone = await startConnectedSession();
  phone.services.health.saveWorkout(LATER_RUN);
  phone.services.health.expireTokens();

  await readChanges(phone);

  expect(listServerDistancesKm(phone)).toEqual([6, 5]);
});

test('catches up once revoked access is allowed again', async () => {
  const phone = await startConnectedSession();
  phone.services.health.access = 'denied';
  phone.services.health.saveWorkout(LATER_RUN);
  await readChanges(phone);

  await connectSource(phone);

  expect(listServerDistancesKm(phone)).toEqual([6, 5]);
});

test('does not restore a deleted run after a reinstall', async () => {
  const phone = await startConnectedSession();
  const { dispatchOperation, syncNow } = phone.syncStore.getState();
  await dispatchOperation('deleteSessionLog', { sessionId: 'health-watch', setLogIds: [] });
  await syncNow();
  await phone.syncStore.getState().closeAccount({ shouldDelete: true });
  await signIn(phone);
  phone.services.health.saveWorkout(LATER_RUN);

  await connectSource(phone);

  expect(listServerDistancesKm(phone)).toEqual([5]);
});

test('follows the deletion of a run that is months old', async () => {
  const session = await startConnectedSession();
  session.services.clock.setClock({ now: '2027-04-05T09:00:00Z' });
  const phone = await restartApp(session);
  phone.services.health.deleteRecord('watch');

  await readChanges(phone);

  expect(listServerDistancesKm(phone)).toEqual([]);
});

test('logs a run while offline', async () => {
  const phone = await startConnectedSession();
  phone.services.network.setIsOnline(false);
  phone.services.health.saveWorkout(LATER_RUN);

  await getStore(phone).readChanges();

  expect(phone.recordStore.getState().records.runLog['health-later'].distanceKm).toBe(5);
});

test('loses nothing in a read that fails', async () => {
  const phone = await startConnectedSession();
  phone.services.health.saveWorkout(LATER_RUN);
  jest.spyOn(phone.services.health, 'readChanges').mockRejectedValueOnce(new Error('locked'));
  await readChanges(phone);

  await readChanges(phone);

  expect(listServerDistancesKm(phone)).toEqual([6, 5]);
});

test('stays disconnected when the athlete disconnects during a read', async () => {
  const phone = await startConnectedSession();
  jest.spyOn(phone.services.health, 'readChanges').mockImplementationOnce(async () => {
    await getStore(phone).disconnectSource();
    return { workouts: [LATER_RUN], weights: [], deletedIds: [], token: null };
  });

  await readChanges(phone);

  expect(phone.recordStore.getState().localValues.healthConnection).toBeNull();
  expect(listServerDistancesKm(phone)).toEqual([6]);
});
