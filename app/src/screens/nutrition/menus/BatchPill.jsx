import { Pill } from '../../../components/index.js';
import { useMealBatch } from '../hooks/useMealBatch.js';
import { formatBatchRole } from '../mealText.js';

export function BatchPill({ meal }) {
  const batch = useMealBatch(meal);
  if (!batch || meal.checked) return null;
  return (
    <Pill label={formatBatchRole(batch)} color={batch.isLeftover ? 'textSecondary' : 'success'} />
  );
}
