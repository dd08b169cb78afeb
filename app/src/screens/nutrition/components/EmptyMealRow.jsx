import { MEAL_SLOT_LABELS } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { IconTile } from '../../../components/index.js';
import { formatMealShare } from '../mealText.js';
import { MealHeading } from './MealHeading.jsx';

export function EmptyMealRow({ meal, targets }) {
  const navigation = useNavigation();
  const { date, slot } = meal;
  return (
    <MealHeading
      meal={meal}
      title={MEAL_SLOT_LABELS[slot]}
      subtitle={formatMealShare(targets, slot)}
      trailing={<IconTile icon="add" color="success" size={36} />}
      aria-label={`Add food to ${slot}`}
      onPress={() => navigation.navigate('AddFood', { date, slot })}
    />
  );
}
