import {
  createOpenRun,
  createRecordedRunOperation,
  createRoute,
  createTracker,
  endOpenRunStep,
  findMaxBy,
  finishOpenRun,
  getRunPhase,
  getRunStatus,
  listTrackPoints,
  measureRun,
  measureUntrackedSec,
  pauseOpenRun,
  resumeOpenRun,
  trackFixes,
} from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createRunGuide } from './runGuide.js';
import { createRunStorage } from './runStorage.js';

// Without fixes, the run is stored this often, to record until when the app was running.
const HEARTBEAT_INTERVAL_MS = 15_000;
// If the app was closed for longer, that time becomes a pause.
const MAX_INTERRUPTION_MS = 5 * 60_000;
// GPS stays on before the start and during a pause, so that it has a signal when the run goes on.
const IDLE_LOCATION_TIMEOUT_MS = 15 * 60_000;

const INITIAL_STATE = {
  openRun: null,
  status: null,
  measurements: null,
  locationAccess: null,
  isInterrupted: false,
};

function measureFinishedRun(openRun, { track, fixesByTime }) {
  return {
    ...measureRun({ openRun, points: listTrackPoints(track) }),
    untrackedSec: measureUntrackedSec(openRun, [...fixesByTime.values()]),
  };
}

/**
 * The run that is being recorded. It needs no mounted screen.
 *   openRun         from `createOpenRun`, or null
 *   status          from `getRunStatus`; it changes about once a second
 *   measurements    from `measureRun`, with its `untrackedSec`, once the run is finished
 *   locationAccess  the last answer of the location service, or null
 *   isInterrupted   true from when the app was killed while running until Resume or Finish
 */
export function createRecordingStore({ services, ...stores }) {
  const { clock, device, location } = services;
  const { authStore, errorStore, recordStore, syncStore } = stores;
  const { runBackgroundTask } = errorStore.getState();
  const storage = createRunStorage(stores);
  const guide = createRunGuide({ services, ...stores });
  const enqueueLocationTask = pLimit(1);
  let tracker = createTracker();
  let latestFix = null;
  let lastActivityMs = 0;
  let runLoad = null;

  const getNowMs = () => clock.getNow().getTime();
  const getLastMovementMs = () => tracker.track.points.at(-1)?.timestampMs ?? 0;
  const isInterruptionLong = () => getNowMs() - lastActivityMs > MAX_INTERRUPTION_MS;

  return createStore((set, get) => {
    const getPhase = () => get().openRun && getRunPhase(get().openRun);
    const getRunTimeMs = () => (get().isInterrupted ? lastActivityMs : getNowMs());

    function calculateStatus(openRun, nowMs) {
      return getRunStatus(
        { openRun, points: tracker.track.points },
        { nowMs, latestFix, previousStatus: get().status },
      );
    }

    function showRun(openRun, { isInterrupted = false } = {}) {
      const status = calculateStatus(openRun, isInterrupted ? lastActivityMs : getNowMs());
      const measurements = openRun.isFinished ? measureFinishedRun(openRun, tracker) : null;
      set({ openRun, status, measurements, isInterrupted });
    }

    function storeRun() {
      lastActivityMs = getNowMs();
      return storage.storeRun(get().openRun, lastActivityMs);
    }

    function refreshStatus() {
      const { openRun, isInterrupted } = get();
      if (!openRun) return;

      const status = calculateStatus(openRun, getRunTimeMs());
      // The signal also changes when location is switched off or on without leaving the app.
      if (status.signal !== get().status.signal)
        runBackgroundTask(async () => set({ locationAccess: await location.getAccess() }));
      if (!isDeepEqual(status, get().status)) set({ status });
      if (isInterrupted) return;

      guide.playCues(openRun, status);
      if (status.phase === 'running' && getNowMs() - lastActivityMs >= HEARTBEAT_INTERVAL_MS)
        storeRun();
    }

    function needsLocation() {
      const { openRun, isInterrupted } = get();
      if (!openRun?.usesLocation || openRun.isFinished || isInterrupted) return false;
      return getPhase() === 'running' || getNowMs() - lastActivityMs < IDLE_LOCATION_TIMEOUT_MS;
    }

    /** Starts or stops the location updates, whichever the run now needs. */
    function updateLocation({ shouldAsk = false } = {}) {
      return runBackgroundTask(() =>
        enqueueLocationTask(async () => {
          if (!needsLocation()) return location.stopUpdates();
          const locationAccess = await (shouldAsk
            ? location.requestAccess()
            : location.getAccess());
          set({ locationAccess });
          if (locationAccess === 'granted') await location.startUpdates();
        }),
      );
    }

    function continueRun(openRun) {
      showRun(openRun);
      const runWrite = storeRun();
      guide.startGuiding(get().status, refreshStatus);
      refreshStatus();
      return runWrite;
    }

    async function suspendRun(openRun) {
      guide.stopGuiding(openRun.isFinished ? 'Finished.' : 'Paused.');
      showRun(openRun);
      await Promise.all([storeRun(), updateLocation()]);
    }

    function closeRun() {
      if (!get().openRun) return;
      guide.stopGuiding();
      tracker = createTracker();
      latestFix = null;
      set(INITIAL_STATE);
      updateLocation();
    }

    async function loadRun(credentials) {
      const storedRun = await storage.loadRun();
      if (!storedRun || authStore.getState().credentials !== credentials) return;
      const { openRun, savedAtMs, fixes } = storedRun;
      tracker = createTracker(fixes);
      lastActivityMs = Math.max(savedAtMs, getLastMovementMs());
      showRun(openRun, { isInterrupted: getRunPhase(openRun) === 'running' });
    }

    async function receiveFixes(fixes) {
      // Android can restart a killed app for its location task alone.
      if (!authStore.getState().isRestored) await authStore.getState().restoreSession();
      await runLoad;

      const { openRun, isInterrupted } = get();
      const canTrack = isInterrupted ? !isInterruptionLong() : needsLocation();
      if (!canTrack) return updateLocation();

      latestFix = findMaxBy([latestFix ?? fixes[0], ...fixes], (fix) => fix.timestampMs);
      const newFixes = trackFixes(tracker, openRun, fixes);
      lastActivityMs = Math.max(lastActivityMs, getLastMovementMs());
      refreshStatus();
      if (newFixes.length > 0) await storage.storeFixes(newFixes);
    }

    // A run belongs to its account: it waits in that account's database for the next sign-in.
    authStore.subscribe(({ credentials }, previousState) => {
      if (credentials === previousState.credentials) return;
      closeRun();
      if (credentials) runLoad = runBackgroundTask(() => loadRun(credentials));
    });
    location.setFixListener(receiveFixes);

    return {
      ...INITIAL_STATE,
      refreshStatus,
      storeRoute: storage.storeRoute,
      updateLocation,

      /** Opens a run in its ready phase, with the `fields` of `createOpenRun`. An open run stays. */
      async prepareRun(fields) {
        await runLoad;
        // The first load may have failed, and a stored run must never be replaced.
        if (!get().openRun) await loadRun(authStore.getState().credentials);
        if (get().openRun && getPhase() !== 'ready') return;
        await storage.clearFixes();
        lastActivityMs = getNowMs();
        set({ locationAccess: null });
        showRun(createOpenRun({ id: device.createId(), ...fields }));
        updateLocation({ shouldAsk: true });
      },

      /** Closes a run that was never started. */
      cancelReadyRun() {
        if (getPhase() === 'ready') closeRun();
      },

      setUsesLocation(usesLocation) {
        showRun({ ...get().openRun, usesLocation });
        return updateLocation({ shouldAsk: true });
      },

      /** Without precise location, the run is a timed one. */
      startRun() {
        const { openRun, locationAccess, resumeRun } = get();
        showRun({ ...openRun, usesLocation: openRun.usesLocation && locationAccess === 'granted' });
        return resumeRun();
      },

      async resumeRun() {
        const { openRun, isInterrupted } = get();
        const nowMs = getNowMs();
        const earlierRun =
          isInterrupted && isInterruptionLong() ? pauseOpenRun(openRun, lastActivityMs) : openRun;
        const runWrite = continueRun(resumeOpenRun(earlierRun, { nowMs, today: clock.getToday() }));
        await Promise.all([runWrite, updateLocation({ shouldAsk: true })]);
      },

      pauseRun: () => suspendRun(pauseOpenRun(get().openRun, getRunTimeMs())),
      finishRun: () => suspendRun(finishOpenRun(get().openRun, getRunTimeMs())),

      /** Does nothing in a step's first second, so that a double tap skips one step. */
      async skipStep() {
        refreshStatus();
        const { openRun, status } = get();
        if (!(status.step?.elapsedSec > 0)) return;
        showRun(endOpenRunStep(openRun, { stepIndex: status.stepIndex, nowMs: getNowMs() }));
        refreshStatus();
        await storeRun();
      },

      /** Logs the finished run with the form's `values`. Resolves to the log's id, or to null on failure. */
      async saveRun(values) {
        const { openRun, measurements, discardRun } = get();
        const loggedAt = clock.getNow().toISOString();
        const { op, payload } = createRecordedRunOperation(values, {
          openRun,
          measurements,
          loggedAt,
          records: recordStore.getState().records,
        });
        if (!(await syncStore.getState().dispatchOperation(op, payload))) return null;

        const { route } = measurements;
        if (route) await storage.storeRoute({ id: openRun.id, runLogId: payload.id, route });
        await discardRun();
        return payload.id;
      },

      async discardRun() {
        if (await storage.deleteRun()) closeRun();
      },

      /** Returns the route so far, or null. Its cost grows with the run, so it is no part of the state. */
      calculateLiveRoute: () => createRoute(tracker.track.points),

      /** Resolves to the route with a run log's `recording.routeId`. */
      async loadRoute(id) {
        const { openRun, measurements } = get();
        return id === openRun?.id ? measurements.route : storage.loadRoute(id);
      },
    };
  });
}
