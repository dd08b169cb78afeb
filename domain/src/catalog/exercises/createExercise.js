const EXERCISE_DEFAULTS = {
  repUnit: 'rep',
  isPlannable: true,
  isUnilateral: false,
  implementCount: 1,
  equipmentLabel: null,
  strengthRatio: null,
  bodyWeightFraction: null,
  harderVariantId: null,
};

/**
 * Returns a catalog entry with every field present. `fields` overrides `patternDefaults`.
 *
 * - `isPlannable`: false if only the athlete may choose the exercise, never the planner.
 * - `equipment`: all items are required. An empty array assumes household objects at most.
 * - `equipmentLabel`: names an implement that profiles do not list, such as a sled. `equipment`
 *   then holds the nearest item that they do.
 * - `loadType`: 'barbell' assumes a standard bar. Other bars, sleds and balls are 'stack'.
 * - `implementCount`: 2 if a set's `loadKg` is held in each hand.
 * - `loadedAreas`: an injury in any of these areas excludes the exercise.
 * - `repRange`: [min, max] in `repUnit`, per side when `isUnilateral` is true.
 * - `strengthRatio`: estimated one-rep max divided by body weight for an 80 kg man with one year
 *   of training, per implement. A metre counts as a rep. Null for band and bodyweight loads.
 * - `bodyWeightFraction`: the share of body weight lifted in a bodyweight exercise that is often
 *   loaded or assisted. A set's `loadKg` is then the added load, and negative for assistance.
 * - `harderVariantId`: the successor at the top of `repRange`, for a band or bodyweight exercise
 *   or at the athlete's heaviest dumbbell. It can belong to another pattern.
 */
export function createExercise(patternDefaults, fields) {
  return { ...EXERCISE_DEFAULTS, ...patternDefaults, ...fields };
}
