import { Pill } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';
import { useMealBatch } from '../hooks/useMealBatch.js';

export function BatchPill({ meal }) {
  const batch = useMealBatch(meal);
  const { isLargeText } = useTheme();
  if (!batch || meal.checked || isLargeText) return null;
  if (batch.isLeftover) return <Pill label="Leftovers" color="textSecondary" />;
  return <Pill label={`Cook × ${batch.portions.length}`} color="success" />;
}
