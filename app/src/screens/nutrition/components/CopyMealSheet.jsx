import { formatRelativeDay, getMealName, sortBy } from '@kilomile/domain';
import { useState } from 'react';
import {
  DishPicture,
  DividedList,
  EmptyState,
  Icon,
  ListRow,
  Sheet,
} from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useRecentMeals } from '../hooks/useRecentMeals.js';
import { formatMealKcal } from '../mealText.js';
import { MealSlotControl } from './MealSlotControl.jsx';

/** Offers the recent meals other than `meal`. */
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
      subtitle="From the last two weeks"
      onClose={onClose}
    >
      <MealSlotControl slot={slot} onChange={setSlot} />
      {mealsNewestFirst.length === 0 && (
        <EmptyState
          illustration="meal"
          title="Nothing to copy yet"
          message="What you log stays here for two weeks."
        />
      )}
      <DividedList>
        {mealsNewestFirst.map((other) => (
          <ListRow
            key={other.id}
            leading={<DishPicture meal={other} />}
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
