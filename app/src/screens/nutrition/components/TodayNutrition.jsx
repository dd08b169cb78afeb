import { hasItems } from '@kilomile/domain';
import { ListCard } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useNutritionDays } from '../hooks/useNutritionDays.js';
import { DaySummaryCard } from './DaySummaryCard.jsx';
import { EmptyMealRow } from './EmptyMealRow.jsx';
import { TodayMealRow } from './TodayMealRow.jsx';

export function TodayNutrition() {
  const [day] = useNutritionDays([useToday()]);

  function renderMeal(meal) {
    if (hasItems(meal)) return <TodayMealRow key={meal.id} meal={meal} />;
    return <EmptyMealRow key={meal.id} meal={meal} targets={day.targets} />;
  }

  return (
    <>
      <DaySummaryCard day={day} />
      <ListCard>{day.meals.map(renderMeal)}</ListCard>
    </>
  );
}
