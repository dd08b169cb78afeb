import { MEAL_SLOT_LABELS, formatNumber, formatRelativeDay, sumNutrients } from '@kilomile/domain';
import { Divider, StatRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { DishChange } from './DishChange.jsx';
import { ItemChanges, formatGrams } from './ItemChanges.jsx';
import { ProposalHeading } from './ProposalHeading.jsx';

function createStat(name, value, previousValue) {
  return {
    value,
    label: value === previousValue ? `${name}, same` : `${name}, was ${previousValue}`,
  };
}

export function MealChange({ entries: [change] }) {
  const before = sumNutrients(change.before.items);
  const after = sumNutrients(change.after.items);
  const isNewDish = change.after.recipeId !== change.before.recipeId;
  const dayName = formatRelativeDay(change.date, useToday());

  return (
    <>
      <ProposalHeading parts={['Proposal', dayName, MEAL_SLOT_LABELS[change.slot]]} />
      {isNewDish ? <DishChange change={change} /> : <ItemChanges change={change} />}
      <Divider />
      <StatRow
        align="left"
        variant="figureSmall"
        stats={[
          createStat('kcal', formatNumber(after.kcal), formatNumber(before.kcal)),
          createStat('protein', formatGrams(after.proteinG), formatGrams(before.proteinG)),
        ]}
      />
    </>
  );
}
