import {
  MEAL_SLOT_LABELS,
  calculateFittedKcal,
  formatNumber,
  getMealName,
  isOnKcalTarget,
  listItemChanges,
  sumNutrients,
} from '@kilomile/domain';
import { Fragment } from 'react';
import {
  Button,
  DishPicture,
  Divider,
  ListRow,
  Note,
  Sheet,
  StatRow,
} from '../../../components/index.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';
import { ChangeRow } from '../../assistant/components/ChangeRow.jsx';
import { formatItemAmount, formatMealKcal } from '../mealText.js';

function describeLimit(dayKcal, targets) {
  if (isOnKcalTarget(dayKcal, targets)) return null;
  return dayKcal > targets.kcal
    ? 'These are the smallest sensible portions. You still need to eat, and a bigger day now and then is fine.'
    : 'These are the largest sensible portions. There’s room for an extra if you’re hungry.';
}

/** Previews the `{ day, fits }` of a `proposal`, and is open while there is one. */
export function FitSheet({ proposal, onApply, onClose }) {
  const shownProposal = useRetainedValue(proposal);
  if (!shownProposal) return null;

  const { day, fits } = shownProposal;
  const dayKcal = calculateFittedKcal({
    meals: [...day.meals, day.extras],
    targets: day.targets,
    fits,
  });
  const limitText = describeLimit(dayKcal, day.targets);

  return (
    <Sheet
      isOpen={Boolean(proposal)}
      icon="resize"
      color="success"
      title="Fit the rest of today"
      subtitle="The same dishes, in new portions"
      footer={<Button label="Use these portions" onPress={onApply} />}
      onClose={onClose}
    >
      <StatRow
        stats={[
          {
            value: formatNumber(dayKcal),
            label: `kcal today, was ${formatNumber(day.planned.kcal)}`,
            color: 'success',
          },
          { value: formatNumber(day.targets.kcal), label: 'kcal target' },
        ]}
      />
      {limitText && <Note icon="heart-outline">{limitText}</Note>}
      {fits.map(({ meal, items }) => (
        <Fragment key={meal.id}>
          <Divider />
          <ListRow
            leading={<DishPicture meal={meal} />}
            title={getMealName(meal)}
            subtitle={`${MEAL_SLOT_LABELS[meal.slot]} · ${formatMealKcal({ items })}, was ${formatNumber(sumNutrients(meal.items).kcal)}`}
          />
          {listItemChanges({ before: meal, after: { items } }).map(
            ({ food, beforeGrams, afterGrams }, index) => (
              <ChangeRow
                key={index}
                name={food}
                before={formatItemAmount({ grams: beforeGrams })}
                after={formatItemAmount({ grams: afterGrams })}
              />
            ),
          )}
        </Fragment>
      ))}
    </Sheet>
  );
}
