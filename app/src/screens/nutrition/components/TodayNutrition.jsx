import { findNextMeal, hasItems } from '@kilomile/domain';
import { ListCard } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useNutritionDays } from '../hooks/useNutritionDays.js';
import { DaySummaryCard } from './DaySummaryCard.jsx';
import { EmptyMealRow } from './EmptyMealRow.jsx';
import { FitOffer } from './FitOffer.jsx';
import { MealRow } from './MealRow.jsx';
import { RaceFuelCard } from './RaceFuelCard.jsx';

export function TodayNutrition() {
  const [day] = useNutritionDays([useToday()]);
  const nextMeal = findNextMeal(day.meals);

  function renderMeal(meal) {
    if (hasItems(meal)) return <MealRow key={meal.id} meal={meal} isNext={meal === nextMeal} />;
    return <EmptyMealRow key={meal.id} meal={meal} day={day} />;
  }

  return (
    <>
      <DaySummaryCard day={day} />
      <FitOffer day={day} />
      <ListCard>{[...day.meals, day.extras].map(renderMeal)}</ListCard>
      {day.pendingRaceFuel && <RaceFuelCard day={day} />}
    </>
  );
}
