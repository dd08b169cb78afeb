import { findMaxBy } from '../collections/collections.js';
import { LOAD_TOLERANCE_KG } from '../lifting/loads.js';
import { formatLoad } from '../sessions/loadText.js';
import { formatSetReps } from './setText.js';

const TRENDS_BY_SIGN = { 1: 'up', 0: 'same', '-1': 'down' };

function calculateLoadChangeKg(set, previousSet) {
  const changeKg = (set.loadKg ?? 0) - (previousSet.loadKg ?? 0);
  return Math.abs(changeKg) < LOAD_TOLERANCE_KG ? 0 : changeKg;
}

/** Returns 'up', 'same' or 'down'. The load decides, and at an equal load the reps do. */
export function getSetTrend(set, previousSet) {
  const change = calculateLoadChangeKg(set, previousSet) || set.reps - previousSet.reps;
  return TRENDS_BY_SIGN[Math.sign(change)];
}

/** Returns the heaviest of `sets`, and among equals the one with the most reps. */
export function findTopSet(sets) {
  const heaviestSet = findMaxBy(sets, (set) => set.loadKg ?? 0);
  const heaviestSets = sets.filter((set) => calculateLoadChangeKg(set, heaviestSet) === 0);
  return findMaxBy(heaviestSets, (set) => set.reps);
}

/** Compares the top set of `rows` with last time's. Returns `{ trend, text }`, or null if equal. */
export function describeSlotTrend({ rows, previousSets, exercise, weightUnit }) {
  const topSet = findTopSet(rows.filter((row) => row.error === null));
  const previousTopSet = findTopSet(previousSets);
  if (!topSet || !previousTopSet) return null;

  const trend = getSetTrend(topSet, previousTopSet);
  if (trend === 'same') return null;
  const loadChangeKg = Math.abs(calculateLoadChangeKg(topSet, previousTopSet));
  const text = loadChangeKg
    ? formatLoad(loadChangeKg, { weightUnit })
    : formatSetReps(Math.abs(topSet.reps - previousTopSet.reps), exercise);
  return { trend, text };
}
