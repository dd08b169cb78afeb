import { findRecipe } from '../catalog/recipes/index.js';
import { findMinBy, sortBy } from '../collections/collections.js';
import { resolveDayTargets } from '../nutrition/dayTargets.js';
import { MEAL_SLOTS, getMealId, isMealLocked } from '../nutrition/meals.js';
import { AppError } from '../validation/AppError.js';
import { listDishItems } from './batches.js';
import { attemptMenu } from './dayPortions.js';
import { createDish, createLeftoverDish } from './dishes.js';
import { matchesMenuStyle, matchesMenuRule } from './menuRules.js';
import { calculateMacroErrorCost, searchMenu } from './menuSearch.js';
import {
  createMenuDay,
  createMenuWeek,
  findWeekMeal,
  isDishRetained,
  listSlotRecipes,
  listWeekPortions,
  filterByPreferences,
} from './menuWeek.js';
import { addWeekMeal, listChangedMeals, refreshDays } from './menus.js';
import { isUsualForDiet, rankRecipes } from './recipeRanking.js';
import { listGroceryIds } from './recipeTraits.js';
import { shuffleBySeed } from './seededShuffle.js';

// A request is `{ date, slot, targets, profile, meals, today }`, with the meals of the date's week.
// With `isBatch` it asks for a dish that the meal's later portions can share.

const MAX_LOOKAHEAD_COUNT = 6;
// With a longer lookahead, repeated requests would alternate between the best two of a short list.
const MAX_LOOKAHEAD_FRACTION = 1 / 6;
// Sides can make up for this much.
const MAX_CHOICE_SIZE_ERROR = 0.1;

function isServedNearby(day, recipe) {
  return day.servings.some((serving) => serving.recipe === recipe && serving.dayDistance <= 1);
}

function listLaterPortions(week, meal) {
  const portions = listWeekPortions(week, meal);
  return portions.slice(portions.indexOf(meal) + 1).filter((portion) => !isMealLocked(portion));
}

/**
 * Returns the request's `week`, `day` and `meal`, the `laterPortions` that change with the meal, and
 * the `recipes` that it could have.
 */
function readRequestContext(request) {
  const { date, slot, targets, isBatch } = request;
  const week = createMenuWeek(request);
  const meal = findWeekMeal(week, date, slot);
  const laterPortions = isBatch && meal ? listLaterPortions(week, meal) : [];
  const day = createMenuDay(week, {
    date,
    targets,
    openSlots: [slot],
    omittedMeals: laterPortions,
  });
  const recipes = week.recipes.filter(
    (recipe) => recipe.slots.includes(slot) && (recipe.isBatchable || !isBatch),
  );
  return { week, day, meal, laterPortions, recipes };
}

function matchesRuleAndStyle(recipe, { rules, profile }, slot) {
  return matchesMenuRule(recipe, rules[slot]) && matchesMenuStyle(recipe, profile, slot);
}

/**
 * Returns `{ recipe, newGroceryCount }` for each other dish that the meal could have, best first.
 * Favorites and the dishes that suit the menu style or the race come before all others, and among
 * each of the two, those that keep the week within its grocery limit.
 */
export function listDishChoices(request) {
  const { slot, profile, meals } = request;
  const { day, meal, recipes } = readRequestContext(request);
  const otherRecipes = recipes.filter(({ id }) => id !== meal?.recipeId);
  const choices = rankRecipes(day, otherRecipes, [])
    .map((option) => ({ ...option, dish: createDish(day, request, option.recipe) }))
    .filter(({ dish }) => dish.sizeError <= MAX_CHOICE_SIZE_ERROR);
  const cheapestFirst = sortBy(
    choices,
    ({ cost, dish }) => cost + calculateMacroErrorCost(day, dish),
  );
  const isSuggested = (recipe) =>
    matchesRuleAndStyle(recipe, day, slot) || profile.favoriteRecipeIds.includes(recipe.id);
  const weekGroceryIds = listGroceryIds(meals.flatMap(({ items }) => items));
  const isNewGrocery = (groceryId) => !weekGroceryIds.includes(groceryId);
  return sortBy(cheapestFirst, ({ recipe }) => (isSuggested(recipe) ? 0 : 1)).map(({ recipe }) => ({
    recipe,
    newGroceryCount: listGroceryIds(recipe.ingredients).filter(isNewGrocery).length,
  }));
}

/** Returns those of `recipes` that exceed the week's grocery limit least, which is usually by 0. */
function filterByGroceryLimit(day, recipes) {
  const excessCounts = recipes.map(
    (recipe) => rankRecipes(day, [recipe], [])[0].excessGroceryCount,
  );
  const minExcessCount = Math.min(...excessCounts);
  return recipes.filter((_, index) => excessCounts[index] === minExcessCount);
}

/** The list starts after the current dish, so that repeated requests go through the others. */
function listNextRecipes({ day, meal, recipes }, request) {
  const { slot, declinedRecipeIds = [] } = request;
  const shuffledRecipes = shuffleBySeed(recipes, day.date);
  const index = shuffledRecipes.findIndex(({ id }) => id === meal?.recipeId);
  const otherRecipes = [
    ...shuffledRecipes.slice(index + 1),
    ...shuffledRecipes.slice(0, Math.max(0, index)),
  ];
  if (otherRecipes.length === 0) {
    throw new AppError('no_other_dish', `No other ${slot} suits the foods that you leave out.`);
  }
  const allowedRecipes = rankRecipes(day, otherRecipes, []).map(({ recipe }) => recipe);
  const suitableRecipes = filterByPreferences(otherRecipes, [
    (recipe) => !declinedRecipeIds.includes(recipe.id),
    (recipe) => allowedRecipes.includes(recipe),
    (recipe) => createDish(day, request, recipe).sizeError === 0,
    (recipe) => matchesRuleAndStyle(recipe, day, slot),
  ]);
  const nextRecipes = filterByPreferences(filterByGroceryLimit(day, suitableRecipes), [
    (recipe) => !isServedNearby(day, recipe),
    (recipe) => isUsualForDiet(recipe, day.profile),
  ]);
  const lookaheadCount = Math.ceil(nextRecipes.length * MAX_LOOKAHEAD_FRACTION);
  return nextRecipes.slice(0, Math.min(lookaheadCount, MAX_LOOKAHEAD_COUNT));
}

function findChosenRecipe(recipes, { recipeId, slot }) {
  const recipe = recipes.find(({ id }) => id === recipeId);
  if (!recipe) {
    throw new AppError(
      'dish_unavailable',
      `That dish isn’t available for this ${slot}. Choose another.`,
    );
  }
  return recipe;
}

function attemptAnotherDish(request, context) {
  const { day, meal, recipes } = context;
  if (meal?.checked) throw new AppError('meal_checked', 'You have already checked off that meal.');

  const candidates = request.recipeId
    ? [findChosenRecipe(recipes, request)]
    : listNextRecipes(context, request);
  const attempts = candidates.map((recipe) => attemptMenu(day, [createDish(day, request, recipe)]));
  const fittingAttempts = attempts.filter(({ missedSlot }) => !missedSlot);
  return findMinBy(fittingAttempts.length > 0 ? fittingAttempts : attempts, ({ error }) => error);
}

/**
 * Returns the meal with the dish of `recipeId`, portioned to fit the rest of the day. Without one it
 * takes the next dish that keeps the day on target, or else the closest of the next few, and none
 * of the optional `declinedRecipeIds`.
 */
export function chooseAnotherDish(request) {
  return attemptAnotherDish(request, readRequestContext(request)).meals[0];
}

/** Portions `newDish` with the day's other unlocked meals. Of a batch, only the sides change. */
function portionWholeDay(week, { date, targets }, newDish) {
  const otherMeals = MEAL_SLOTS.filter((slot) => slot !== newDish.slot)
    .map((slot) => findWeekMeal(week, date, slot))
    .filter((meal) => isDishRetained(week, meal) && !isMealLocked(meal));
  const openSlots = [newDish, ...otherMeals].map(({ slot }) => slot);
  const day = createMenuDay(week, { date, targets, openSlots });
  const otherDishes = otherMeals.map((meal) => {
    const { slot } = meal;
    const recipe = findRecipe(meal.recipeId);
    if (listWeekPortions(week, meal).length === 0) return createDish(day, { slot }, recipe);
    return createLeftoverDish(day, { slot, recipe, items: listDishItems(meal), isCooked: true });
  });
  return attemptMenu(day, [newDish, ...otherDishes]).meals;
}

/**
 * Returns the meal that `chooseAnotherDish` gives, followed by the meals that change with it.
 * `request` has the records that day targets depend on, in place of `targets`.
 */
export function replaceMenuDish(request) {
  const { date, slot, meals } = request;
  const getTargets = (targetDate) => resolveDayTargets({ ...request, date: targetDate });
  const context = readRequestContext({ ...request, targets: getTargets(date) });
  const { week, day, laterPortions } = context;
  const attempt = attemptAnotherDish(request, context);
  const dayMeals =
    attempt.error > 0 ? portionWholeDay(week, day, attempt.dishes[0]) : attempt.meals;

  for (const dayMeal of dayMeals)
    addWeekMeal(week, dayMeal, dayMeal.slot === slot ? laterPortions : []);
  if (laterPortions.length > 0) {
    const laterDates = week.dates.filter((weekDate) => weekDate > date);
    refreshDays(week, laterDates, getTargets);
  }
  return sortBy(listChangedMeals(week, meals), ({ id }) => (id === getMealId(date, slot) ? 0 : 1));
}

/** Gives another dish to each unlocked meal of `date`, and returns the meals that change. */
export function replaceDayMenu(request) {
  const { date, meals } = request;
  const week = createMenuWeek(request);
  const openSlots = MEAL_SLOTS.filter((slot) => {
    const meal = findWeekMeal(week, date, slot);
    return !meal || !isMealLocked(meal);
  });
  if (openSlots.length === 0) return [];

  const day = createMenuDay(week, { date, targets: resolveDayTargets(request), openSlots });
  const openMeals = openSlots.map((slot) => {
    const otherRecipes = filterByPreferences(listSlotRecipes(week, day, { slot }), [
      (recipe) => !meals.some((meal) => meal.date === date && meal.recipeId === recipe.id),
    ]);
    const recipes = filterByPreferences(filterByGroceryLimit(day, otherRecipes), [
      (recipe) => !isServedNearby(day, recipe),
    ]);
    return { slot, recipes };
  });
  for (const meal of searchMenu(day, openMeals)) addWeekMeal(week, meal);
  return listChangedMeals(week, meals);
}
