import { NOW, TODAY } from './athletes.js';
import { buildRowSlot, buildSlot } from './workouts.js';

export function buildActivityLog(overrides) {
  return {
    id: 'ride',
    date: TODAY,
    type: 'ride',
    durationMin: 60,
    effort: 5,
    loggedAt: NOW,
    ...overrides,
  };
}

/** A hard match on every Wednesday from the week of TODAY. */
export function buildActivityPlan(overrides) {
  const dates = { firstDate: '2027-01-06', lastDate: null, skippedDates: [] };
  return { id: 'match', type: 'match', durationMin: 90, effort: 8, ...dates, ...overrides };
}

/** The payload of a `saveRunLog` for an unplanned 5 km. */
export function buildUnplannedRun(overrides) {
  return {
    id: 'own-run',
    date: TODAY,
    focus: 'easy',
    distanceKm: 5,
    durationSec: 1920,
    effort: 4,
    loggedAt: NOW,
    ...overrides,
  };
}

export function buildRoutine(overrides) {
  const exerciseSlots = [buildSlot(), buildRowSlot()];
  return {
    id: 'routine',
    name: 'Push and pull',
    position: 0,
    isInPlan: false,
    exerciseSlots,
    ...overrides,
  };
}

export function buildCustomExercise(overrides) {
  return {
    id: 'custom-press',
    name: 'Viking press',
    pattern: 'verticalPush',
    loadType: 'stack',
    repUnit: 'rep',
    isUnilateral: false,
    primaryMuscles: ['deltoids'],
    ...overrides,
  };
}
