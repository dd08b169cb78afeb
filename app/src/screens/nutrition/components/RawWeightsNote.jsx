import { listRawWeights } from '@kilomile/domain';
import { Note } from '../../../components/index.js';

/** Turns 170 g of "Chicken thigh, raw" into "170 g raw chicken thigh". */
function formatRawWeight({ food, grams }) {
  return `${grams} g ${food.name.toLowerCase().split(', ').reverse().join(' ')}`;
}

export function RawWeightsNote({ items }) {
  const weights = listRawWeights(items).map(formatRawWeight);
  return (
    weights.length > 0 && <Note icon="scale-outline">{`Start with ${weights.join(' and ')}.`}</Note>
  );
}
