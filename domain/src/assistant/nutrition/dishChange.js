import { findRecipe } from '../../catalog/recipes/index.js';
import { getMealShareKcal } from '../../nutrition/meals.js';
import { chooseAnotherDish } from '../../menus/dishChoices.js';
import { AppError } from '../../validation/AppError.js';
import { getDayTargets } from '../athleteContext.js';
import { listChatMessages } from '../chatMessages.js';
import { createReply } from '../replyText.js';
import { formatMealName, resolveMeal } from './mealLookup.js';
import { createMealProposal, isWithinKcalTolerance } from './mealProposal.js';

/** Returns the dishes that were proposed in place of the current one of `meal`. */
function listDeclinedRecipeIds(records, meal) {
  return listChatMessages(records, 'nutrition')
    .flatMap(({ proposal }) => proposal?.replaceMealItems ?? [])
    .filter(({ mealId, before }) => mealId === meal.id && before.recipeId === meal.recipeId)
    .map(({ after }) => after.recipeId);
}

/** Returns undefined if no other dish suits the athlete's diet. */
function findAnotherDish({ records, profile, today }, meal, targets) {
  const { date, slot } = meal;
  const meals = Object.values(records.meal);
  const declinedRecipeIds = listDeclinedRecipeIds(records, meal);
  try {
    return chooseAnotherDish({ date, slot, targets, profile, meals, today, declinedRecipeIds });
  } catch (error) {
    if (error instanceof AppError) return undefined;
    throw error;
  }
}

export function proposeAnotherDish(context, intent) {
  const { meal, reply } = resolveMeal(context, intent, { allowsEmpty: true });
  if (reply) return reply;

  const targets = getDayTargets(context, meal.date);
  const mealName = formatMealName(meal, context.today);
  const nextMeal = findAnotherDish(context, meal, targets);
  if (!nextMeal || !isWithinKcalTolerance(nextMeal.items, getMealShareKcal(targets, meal.slot)))
    return createReply(`I found no other dish for ${mealName} that fits your diet and your day.`);

  const { name, minutes } = findRecipe(nextMeal.recipeId);
  return createReply(`${name} would fit for ${mealName}. It takes about ${minutes} min.`, {
    proposal: createMealProposal(meal, nextMeal),
  });
}
