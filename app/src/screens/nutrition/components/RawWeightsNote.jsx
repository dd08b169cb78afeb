import { listRawWeights } from '@kilomile/domain';
import { Note } from '../../../components/index.js';

export function RawWeightsNote({ items }) {
  const weights = listRawWeights(items).map(
    ({ food, grams }) => `${grams} g ${food.name.toLowerCase()}`,
  );
  return (
    weights.length > 0 && (
      <Note icon="scale-outline">{`Before cooking: ${weights.join('; ')}.`}</Note>
    )
  );
}
