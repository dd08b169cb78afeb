const EPLEY_DIVISOR = 30;
// Longer sets measure endurance, and would overstate a maximum.
const MAX_COUNTED_REPS = 12;

/** Epley's formula: a maximum as a multiple of the load that can be lifted `reps` times. */
export function calculateMaxRatio(reps) {
  return 1 + reps / EPLEY_DIVISOR;
}

/** The inverse of `calculateMaxRatio`. */
export function calculatePossibleReps(maxRatio) {
  return (maxRatio - 1) * EPLEY_DIVISOR;
}

/** Returns the maximum that one set proves, or null for a set without a load or a rep. */
export function estimateOneRepMaxKg({ loadKg, reps }) {
  if (!loadKg || reps === 0) return null;
  return reps === 1 ? loadKg : loadKg * calculateMaxRatio(Math.min(reps, MAX_COUNTED_REPS));
}
