import { MEAL_SLOT_LABELS, isExtras } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { IconTile } from '../../../components/index.js';
import { formatMealShare } from '../mealText.js';
import { MealHeading } from './MealHeading.jsx';

function describeEmptyMeal(meal, targets) {
  if (isExtras(meal)) return 'Anything between meals';
  return meal.isSkipped ? 'Skipped' : formatMealShare(targets, meal.slot);
}

export function EmptyMealRow({ meal, targets }) {
  const navigation = useNavigation();
  const { date, slot } = meal;
  return (
    <MealHeading
      meal={meal}
      title={MEAL_SLOT_LABELS[slot]}
      subtitle={describeEmptyMeal(meal, targets)}
      trailing={<IconTile icon="add" color="success" size={36} />}
      aria-label={`Add food to ${slot}`}
      onPress={() => navigation.navigate('AddFood', { date, slot })}
    />
  );
}
