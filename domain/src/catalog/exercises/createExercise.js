const EXERCISE_DEFAULTS = {
  repUnit: 'rep',
  isUnilateral: false,
  strengthRatio: null,
  harderVariantId: null,
};

/**
 * Returns a catalog entry with every field present. `fields` overrides `patternDefaults`.
 *
 * - `equipment`: all items are required. An empty array assumes household objects at most.
 * - `loadedAreas`: an injury in any of these areas excludes the exercise.
 * - `repRange`: [min, max] in `repUnit`, per side when `isUnilateral` is true.
 * - `strengthRatio`: estimated one-rep max divided by body weight for an 80 kg man with one year
 *   of training, per implement for dumbbells and kettlebells. Null for band and bodyweight loads.
 * - `harderVariantId`: the successor of a band or bodyweight exercise at the top of `repRange`.
 */
export function createExercise(patternDefaults, fields) {
  return { ...EXERCISE_DEFAULTS, ...patternDefaults, ...fields };
}
