import { createTint } from '../../../theme/index.js';

const SECONDARY_MUSCLE_OPACITY = 0.55;

/** Returns the `colorsByMuscle` of a BodyMap: `color` for the primary muscles, and a tint for the others. */
export function mapMuscleColors({ primaryMuscles, secondaryMuscles }, color) {
  return Object.fromEntries([
    ...secondaryMuscles.map((muscle) => [muscle, createTint(color, SECONDARY_MUSCLE_OPACITY)]),
    ...primaryMuscles.map((muscle) => [muscle, color]),
  ]);
}
