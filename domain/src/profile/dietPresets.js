import { difference } from 'es-toolkit/array/difference';
import { isSubset } from 'es-toolkit/array/isSubset';
import { findMaxBy } from '../collections/collections.js';
import { DIET_EXCLUSIONS, DIET_PRESETS } from './profileOptions.js';

// A diet is `{ dietPreset, ownExclusions, dietExclusions }`, where the last is the union of the
// first two. An own exclusion may be an allergy, so no change of preset removes it.

const ALLERGENS = difference(DIET_EXCLUSIONS, ['meat', 'pork', 'honey']);

function areSetsEqual(first, second) {
  return isSubset(first, second) && isSubset(second, first);
}

function findStrictestPreset(dietExclusions) {
  const satisfiedPresets = Object.keys(DIET_PRESETS).filter((preset) =>
    isSubset(dietExclusions, DIET_PRESETS[preset]),
  );
  return findMaxBy(satisfiedPresets, (preset) => DIET_PRESETS[preset].length);
}

function createDietFromList(dietExclusions, knownOwnExclusions) {
  const dietPreset = findStrictestPreset(dietExclusions);
  const ownExclusions = dietExclusions.filter(
    (exclusion) =>
      knownOwnExclusions.includes(exclusion) || !DIET_PRESETS[dietPreset].includes(exclusion),
  );
  return { dietPreset, ownExclusions, dietExclusions };
}

function createDietFromParts(dietPreset, exclusions) {
  const ownExclusions = [...new Set(exclusions)];
  const dietExclusions = [...new Set([...DIET_PRESETS[dietPreset], ...ownExclusions])];
  return { dietPreset, ownExclusions, dietExclusions };
}

/**
 * Returns `diet` after a profile's `changes`. If `dietExclusions` alone differs, it is the exact
 * result. Beside a different preset or own list it can only add exclusions.
 */
export function applyDietChanges(diet, changes) {
  const { dietPreset, ownExclusions, dietExclusions } = { ...diet, ...changes };
  const addedExclusions = difference(dietExclusions, diet.dietExclusions);

  if (dietPreset !== diet.dietPreset || !areSetsEqual(ownExclusions, diet.ownExclusions)) {
    const addedOwnExclusions = difference(addedExclusions, DIET_PRESETS[dietPreset]);
    return createDietFromParts(dietPreset, [...ownExclusions, ...addedOwnExclusions]);
  }
  if (!areSetsEqual(dietExclusions, diet.dietExclusions)) {
    const addedAllergens = addedExclusions.filter((exclusion) => ALLERGENS.includes(exclusion));
    return createDietFromList(dietExclusions, [...ownExclusions, ...addedAllergens]);
  }
  return { dietPreset, ownExclusions, dietExclusions };
}

/** Returns the diet with the exclusions of both. Each preset includes the less strict ones. */
export function combineDiets(first, second) {
  const presets = [first.dietPreset, second.dietPreset];
  return createDietFromParts(
    findStrictestPreset(presets.flatMap((preset) => DIET_PRESETS[preset])),
    [...first.ownExclusions, ...second.ownExclusions],
  );
}
