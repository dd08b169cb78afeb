import { findMinBy, sortBy } from '../collections/collections.js';
import { resolveDayTargets } from '../nutrition/dayTargets.js';
import { MEAL_SLOTS, isMealLocked } from '../nutrition/meals.js';
import { AppError } from '../validation/AppError.js';
import { attemptMenu } from './dayPortions.js';
import { createDish } from './dishes.js';
import { suitsMenuStyle, suitsOccasion } from './menuRules.js';
import { calculateMisfitCost, searchMenu } from './menuSearch.js';
import {
  createMenuDay,
  createMenuWeek,
  findWeekMeal,
  listSlotRecipes,
  listWeekPortions,
  narrowRecipes,
} from './menuWeek.js';
import { addWeekMeal, listChangedMeals, refreshDays } from './menus.js';
import { isUsualForDiet, rankRecipes } from './recipeRanking.js';
import { shuffleBySeed } from './seededShuffle.js';

// A request is `{ date, slot, targets, profile, meals, today }`, with the meals of the date's week.
// With `isBatch` it asks for a dish that the meal's later portions can share.

const MAX_LOOKAHEAD_COUNT = 6;
// Sides can make up for this much.
const MAX_CHOICE_SIZE_ERROR = 0.1;

function isServedNearby(day, recipe) {
  return day.servings.some((serving) => serving.recipe === recipe && serving.dayDistance <= 1);
}

/** Returns the request's `week`, `day` and `meal`, and the other `recipes` that the meal could have. */
function openRequest(request) {
  const { date, slot, targets, isBatch } = request;
  const week = createMenuWeek(request);
  const meal = findWeekMeal(week, date, slot);
  const day = createMenuDay(week, { date, targets, openSlots: [slot] });
  const recipes = week.recipes.filter(
    (recipe) => recipe.slots.includes(slot) && (recipe.isBatchable || !isBatch),
  );
  return { week, day, meal, recipes };
}

function suitsMenu(recipe, { rules, profile }, slot) {
  return suitsOccasion(recipe, rules[slot]) && suitsMenuStyle(recipe, profile, slot);
}

/**
 * Returns `{ recipe, newGroceryCount, isSuggested }` for each other dish that the meal could have,
 * best first. A suggested one is a favourite, or suits the menu style or the race.
 */
export function listDishChoices(request) {
  const { slot, profile } = request;
  const { day, meal, recipes } = openRequest(request);
  const otherRecipes = recipes.filter(({ id }) => id !== meal?.recipeId);
  const choices = rankRecipes(day, otherRecipes, []).flatMap(
    ({ recipe, newGroceryCount, tasteCost }) => {
      const dish = createDish(day, request, recipe);
      if (dish.sizeError > MAX_CHOICE_SIZE_ERROR) return [];
      const isSuggested =
        suitsMenu(recipe, day, slot) || profile.favouriteRecipeIds.includes(recipe.id);
      return [
        { recipe, newGroceryCount, isSuggested, cost: tasteCost + calculateMisfitCost(day, dish) },
      ];
    },
  );
  const cheapestFirst = sortBy(choices, ({ cost }) => cost);
  return sortBy(cheapestFirst, ({ isSuggested }) => (isSuggested ? 0 : 1));
}

/** The list starts after the current dish, so that repeated requests go through the others. */
function listNextRecipes({ day, meal, recipes }, slot) {
  const shuffledRecipes = shuffleBySeed(recipes, day.date);
  const index = shuffledRecipes.findIndex(({ id }) => id === meal?.recipeId);
  const otherRecipes = [
    ...shuffledRecipes.slice(index + 1),
    ...shuffledRecipes.slice(0, Math.max(0, index)),
  ];
  if (otherRecipes.length === 0) {
    throw new AppError('no_other_dish', `No other ${slot} suits the foods that you leave out.`);
  }
  const joinableRecipes = rankRecipes(day, otherRecipes, []).map(({ recipe }) => recipe);
  return narrowRecipes(otherRecipes, [
    (recipe) => joinableRecipes.includes(recipe),
    (recipe) => suitsMenu(recipe, day, slot),
    (recipe) => !isServedNearby(day, recipe),
    (recipe) => isUsualForDiet(recipe, day.profile),
  ]).slice(0, MAX_LOOKAHEAD_COUNT);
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

/**
 * Returns the meal with the dish of `recipeId`, portioned to fit the rest of the day. Without one it
 * takes the next dish that keeps the day on target, or else the closest of the next few.
 */
export function chooseAnotherDish(request) {
  const opened = openRequest(request);
  const { day, meal, recipes } = opened;
  if (meal?.checked) throw new AppError('meal_checked', 'You have already checked off that meal.');

  const candidates = request.recipeId
    ? [findChosenRecipe(recipes, request)]
    : listNextRecipes(opened, request.slot);
  const attempts = candidates.map((recipe) => attemptMenu(day, [createDish(day, request, recipe)]));
  const fittingAttempts = attempts.filter(({ missedSlot }) => !missedSlot);
  return findMinBy(fittingAttempts.length > 0 ? fittingAttempts : attempts, ({ error }) => error)
    .meals[0];
}

/**
 * Returns the meal that `chooseAnotherDish` gives, followed by the meals that change with it.
 * `request` has the records that day targets depend on, in place of `targets`.
 */
export function replaceMenuDish(request) {
  const { date, slot, meals, isBatch } = request;
  const getTargets = (targetDate) => resolveDayTargets({ ...request, date: targetDate });
  const newMeal = chooseAnotherDish({ ...request, targets: getTargets(date) });

  const week = createMenuWeek(request);
  const meal = findWeekMeal(week, date, slot);
  const portions = isBatch && meal ? listWeekPortions(week, meal) : [];
  const laterPortions = portions
    .slice(portions.indexOf(meal) + 1)
    .filter((portion) => !isMealLocked(portion));
  addWeekMeal(week, newMeal, laterPortions);
  if (laterPortions.length > 0) {
    refreshDays(
      week,
      week.dates.filter((weekDate) => weekDate > date),
      getTargets,
    );
  }
  return sortBy(listChangedMeals(week, meals), ({ id }) => (id === newMeal.id ? 0 : 1));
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
  const openMeals = openSlots.map((slot) => ({
    slot,
    recipes: narrowRecipes(listSlotRecipes(week, day, { slot }), [
      (recipe) => !meals.some((meal) => meal.date === date && meal.recipeId === recipe.id),
      (recipe) => !isServedNearby(day, recipe),
    ]),
  }));
  for (const meal of searchMenu(day, openMeals)) addWeekMeal(week, meal);
  return listChangedMeals(week, meals);
}
