import { getRecordedRunDefaults } from '@kilomile/domain';
import { CREDENTIALS } from '@kilomile/test/app/memoryServer.js';
import { restartApp, signIn, startSession } from '@kilomile/test/app/storeSession.js';
import { RUN_SETTINGS, buildGuidedSession } from '@kilomile/test/factories/recordedRuns.js';
import { buildFixes } from '@kilomile/test/factories/tracks.js';
import { createStores } from '../createStores.js';

// No screen is mounted in these tests. Runs go at 3 m/s, and start five minutes before midnight.
const START_MS = Date.parse('2027-01-04T23:55:00Z');

const getStore = (phone) => phone.recordingStore.getState();
const readTotals = (phone) => {
  const { durationSec, recording } = getStore(phone).measurements;
  return { durationSec, distanceKm: recording?.measuredKm };
};

function setRunClock({ services }, elapsedSec) {
  services.clock.setClock({ now: START_MS + elapsedSec * 1000 });
}

async function startRun({ session = null, access = 'granted' } = {}) {
  const phone = await startSession();
  phone.services.location.access = access;
  setRunClock(phone, 0);
  await getStore(phone).prepareRun({ session, ...RUN_SETTINGS });
  await jest.advanceTimersByTimeAsync(0);
  await getStore(phone).startRun();
  return phone;
}

function sendFixes(phone, range) {
  setRunClock(phone, range.endSec);
  return phone.services.location.sendFixes(buildFixes({ startMs: START_MS, ...range }));
}

function reopenApp(phone, elapsedSec) {
  phone.services.speech.stopSession();
  setRunClock(phone, elapsedSec);
  return restartApp(phone);
}

async function saveRun(phone) {
  await getStore(phone).finishRun();
  const { openRun, measurements } = getStore(phone);
  const logId = await getStore(phone).saveRun(getRecordedRunDefaults(openRun, measurements));
  await phone.syncStore.getState().syncInBackground();
  return logId;
}

async function countRows({ syncStore }, table) {
  const rows = await syncStore
    .getState()
    .runQuery((connection) => connection.getAllAsync(`SELECT 1 FROM ${table}`));
  return rows.length;
}

test('logs a run across midnight once, on its starting day', async () => {
  const phone = await startRun();
  await sendFixes(phone, { endSec: 600 });

  await saveRun(phone);

  expect(Object.values(phone.server.records.runLog)).toMatchObject([
    { date: '2027-01-04', distanceKm: 1.8, durationSec: 600, source: 'recording' },
  ]);
});

test('keeps the open run when another is started', async () => {
  const phone = await startRun();
  await sendFixes(phone, { endSec: 100 });

  await getStore(phone).prepareRun({ session: buildGuidedSession(), ...RUN_SETTINGS });

  expect(getStore(phone)).toMatchObject({
    openRun: { session: null },
    status: { phase: 'running', activeSec: 100 },
  });
});

test('stops tracking at sign-out', async () => {
  const phone = await startRun();

  await phone.authStore.getState().signOut();

  expect(phone.services.location.isUpdating).toBe(false);
});

test('shows another account nothing of a run that was open at sign-out', async () => {
  const phone = await startRun();
  await phone.authStore.getState().signOut();
  phone.server.setRoutes({ 'POST /auth/verify': () => ({ ...CREDENTIALS, userId: 'other-user' }) });
  await signIn(phone);

  await sendFixes(phone, { endSec: 100 });

  expect([getStore(phone).openRun, await countRows(phone, 'run_fixes')]).toEqual([null, 0]);
});

test('keeps a run that was open at sign-out for its own account', async () => {
  const phone = await startRun();
  await sendFixes(phone, { endSec: 100 });
  await phone.authStore.getState().signOut();
  setRunClock(phone, 7200);
  await signIn(phone);

  await getStore(phone).finishRun();

  expect(readTotals(phone)).toEqual({ durationSec: 100, distanceKm: 0.3 });
});

test('bridges the two minutes in which the app was killed', async () => {
  const killedPhone = await startRun();
  await sendFixes(killedPhone, { endSec: 100 });
  const phone = await reopenApp(killedPhone, 220);

  await getStore(phone).resumeRun();
  await sendFixes(phone, { startSec: 220, endSec: 300 });
  await getStore(phone).finishRun();

  expect(readTotals(phone)).toEqual({ durationSec: 300, distanceKm: 0.9 });
});

test('counts an hour in which the app was killed as a pause', async () => {
  const killedPhone = await startRun();
  await sendFixes(killedPhone, { endSec: 100 });
  const phone = await reopenApp(killedPhone, 3700);

  await getStore(phone).resumeRun();
  await sendFixes(phone, { startSec: 3700, endSec: 3800 });
  await getStore(phone).finishRun();

  expect(readTotals(phone)).toEqual({ durationSec: 200, distanceKm: 0.6 });
});

test('finishes a killed treadmill run at the last time the app was running', async () => {
  const killedPhone = await startRun({ access: 'denied' });
  setRunClock(killedPhone, 1200);
  const phone = await reopenApp(killedPhone, 86_400);

  await getStore(phone).finishRun();

  expect(readTotals(phone).durationSec).toBe(1200);
});

describe('when the system restarts a killed app for its location task alone', () => {
  async function restartLocationTask() {
    const killedPhone = await startRun();
    await sendFixes(killedPhone, { endSec: 100 });
    killedPhone.services.speech.stopSession();
    return { ...killedPhone, ...createStores(killedPhone.services) };
  }

  test('stores the fixes', async () => {
    const phone = await restartLocationTask();

    await sendFixes(phone, { startSec: 131, endSec: 160 });

    expect(await countRows(phone, 'run_fixes')).toBe(131);
  });

  test('still offers Resume or Finish', async () => {
    const phone = await restartLocationTask();

    await sendFixes(phone, { startSec: 131, endSec: 160 });

    expect(getStore(phone).isInterrupted).toBe(true);
  });

  test('finishes with what was run meanwhile', async () => {
    const phone = await restartLocationTask();
    await sendFixes(phone, { startSec: 131, endSec: 350 });
    await sendFixes(phone, { startSec: 351, endSec: 600 });

    await getStore(phone).finishRun();

    expect(readTotals(phone).distanceKm).toBeCloseTo(1.8, 1);
  });

  test('stops tracking after five minutes without movement', async () => {
    const phone = await restartLocationTask();
    const standing = { startM: 300, speedMPerSec: 0 };

    await sendFixes(phone, { startSec: 131, endSec: 350, ...standing });
    await sendFixes(phone, { startSec: 351, endSec: 410, ...standing });

    expect(phone.services.location.isUpdating).toBe(false);
  });
});

test('retries a failed write of fixes with the next batch', async () => {
  const phone = await startRun();
  phone.services.database.isFull = true;
  await sendFixes(phone, { startSec: 1, endSec: 5 });
  phone.services.database.isFull = false;

  await sendFixes(phone, { startSec: 6, endSec: 10 });

  expect(await countRows(phone, 'run_fixes')).toBe(10);
});

test('stops tracking 15 minutes into a pause', async () => {
  const phone = await startRun();
  await getStore(phone).pauseRun();

  await sendFixes(phone, { startSec: 900, endSec: 900 });

  expect(phone.services.location.isUpdating).toBe(false);
});

test('speaks the next step of a timed run', async () => {
  const phone = await startRun({ session: buildGuidedSession(), access: 'denied' });

  setRunClock(phone, 600);

  expect(phone.services.speech.spokenTexts.at(-1)).toBe('Fast, 2 of 2. 3 minutes. Speed 12.0.');
});

test('only vibrates at a step while muted', async () => {
  const phone = await startRun({ session: buildGuidedSession() });
  const { haptics, speech } = phone.services;
  await phone.syncStore.getState().saveLocalValues({ isRunVoiceMuted: true });

  setRunClock(phone, 300);

  expect([speech.spokenTexts.length, haptics.playVibration.mock.calls.length]).toEqual([1, 2]);
});

test('shows the route of a run that was saved offline', async () => {
  const phone = await startRun();
  phone.services.network.setIsOnline(false);
  await sendFixes(phone, { endSec: 100 });

  const route = await getStore(phone).loadRoute(await saveRun(phone));

  expect(route).toEqual([
    {
      isWork: false,
      coordinates: [
        [-30, 45],
        [-30, 45.0027],
      ],
    },
  ]);
});

test('leaves no position on the phone once a run is deleted', async () => {
  const phone = await startRun();
  await sendFixes(phone, { endSec: 100 });
  const sessionId = await saveRun(phone);

  await phone.syncStore
    .getState()
    .dispatchOperation('deleteSessionLog', { sessionId, setLogIds: [] });

  expect([await countRows(phone, 'run_fixes'), await countRows(phone, 'run_routes')]).toEqual([
    0, 0,
  ]);
});

test('logs a ride in a run’s place as an activity', async () => {
  const phone = await startRun({ session: buildGuidedSession({ workoutType: 'ride' }) });
  setRunClock(phone, 1800);

  await saveRun(phone);

  expect(phone.server.records.activityLog).toMatchObject({
    'guided-run': { type: 'ride', durationMin: 30 },
  });
});
