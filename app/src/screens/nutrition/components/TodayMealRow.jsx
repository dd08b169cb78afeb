import { MEAL_SLOT_LABELS, findRecipe, getMealName } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatMealKcal } from '../mealText.js';
import { DishTile } from './DishTile.jsx';
import { MealHeading } from './MealHeading.jsx';

export const TodayMealRow = memo(function TodayMealRow({ meal }) {
  const navigation = useNavigation();

  return (
    <MealHeading
      meal={meal}
      title={MEAL_SLOT_LABELS[meal.slot]}
      subtitle={`${getMealName(meal)} · ${formatMealKcal(meal)}`}
      icon={<DishTile dishType={findRecipe(meal.recipeId)?.dishType} />}
      onPress={() => navigation.navigate('Meal', { date: meal.date, slot: meal.slot })}
    />
  );
});
