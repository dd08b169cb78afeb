import { formatCount, formatNumber } from '../numbers/numberText.js';
import { convertFromKg } from '../units/units.js';

// Two decimals, because the smallest plates make loads such as 61.25 kg.
function formatLoadNumber(loadKg, weightUnit) {
  return formatNumber(convertFromKg(loadKg, weightUnit), 2);
}

export function formatSetLoad(loadKg, weightUnit) {
  return `${formatLoadNumber(loadKg, weightUnit)} ${weightUnit}`;
}

export function formatSetReps(reps, { repUnit }) {
  return repUnit === 'second' ? `${reps} s` : formatCount(reps, 'rep');
}

function joinLoadAndReps(loadText, reps, { repUnit }) {
  return `${loadText} × ${reps}${repUnit === 'second' ? ' s' : ''}`;
}

/** Formats as "60 kg × 8", "12 reps" or "30 s". */
export function formatSetWithUnit({ loadKg, reps }, { exercise, weightUnit }) {
  if (!loadKg) return formatSetReps(reps, exercise);
  return joinLoadAndReps(formatSetLoad(loadKg, weightUnit), reps, exercise);
}

/** Formats as "60 × 8", for a table whose heading names the unit. */
export function formatShortSet({ loadKg, reps }, { exercise, weightUnit }) {
  if (!loadKg) return formatSetReps(reps, exercise);
  return joinLoadAndReps(formatLoadNumber(loadKg, weightUnit), reps, exercise);
}

/** Formats as "60 kg × 8, 8, 7", or set by set where the loads differ. */
export function formatSetList(sets, { exercise, weightUnit }) {
  const [{ loadKg }] = sets;
  if (sets.length === 1 || sets.some((set) => set.loadKg !== loadKg)) {
    return sets.map((set) => formatSetWithUnit(set, { exercise, weightUnit })).join(', ');
  }
  const repsText = sets.map((set) => set.reps).join(', ');
  if (loadKg) return joinLoadAndReps(formatSetLoad(loadKg, weightUnit), repsText, exercise);
  return `${repsText} ${exercise.repUnit === 'second' ? 's' : 'reps'}`;
}
