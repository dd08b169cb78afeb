import {
  PROFILE_ID,
  assignChanges,
  calculateOperationChanges,
  createRecordSet,
  createSession,
  createSetLog,
  createUpsert,
  createUpserts,
  validateOperation,
} from '@kilomile/domain';
import { NOW, TODAY, buildProfile } from './athletes.js';

/** A main lift: bench press, 3 × 8 at 60 kg, with 90 s of rest. */
export function buildSlot(overrides) {
  return {
    id: 'press',
    exerciseId: 'bench-press',
    role: 'main',
    origin: 'plan',
    sets: 3,
    reps: 8,
    loadKg: 60,
    restSec: 90,
    ...overrides,
  };
}

/** Barbell row, 2 × 10 at 50 kg. */
export function buildRowSlot(overrides) {
  return buildSlot({
    id: 'row',
    exerciseId: 'barbell-row',
    role: 'secondary',
    sets: 2,
    reps: 10,
    loadKg: 50,
    ...overrides,
  });
}

/** Today's planned workout of five sets: `buildSlot`, then `buildRowSlot`. */
export function buildWorkout(overrides) {
  const exerciseSlots = [buildSlot(), buildRowSlot()];
  return {
    ...createSession({ id: 'workout', weekId: TODAY, date: TODAY, focus: 'upper', exerciseSlots }),
    ...overrides,
  };
}

export function buildEasyRun() {
  const steps = [{ kind: 'run', zone: 2, durationSec: 1800 }];
  const runTarget = {
    zone: 2,
    distanceKm: 5,
    durationMin: 30,
    steps,
  };
  return createSession({ id: 'run', weekId: TODAY, date: TODAY, focus: 'easy', runTarget });
}

/** The first set of `buildWorkout`, as prescribed. */
export function buildSetLog(overrides) {
  const fields = {
    sessionId: 'workout',
    slotId: 'press',
    setIndex: 0,
    exerciseId: 'bench-press',
    reps: 8,
    loadKg: 60,
    date: TODAY,
    loggedAt: NOW,
    ...overrides,
  };
  return createSetLog(fields);
}

/** Returns the record set that results from validating and applying one operation. */
export function applyToWorkouts({ sessions = [], setLogs = [], preferences = [] }, op, payload) {
  const records = createRecordSet([
    ...sessions.map((session) => createUpsert('session', session)),
    ...setLogs.map((setLog) => createUpsert('setLog', setLog)),
    ...preferences.map((preference) => createUpsert('exercisePreference', preference)),
  ]);
  validateOperation({ op, payload });
  return assignChanges(records, calculateOperationChanges({ op, payload }, records));
}

/** The records of an athlete without a plan. */
export function buildLifterRecords({ profile, setLogs = [], customExercises = [] } = {}) {
  return createRecordSet(
    createUpserts({
      profile: [{ ...buildProfile({ knownLifts: [], ...profile }), id: PROFILE_ID }],
      setLog: setLogs,
      customExercise: customExercises,
    }),
  );
}
