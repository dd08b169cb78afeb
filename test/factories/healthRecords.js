import {
  createRecordSet,
  listHealthOperations,
  parseHealthChanges,
  prepareOperation,
} from '@kilomile/domain';
import { NOW, TODAY } from './athletes.js';
import { applyOperation } from './plans.js';

/** A run of 6 km on the morning of TODAY, as the `health` service reads it. */
export function buildHealthWorkout(overrides) {
  return {
    id: 'watch',
    sport: 'run',
    startedAt: `${TODAY}T07:00:00Z`,
    timeZone: 'UTC',
    durationSec: 2100,
    distanceKm: 6,
    heartRateBpm: 152,
    ...overrides,
  };
}

export function buildHealthWeight(overrides) {
  const startedAt = `${TODAY}T06:30:00Z`;
  return { id: 'scale', startedAt, timeZone: 'UTC', weightKg: 78.4, ...overrides };
}

/** Returns the operations that a phone with `records` queues after it reads `changes`. */
export function buildHealthOperations(records, changes, options = {}) {
  const { now = NOW, timeZone = 'UTC', isBackfill = false } = options;
  const parsedChanges = parseHealthChanges(
    { workouts: [], weights: [], deletedIds: [], ...changes },
    { now: new Date(now), timeZone },
  );
  const today = now.slice(0, 10);
  return listHealthOperations(parsedChanges, records, { today, isBackfill }).map(prepareOperation);
}

export function buildHealthWorkoutPayload() {
  return buildHealthOperations(createRecordSet(), { workouts: [buildHealthWorkout()] })[0].payload;
}

export function buildHealthWeightsPayload() {
  return buildHealthOperations(createRecordSet(), { weights: [buildHealthWeight()] })[0].payload;
}

export function applyOperations(records, operations) {
  return operations.reduce(
    (result, { op, payload }) => applyOperation(result, op, payload),
    records,
  );
}

export function applyHealthChanges(records, changes, options) {
  return applyOperations(records, buildHealthOperations(records, changes, options));
}
