import { MEAL_SLOT_LABELS, getMealName } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatMealKcal } from '../mealText.js';
import { MealHeading } from './MealHeading.jsx';
import { MealTile } from './MealTile.jsx';

export const TodayMealRow = memo(function TodayMealRow({ meal }) {
  const navigation = useNavigation();

  return (
    <MealHeading
      meal={meal}
      title={MEAL_SLOT_LABELS[meal.slot]}
      subtitle={`${getMealName(meal)} · ${formatMealKcal(meal)}`}
      trailing={<MealTile meal={meal} />}
      onPress={() => navigation.navigate('Meal', { date: meal.date, slot: meal.slot })}
    />
  );
});
