import { formatRelativeDay, getMealName, hasItems, sortBy } from '@kilomile/domain';
import { useState } from 'react';
import { DividedList, EmptyState, Icon, ListRow, Sheet } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useRecentMeals } from '../hooks/useRecentMeals.js';
import { formatMealKcal } from '../mealText.js';
import { MealSlotControl } from './MealSlotControl.jsx';
import { MealTile } from './MealTile.jsx';

/** Offers the meals of other recent days in place of `meal`. */
export function CopyMealSheet({ isOpen, meal, onCopy, onClose }) {
  const today = useToday();
  const [slot, setSlot] = useState(meal.slot);
  const otherMeals = useRecentMeals().filter(
    (other) => other.slot === slot && other.id !== meal.id,
  );
  const mealsNewestFirst = sortBy(otherMeals, (other) => other.date).reverse();

  return (
    <Sheet
      isOpen={isOpen}
      isTall
      title="Copy a meal"
      subtitle={
        hasItems(meal) ? `It replaces what is in this ${meal.slot}` : 'From the last two weeks'
      }
      onClose={onClose}
    >
      <MealSlotControl slot={slot} onChange={setSlot} />
      {mealsNewestFirst.length === 0 && (
        <EmptyState
          illustration="meal"
          title="Nothing to copy yet"
          message={`Each ${slot} that you log stays here for two weeks.`}
        />
      )}
      <DividedList>
        {mealsNewestFirst.map((other) => (
          <ListRow
            key={other.id}
            leading={<MealTile meal={other} />}
            title={getMealName(other)}
            subtitle={`${formatRelativeDay(other.date, today)} · ${formatMealKcal(other)}`}
            trailing={<Icon name="copy-outline" size={18} color="textSecondary" />}
            onPress={() => onCopy(other)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
