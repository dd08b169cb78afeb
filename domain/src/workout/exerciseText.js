import { MUSCLE_LABELS } from '../catalog/exercises/index.js';
import { listConflictingAreas } from '../lifting/exerciseSelection.js';
import { EQUIPMENT_LABELS, getAreaName } from '../profile/profileOptions.js';

const PER_SIDE_HINTS = {
  rep: 'Reps are per side.',
  second: 'Time is per side.',
  metre: 'Distance is per side.',
};

/** Returns the sentences, if any, that say how to read the load and reps of an exercise. */
export function listCountingHints({ loadType, implementCount, isUnilateral, repUnit }) {
  const sentences = [];
  if (loadType === 'dumbbell') sentences.push('Log the weight of one dumbbell.');
  else if (implementCount === 2) sentences.push('Log the weight in one hand.');
  if (isUnilateral) sentences.push(PER_SIDE_HINTS[repUnit]);
  return sentences;
}

/** Returns "Loads your knee and hip", or null if `exercise` loads none of `restrictedAreas`. */
export function describeInjuryConflict(exercise, restrictedAreas) {
  const areas = listConflictingAreas(exercise, restrictedAreas);
  if (areas.length === 0) return null;
  return `Loads your ${areas.map(getAreaName).join(' and ')}`;
}

/** Formats as "Chest, upper back". */
function joinLabels([firstLabel, ...otherLabels]) {
  return [firstLabel, ...otherLabels.map((label) => label.toLowerCase())].join(', ');
}

export function describeExerciseEquipment({ equipment, equipmentLabel }) {
  if (equipmentLabel) return equipmentLabel;
  return joinLabels(equipment.map((item) => EQUIPMENT_LABELS[item])) || 'Bodyweight';
}

export function formatMuscles(muscles) {
  return joinLabels(muscles.map((muscle) => MUSCLE_LABELS[muscle]));
}
