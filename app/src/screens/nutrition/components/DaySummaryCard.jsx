import { DAY_TOLERANCES, formatNumber } from '@kilomile/domain';
import { Card, Note } from '../../../components/index.js';
import { NutrientProgress } from './NutrientProgress.jsx';

export function DaySummaryCard({ day: { eaten, targets } }) {
  const remainingKcal = targets.kcal - eaten.kcal;
  return (
    <Card>
      <NutrientProgress
        nutrients={eaten}
        targets={targets}
        kcalTolerance={DAY_TOLERANCES.kcal}
        figure={formatNumber(Math.abs(remainingKcal))}
        caption={remainingKcal < 0 ? 'kcal over' : 'kcal left'}
      />
      {targets.reason && (
        <Note icon={targets.carbShiftG > 0 ? 'trending-up' : 'trending-down'}>
          {targets.reason}
        </Note>
      )}
    </Card>
  );
}
