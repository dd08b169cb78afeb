import {
  EMPTY_WIDGET_ENTRY,
  PROFILE_ID,
  WIDGET_RECORD_TYPES,
  describeLiveActivity,
  listWidgetEntries,
} from '@kilomile/domain';
import { shallow as isShallowEqual } from 'zustand/vanilla/shallow';
import { findUsableCheckpoint } from '../streakCheckpoint.js';
import { createPublisher } from './publisher.js';

// The screen answers a tap first, and a set and the rest that it starts make one update.
const UPDATE_DELAY_MS = 500;
const RUN_UPDATE_INTERVAL_SEC = 5;

/** Returns the records of the signed-in athlete, or null. They outlast a sign-out by a moment. */
function readRecords({ authStore, recordStore }) {
  const { records } = recordStore.getState();
  return authStore.getState().credentials && records.profile[PROFILE_ID] ? records : null;
}

function createWidgetPublisher(services, stores) {
  let latest = {};

  // A day starts at another instant in a new time zone, so the zone is part of the content.
  function readTimeline() {
    const records = readRecords(stores);
    if (!records) return { entries: [EMPTY_WIDGET_ENTRY] };

    const today = services.clock.getToday();
    const timeZone = services.clock.getTimeZone();
    const checkpoint = findUsableCheckpoint(stores.recordStore.getState().localValues, today);
    if (!checkpoint) return undefined;

    const inputs = [
      today,
      timeZone,
      checkpoint,
      ...WIDGET_RECORD_TYPES.map((type) => records[type]),
    ];
    if (!isShallowEqual(inputs, latest.inputs)) {
      const entries = listWidgetEntries({ records, today, checkpoint });
      latest = { inputs, timeline: { entries, timeZone } };
    }
    return latest.timeline;
  }

  return createPublisher({
    readContent: readTimeline,
    showContent: ({ entries }) => services.homeWidget.showEntries(entries),
    failureMessage: 'This phone couldn’t update the Kilomile widget.',
    errorStore: stores.errorStore,
  });
}

function createActivityPublisher({ clock, liveActivity }, stores) {
  function readActivity() {
    const records = readRecords(stores);
    if (!records) return null;
    const { restTimer } = stores.restTimerStore.getState();
    const recording = stores.recordingStore.getState();
    return describeLiveActivity({ records, restTimer, recording, now: clock.getNow() });
  }

  return createPublisher({
    readContent: readActivity,
    showContent: (content) =>
      content ? liveActivity.showContent(content) : liveActivity.endActivity(),
    failureMessage: 'This phone couldn’t show your session on the lock screen.',
    errorStore: stores.errorStore,
  });
}

/** Returns the values whose change is worth an update. The system ticks the timers by itself. */
function listRunTriggers({ openRun, status, isInterrupted }) {
  if (!openRun) return [];
  const intervalIndex = Math.floor(status.activeSec / RUN_UPDATE_INTERVAL_SEC);
  return [openRun, isInterrupted, status.stepIndex, intervalIndex];
}

/** Keeps the home-screen widget and the live activity in step with `stores`, with no screen mounted. */
export function startWidgetUpdates(services, stores) {
  const { authStore, clockStore, recordStore, recordingStore, restTimerStore } = stores;
  const publishActivity = createActivityPublisher(services, stores);
  const publishWidget = createWidgetPublisher(services, stores);
  let timeoutId;

  function publishNow() {
    clearTimeout(timeoutId);
    // Android also starts JavaScript only to draw the widget, and that must not read as a sign-out.
    if (!authStore.getState().isRestored) return;
    publishActivity();
    publishWidget();
  }

  function publishAfterDelay() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(publishNow, UPDATE_DELAY_MS);
  }

  authStore.subscribe(publishNow);
  // The clock also ticks when the app leaves the foreground, where a pending timeout would not fire.
  clockStore.subscribe(publishNow);
  restTimerStore.subscribe(publishAfterDelay);
  recordStore.subscribe(publishAfterDelay);
  // No timeout here either: a run goes on in the background.
  recordingStore.subscribe((state, previousState) => {
    if (!isShallowEqual(listRunTriggers(state), listRunTriggers(previousState))) publishActivity();
  });
}
