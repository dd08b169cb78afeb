import { MEAL_SLOTS, describePreviewMeal, getMealId, previewFirstMenu } from '@kilomile/domain';
import { DividedList, Skeleton } from '../../../components/index.js';
import { useProjection } from '../../../hooks/useProjection.js';
import { useToday } from '../../../hooks/useToday.js';
import { DishRow } from './DishRow.jsx';

export function FirstMenuList() {
  const today = useToday();
  const meals = useProjection(previewFirstMenu);
  if (!meals) return <Skeleton rowCount={4} />;

  return (
    <DividedList>
      {MEAL_SLOTS.map((slot) => (
        <DishRow
          key={slot}
          dish={describePreviewMeal(meals.find(({ id }) => id === getMealId(today, slot)))}
        />
      ))}
    </DividedList>
  );
}
