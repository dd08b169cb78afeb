const EPLEY_DIVISOR = 30;
// Longer sets measure endurance, and would overstate a maximum.
const MAX_COUNTED_REPS = 12;

/** Epley's estimate for one set. Returns null for a set without a load. */
export function estimateOneRepMaxKg({ loadKg, reps }) {
  if (!loadKg) return null;
  if (reps === 1) return loadKg;
  return loadKg * (1 + Math.min(reps, MAX_COUNTED_REPS) / EPLEY_DIVISOR);
}
