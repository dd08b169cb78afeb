import { findRecipe } from '../../catalog/recipes/index.js';
import { getMealShareKcal } from '../../nutrition/meals.js';
import { chooseAnotherDish } from '../../menus/dishChoices.js';
import { AppError } from '../../validation/AppError.js';
import { getDayTargets } from '../athleteContext.js';
import { listChatMessages } from '../chatMessages.js';
import { createReply } from '../replyText.js';
import { formatMealName, resolveMeal } from './mealLookup.js';
import { createMealProposal, isWithinKcalTolerance } from './mealProposal.js';

/** The search starts after this recipe, so that asking again does not repeat the last offer. */
function findLastOfferedRecipeId(records, meal) {
  const lastOffer = listChatMessages(records, 'nutrition')
    .flatMap(({ proposal }) => proposal?.replaceMealItems ?? [])
    .findLast(({ mealId, before }) => mealId === meal.id && before.recipeId === meal.recipeId);
  return lastOffer?.after.recipeId ?? meal.recipeId;
}

/** Returns undefined if no other dish suits the athlete's diet. */
function findAnotherDish({ records, profile, today }, meal, targets) {
  const offeredMeal = { ...meal, recipeId: findLastOfferedRecipeId(records, meal) };
  const meals = Object.values({ ...records.meal, [meal.id]: offeredMeal });
  try {
    return chooseAnotherDish({ date: meal.date, slot: meal.slot, targets, profile, meals, today });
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
