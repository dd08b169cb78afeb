import { formatNumber, formatSignedNumber } from '../numbers/numberText.js';
import { convertFromKg } from '../units/units.js';
import { isLoadedExercise } from './exercises.js';

// The smallest plates make loads such as 61.25 kg.
const LOAD_DECIMAL_COUNT = 2;

/** On a bodyweight or band exercise the number is signed: "+20" is added, "−20" is assistance. */
export function formatLoadNumber(loadKg, { exercise, weightUnit }) {
  const formatValue = !exercise || isLoadedExercise(exercise) ? formatNumber : formatSignedNumber;
  return formatValue(convertFromKg(loadKg, weightUnit), LOAD_DECIMAL_COUNT);
}

/** Formats as "61.25 kg", or with a bodyweight `exercise` as "+20 kg". */
export function formatLoad(loadKg, { exercise, weightUnit = 'kg' }) {
  return `${formatLoadNumber(loadKg, { exercise, weightUnit })} ${weightUnit}`;
}
