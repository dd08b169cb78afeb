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

/** Formats the difference that decides `getSetTrend`: "2.5 kg", "2 reps" or "5 s". */
export function formatSetDifference(set, previousSet, { exercise, weightUnit }) {
  const loadChangeKg = calculateLoadChangeKg(set, previousSet);
  if (loadChangeKg !== 0) return formatLoad(Math.abs(loadChangeKg), { weightUnit });
  return formatSetReps(Math.abs(set.reps - previousSet.reps), exercise);
}
