import { findMaxBy } from '../collections/collections.js';
import { DIET_PRESETS } from './profileOptions.js';

/** Returns the strictest key of DIET_PRESETS that `dietExclusions` satisfies. */
export function findDietPreset(dietExclusions) {
  const satisfiedPresets = Object.keys(DIET_PRESETS).filter((preset) =>
    DIET_PRESETS[preset].every((exclusion) => dietExclusions.includes(exclusion)),
  );
  return findMaxBy(satisfiedPresets, (preset) => DIET_PRESETS[preset].length);
}

/** Returns the `dietExclusions` that their preset does not imply. */
export function listExtraExclusions(dietExclusions) {
  const presetExclusions = DIET_PRESETS[findDietPreset(dietExclusions)];
  return dietExclusions.filter((exclusion) => !presetExclusions.includes(exclusion));
}

/** Like `listExtraExclusions`, but keeps those of `previousExtras` that the preset now implies. */
export function updateExtraExclusions(previousExtras, dietExclusions) {
  const extras = listExtraExclusions(dietExclusions);
  return dietExclusions.filter(
    (exclusion) => extras.includes(exclusion) || previousExtras.includes(exclusion),
  );
}

export function listDietExclusions(preset, extraExclusions) {
  return [...new Set([...DIET_PRESETS[preset], ...extraExclusions])];
}
