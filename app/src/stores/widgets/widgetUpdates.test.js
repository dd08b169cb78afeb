import { restartApp, startSession } from '@kilomile/test/app/storeSession.js';
import { NOW, TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { RUN_SETTINGS } from '@kilomile/test/factories/recordedRuns.js';
import { buildFixes } from '@kilomile/test/factories/tracks.js';
import { buildSetLog, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { PROFILE_ID, createUpsert } from '@kilomile/domain';
import { createStores } from '../createStores.js';

const OPEN_WORKOUT = buildWorkout({ state: 'inProgress', startedAt: NOW });
const REST = { sessionId: 'workout', exerciseId: 'bench-press', startedAt: NOW, restSec: 90 };

const waitForUpdates = () => jest.advanceTimersByTimeAsync(500);
const listWidgetTitles = ({ services }) =>
  services.homeWidget.timelines.at(-1).map((entry) => entry.title);

async function downloadChanges(phone, changes) {
  phone.server.saveChanges(changes);
  await phone.syncStore.getState().syncInBackground();
}

/** Returns a phone with a workout in progress, whose fakes have recorded nothing yet. */
async function startWorkout() {
  const phone = await restartApp(await startSession());
  await downloadChanges(phone, [
    createUpsert('profile', { ...buildProfile(), id: PROFILE_ID }),
    createUpsert('session', OPEN_WORKOUT),
  ]);
  await phone.syncStore.getState().saveStreakCheckpoint(TODAY);
  await waitForUpdates();
  phone.services.homeWidget.timelines.length = 0;
  phone.services.liveActivity.updates.length = 0;
  return phone;
}

/** At this speed, the tracked distance changes every three seconds. */
async function sendFixEachSecond({ services }, range) {
  for (const fix of buildFixes({ startMs: Date.parse(NOW), speedMPerSec: 6, ...range })) {
    services.clock.setClock({ now: fix.timestampMs });
    await services.location.sendFixes([fix]);
  }
}

test('updates the live activity once for a set and its rest', async () => {
  const phone = await startWorkout();

  await downloadChanges(phone, [createUpsert('setLog', buildSetLog())]);
  await phone.restTimerStore.getState().startRest(REST);
  await waitForUpdates();

  expect(phone.services.liveActivity.updates).toMatchObject([
    { detail: 'Set 2 of 3 · 60 kg × 8', figure: { label: 'rest' } },
  ]);
});

test('sends no timeline for a change that the widget does not show', async () => {
  const phone = await startWorkout();

  await downloadChanges(phone, [createUpsert('session', { ...OPEN_WORKOUT, note: 'Busy gym' })]);
  await waitForUpdates();

  expect(phone.services.homeWidget.timelines).toEqual([]);
});

test('updates without the delay on a clock tick, as when the phone is locked', async () => {
  const phone = await startWorkout();

  await phone.restTimerStore.getState().startRest(REST);
  phone.clockStore.getState().refreshClock();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.services.liveActivity.updates).toMatchObject([{ figure: { label: 'rest' } }]);
});

test('sends the timeline again in a new time zone', async () => {
  const phone = await startWorkout();

  phone.services.clock.setClock({ timeZone: 'Europe/Berlin' });
  phone.clockStore.getState().refreshClock();
  await waitForUpdates();

  expect(listWidgetTitles(phone)[0]).toBe('Upper body');
});

test('updates a run every five seconds', async () => {
  const phone = await startWorkout();
  await phone.recordingStore.getState().prepareRun({ session: null, ...RUN_SETTINGS });
  await waitForUpdates();
  await phone.recordingStore.getState().startRun();
  await sendFixEachSecond(phone, { endSec: 12 });
  phone.services.liveActivity.updates.length = 0;

  await sendFixEachSecond(phone, { startSec: 13, startM: 78, endSec: 42 });

  expect(phone.services.liveActivity.updates).toHaveLength(6);
});

test('ends the live activity when another phone finishes the workout', async () => {
  const phone = await startWorkout();

  await downloadChanges(phone, [createUpsert('session', { ...OPEN_WORKOUT, state: 'done' })]);
  await waitForUpdates();

  expect(phone.services.liveActivity.updates).toEqual([null]);
});

test('ends a live activity that is left over after a restart', async () => {
  const phone = await startWorkout();
  phone.services.clock.setClock({ now: '2027-01-04T15:00:00Z' });

  await restartApp(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.services.liveActivity.updates).toEqual([null]);
});

test.each(['signOut', 'deleteAccount'])(
  'clears the widget and the live activity on %s',
  async (actionName) => {
    const phone = await startWorkout();

    await phone.authStore.getState()[actionName]();
    await waitForUpdates();

    expect(listWidgetTitles(phone)).toEqual(['Open Kilomile']);
    expect(phone.services.liveActivity.updates).toEqual([null]);
  },
);

test('keeps the widget while the stored session has not been restored', async () => {
  const { services } = await startWorkout();

  createStores(services).clockStore.getState().refreshClock();
  await waitForUpdates();

  expect(services.homeWidget.timelines).toEqual([]);
});

test('reports a series of failures once', async () => {
  const { services, errorStore, restTimerStore } = await startWorkout();
  const showError = jest.fn();
  errorStore.setState({ showError });
  jest.spyOn(services.liveActivity, 'showContent').mockRejectedValue(new Error('native failure'));

  await restTimerStore.getState().startRest(REST);
  await waitForUpdates();
  await restTimerStore.getState().adjustRest(1);
  await waitForUpdates();

  expect(showError).toHaveBeenCalledTimes(1);
});
