import { formatNumber } from '../../numbers/numberText.js';
import { isMealPending, listMealsAndExtras, sumEatenNutrients } from '../../nutrition/meals.js';
import { calculateFittedKcal, fitRemainingMeals } from '../../nutrition/remainingMeals.js';
import { getDayTargets } from '../athleteContext.js';
import { createReply } from '../replyText.js';
import { createMealEntry } from './mealProposal.js';

export function fitRestOfDay(context) {
  const { records, today } = context;
  const meals = listMealsAndExtras(records.meal, today);
  if (!meals.some(isMealPending))
    return createReply('No planned meal is left today, so there’s nothing to resize.');

  const targets = getDayTargets(context, today);
  const fits = fitRemainingMeals({ meals, targets });
  const fittedKcal = calculateFittedKcal({ meals, targets, fits });
  const outcome = `today ends at ${formatNumber(fittedKcal)} of ${formatNumber(targets.kcal)} kcal`;
  if (fits.length === 0)
    return createReply(
      `As planned, ${outcome}. No change of portions is worth making, so nothing has changed.`,
    );

  const eatenKcal = sumEatenNutrients(meals).kcal;
  const fitMeals = fits.map(({ meal, items }) => ({
    ...createMealEntry(meal, { recipeId: meal.recipeId, items }),
    eatenKcal,
  }));
  return createReply(`With these portions, ${outcome}.`, { proposal: { fitMeals } });
}
