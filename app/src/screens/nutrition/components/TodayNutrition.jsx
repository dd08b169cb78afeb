import { MEAL_SLOT_LABELS, findRecipe, getMealName, hasItems } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useNutritionDays } from '../hooks/useNutritionDays.js';
import { formatMealKcal } from '../mealText.js';
import { DaySummaryCard } from './DaySummaryCard.jsx';
import { DishTile } from './DishTile.jsx';
import { EmptyMealRow } from './EmptyMealRow.jsx';
import { MealHeading } from './MealHeading.jsx';

export function TodayNutrition() {
  const navigation = useNavigation();
  const [day] = useNutritionDays([useToday()]);

  function renderMeal(meal) {
    if (!hasItems(meal)) return <EmptyMealRow key={meal.id} meal={meal} targets={day.targets} />;
    return (
      <MealHeading
        key={meal.id}
        meal={meal}
        title={MEAL_SLOT_LABELS[meal.slot]}
        subtitle={`${getMealName(meal)} · ${formatMealKcal(meal)}`}
        icon={<DishTile dishType={findRecipe(meal.recipeId)?.dishType} />}
        onPress={() => navigation.navigate('Meal', { date: meal.date, slot: meal.slot })}
      />
    );
  }

  return (
    <>
      <DaySummaryCard day={day} />
      <ListCard>{day.meals.map(renderMeal)}</ListCard>
    </>
  );
}
