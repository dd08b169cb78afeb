import { MEAL_SLOT_LABELS, isExtras, isMenuDate } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton, IconTile } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { formatMealAim } from '../mealText.js';
import { DishChoicesSheet } from '../menus/DishChoicesSheet.jsx';
import { MealHeading } from './MealHeading.jsx';

function describeEmptyMeal(meal, day) {
  if (isExtras(meal)) return 'Anything between meals';
  return meal.isSkipped ? 'Skipped' : formatMealAim(day, meal.slot);
}

/** A meal of a menu that has been emptied can also get a dish again. */
export function EmptyMealRow({ meal, day }) {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { date, slot, dayTargets } = meal;
  const canChooseDish = isMenuDate(date, useToday()) && dayTargets !== null;

  return (
    <MealHeading
      meal={meal}
      title={MEAL_SLOT_LABELS[slot]}
      subtitle={describeEmptyMeal(meal, day)}
      trailing={<IconTile icon="add" color="success" size={36} />}
      aria-label={`Add food to ${slot}`}
      onPress={() => navigation.navigate('AddFood', { date, slot })}
    >
      {canChooseDish && (
        <IconButton
          icon="shuffle"
          color="lift"
          fill="transparent"
          label={`Choose a dish for ${slot}`}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <DishChoicesSheet isOpen={isChoosing} meal={meal} onClose={() => setIsChoosing(false)} />
    </MealHeading>
  );
}
