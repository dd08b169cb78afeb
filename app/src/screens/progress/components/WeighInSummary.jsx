import { formatHistoryDate, formatWeight, formatWeightChange } from '@kilomile/domain';
import { Card, StatRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';

/** Compares the first and the last of `weighIns`. */
export function WeighInSummary({ weighIns, weightUnit }) {
  const today = useToday();
  const [first] = weighIns;
  const latest = weighIns.at(-1);

  const stats = [
    {
      label: formatHistoryDate(first.date, today),
      value: formatWeight(first.weightKg, weightUnit),
    },
    { label: 'Latest', value: formatWeight(latest.weightKg, weightUnit), color: 'success' },
    { label: 'Change', value: formatWeightChange(latest.weightKg - first.weightKg, weightUnit) },
  ];

  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}
