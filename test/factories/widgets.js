import {
  createRestTimer,
  createUpsert,
  describeLiveActivity,
  getRunStatus,
  mergeChanges,
} from '@kilomile/domain';
import { NOW, TODAY } from './athletes.js';
import {
  buildGuidedSession,
  buildOpenRun,
  buildPacedFixes,
  buildTrackedRun,
} from './recordedRuns.js';
import { buildLifterRecords, buildWorkout } from './workouts.js';

/** A rest of 90 seconds from NOW. */
export const REST_TIMER = createRestTimer({
  sessionId: 'workout',
  exerciseId: 'bench-press',
  startedAt: NOW,
  restSec: 90,
});

/** The live activity of `buildWorkout`, `elapsedSec` after it began at NOW. */
export function buildWorkoutActivity({
  session,
  setLogs,
  profile,
  restTimer = null,
  elapsedSec = 0,
} = {}) {
  const workout = buildWorkout({ state: 'inProgress', startedAt: NOW, ...session });
  return describeLiveActivity({
    records: mergeChanges(buildLifterRecords({ profile, setLogs }), [
      createUpsert('session', workout),
    ]),
    restTimer,
    recording: { openRun: null, status: null },
    now: new Date(Date.parse(NOW) + elapsedSec * 1000),
  });
}

/** The live activity of a run at 5:00 a kilometre, `elapsedSec` after it began at timestamp 0. */
export function buildRunActivity({
  openRun = buildOpenRun({ session: buildGuidedSession() }),
  elapsedSec = 362,
  isInterrupted = false,
} = {}) {
  const nowMs = elapsedSec * 1000;
  const run = buildTrackedRun(openRun, [buildPacedFixes([[Math.min(elapsedSec, 900), 300]])]);
  return describeLiveActivity({
    records: buildLifterRecords(),
    restTimer: null,
    recording: { openRun, status: getRunStatus(run, { nowMs }), isInterrupted },
    now: new Date(nowMs),
  });
}

export function buildWidgetEntry(overrides) {
  return {
    date: TODAY,
    tone: 'run',
    icon: 'run',
    overline: 'Monday',
    title: 'Easy run',
    detail: '5 km · Zone 2',
    streakText: '5 days',
    isDayActive: false,
    days: [
      { letter: 'M', icon: 'run', isToday: true, isDimmed: false },
      { letter: 'T', icon: 'rest', isToday: false, isDimmed: false },
    ],
    ...overrides,
  };
}
