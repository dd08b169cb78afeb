const EPLEY_DIVISOR = 30;

/** Epley's formula: a maximum as a multiple of the load that can be lifted `reps` times. */
export function calculateMaxRatio(reps) {
  return 1 + reps / EPLEY_DIVISOR;
}

/** The inverse of `calculateMaxRatio`. */
export function calculatePossibleReps(maxRatio) {
  return (maxRatio - 1) * EPLEY_DIVISOR;
}
