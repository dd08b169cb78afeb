import {
  MEAL_SLOT_LABELS,
  formatNumber,
  formatRelativeDay,
  listItemChanges,
  sumNutrients,
} from '@kilomile/domain';
import { AppText, Divider, StatRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { ChangeRow } from './ChangeRow.jsx';
import { DishChange } from './DishChange.jsx';

function formatGrams(grams) {
  return grams === null ? null : `${formatNumber(grams)} g`;
}

function createStat(name, value, previousValue) {
  return {
    value,
    label: value === previousValue ? `${name}, same` : `${name}, was ${previousValue}`,
  };
}

/** `change` is one entry of a proposal's `replaceMealItems`. */
export function MealChange({ change }) {
  const before = sumNutrients(change.before.items);
  const after = sumNutrients(change.after.items);
  const isNewDish = change.after.recipeId !== change.before.recipeId;
  const dayName = formatRelativeDay(change.date, useToday());

  return (
    <>
      <AppText
        variant="overline"
        color="assistant"
      >{`Proposal · ${dayName} · ${MEAL_SLOT_LABELS[change.slot]}`}</AppText>
      {isNewDish && <DishChange change={change} />}
      {!isNewDish &&
        listItemChanges(change).map(({ food, beforeGrams, afterGrams }, index) => (
          <ChangeRow
            key={index}
            name={food}
            before={formatGrams(beforeGrams)}
            after={formatGrams(afterGrams)}
          />
        ))}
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
