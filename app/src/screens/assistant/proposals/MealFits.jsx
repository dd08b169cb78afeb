import { MEAL_SLOT_LABELS, formatNumber, formatRelativeDay, sumNutrients } from '@kilomile/domain';
import { DividedList } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { formatMealKcal } from '../../nutrition/mealText.js';
import { ExpandableMeal } from './ExpandableMeal.jsx';
import { ItemChanges } from './ItemChanges.jsx';
import { ProposalHeading } from './ProposalHeading.jsx';

function formatKcalChange({ before, after }) {
  return `${formatNumber(sumNutrients(before.items).kcal)} → ${formatMealKcal(after)}`;
}

export function MealFits({ entries }) {
  const dayName = formatRelativeDay(entries[0].date, useToday());

  return (
    <>
      <ProposalHeading parts={['New portions', dayName]} />
      <DividedList>
        {entries.map((change) => (
          <ExpandableMeal
            key={change.mealId}
            meal={change.after}
            title={MEAL_SLOT_LABELS[change.slot]}
            subtitle={formatKcalChange(change)}
          >
            <ItemChanges change={change} />
          </ExpandableMeal>
        ))}
      </DividedList>
    </>
  );
}
