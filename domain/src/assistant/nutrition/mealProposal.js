import { sumNutrients } from '../../nutrition/mealItems.js';
import { MEAL_KCAL_TOLERANCE } from '../../nutrition/menuAccuracy.js';

export function isWithinKcalTolerance(items, goalKcal) {
  return Math.abs(sumNutrients(items).kcal - goalKcal) <= goalKcal * MEAL_KCAL_TOLERANCE;
}

export function createMealEntry(meal, { recipeId, items }) {
  const before = { recipeId: meal.recipeId, items: meal.items, isEdited: meal.isEdited };
  const after = { recipeId, items, isEdited: true };
  return { mealId: meal.id, date: meal.date, slot: meal.slot, before, after };
}

export function createMealProposal(meal, nextMeal) {
  return { replaceMealItems: [createMealEntry(meal, nextMeal)] };
}
