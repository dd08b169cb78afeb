import { sortBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, getWeekEnd, listWeekDates } from '../dates/dates.js';
import { AppError } from '../validation/AppError.js';
import { resolveDayTargets } from './dayTargets.js';
import { createDish } from './dishes.js';
import { isItemAllowed } from './exclusions.js';
import { MEAL_SLOTS, isMealLocked } from './meals.js';
import { searchMenu, searchNextMeal } from './menuSearch.js';
import { createRecipeRotation } from './recipeRotation.js';
import { sortBySharedGroceries } from './sharedGroceries.js';
import { areNutrientsEqual } from './targets.js';

// In this module `targets` are the day's targets, and `meals` are the existing meals. Only those of
// `date`, of the days before and after it, and of the rest of its week are read.

function listNearbyRecipeIds(meals, date) {
  const dates = [addDays(date, -1), date, addDays(date, 1)];
  return meals.filter((meal) => dates.includes(meal.date)).map((meal) => meal.recipeId);
}

function listOtherWeekMeals(meals, date) {
  const otherDates = listWeekDates(date).filter((weekDate) => weekDate !== date);
  return meals.filter((meal) => otherDates.includes(meal.date));
}

function findMeal(meals, date, slot) {
  return meals.find((meal) => meal.date === date && meal.slot === slot);
}

/** Keeps the order of `recipes`, but puts the current dish first and ill-sized ones last. */
function listCandidates({ date, targets, profile, meals }, slot, recipes) {
  const currentRecipeId = findMeal(meals, date, slot)?.recipeId;
  const recentFoodIds = meals
    .filter((meal) => meal.date === addDays(date, -1))
    .map((meal) => meal.items[0]?.foodId);
  const dishes = recipes.map((recipe) => ({
    ...createDish(recipe, { slot, targets, diet: profile }),
    isCurrent: recipe.id === currentRecipeId,
    hasRecentMainFood: recentFoodIds.includes(recipe.ingredients[0].foodId),
  }));
  return sortBy(dishes, (dish) => (dish.isCurrent ? 0 : dish.sizeError));
}

function listFixedMeals({ date, meals }, openSlots) {
  return meals.filter((meal) => meal.date === date && !openSlots.includes(meal.slot));
}

/** `listRecipes(slot)` returns the recipes to choose from, in order of preference. */
function planMeals(day, slots, listRecipes) {
  return searchMenu({
    date: day.date,
    targets: day.targets,
    candidateLists: slots.map((slot) => listCandidates(day, slot, listRecipes(slot))),
    fixedMeals: listFixedMeals(day, slots),
  });
}

function needsPlanning(meal, targets, profile) {
  if (!meal) return true;
  if (isMealLocked(meal)) return false;
  const hasCurrentTargets = meal.dayTargets !== null && areNutrientsEqual(meal.dayTargets, targets);
  return !hasCurrentTargets || !meal.items.every((item) => isItemAllowed(item, profile));
}

/** Returns the meals of `date` that are missing, or that no longer suit `targets` or `profile`. */
function refreshDayMenu(day) {
  const { date, targets, profile, meals } = day;
  const slots = MEAL_SLOTS.filter((slot) =>
    needsPlanning(findMeal(meals, date, slot), targets, profile),
  );
  if (slots.length === 0) return [];

  const { allowed, scheduled } = createRecipeRotation(profile, date);
  const nearbyRecipeIds = listNearbyRecipeIds(meals, date);
  const weekMeals = listOtherWeekMeals(meals, date);
  return planMeals(day, slots, (slot) => {
    const suitsSlot = (recipe) => recipe.slots.includes(slot);
    const isUnused = (recipe) => suitsSlot(recipe) && !nearbyRecipeIds.includes(recipe.id);
    const currentRecipes = allowed.filter(({ id }) => id === findMeal(meals, date, slot)?.recipeId);
    const fallbackLists = [
      scheduled.filter(isUnused),
      allowed.filter(isUnused),
      allowed.filter(suitsSlot),
    ];
    const otherRecipes = fallbackLists.find((recipes) => recipes.length > 0);
    return [...currentRecipes, ...sortBySharedGroceries(otherRecipes, weekMeals)];
  });
}

export function generateDayMenu({ targets, dietExclusions, dislikedFoodIds, date, meals = [] }) {
  return refreshDayMenu({ date, targets, profile: { dietExclusions, dislikedFoodIds }, meals });
}

/** Returns the new and the replanned meals from `startDate` to `endDate`. */
export function planMenus({ profile, targetsList, sessions, weeks, meals, startDate, endDate }) {
  const mealsById = new Map(meals.map((meal) => [meal.id, meal]));
  const plannedMeals = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    const targets = resolveDayTargets({ date, today: startDate, targetsList, sessions, weeks });
    for (const meal of refreshDayMenu({ date, targets, profile, meals: [...mealsById.values()] })) {
      mealsById.set(meal.id, meal);
      plannedMeals.push(meal);
    }
  }
  return plannedMeals;
}

/** An early check-in starts next week, so the last draft week can be the one after it. */
export function getLastMenuDate(today) {
  return addDays(getWeekEnd(today), 2 * DAYS_PER_WEEK);
}

export function isMenuDate(date, today) {
  return date >= today && date <= getLastMenuDate(today);
}

/** The list starts after the current dish, so that repeated requests go through the others. */
function listOtherRecipes({ date, profile, meals }, slot) {
  const { allowed } = createRecipeRotation(profile, date);
  const nearbyRecipeIds = listNearbyRecipeIds(meals, date);
  const index = allowed.findIndex(({ id }) => id === findMeal(meals, date, slot)?.recipeId);
  const recipes = [...allowed.slice(index + 1), ...allowed.slice(0, index + 1)].filter(
    (recipe) => recipe.slots.includes(slot) && !nearbyRecipeIds.includes(recipe.id),
  );
  if (recipes.length === 0) {
    throw new AppError('no_other_dish', `No other ${slot} suits the foods that you leave out.`);
  }
  return recipes;
}

/** Returns the meal of `slot` with another dish, portioned to fit the rest of the day. */
export function chooseAnotherDish({ slot, ...day }) {
  if (findMeal(day.meals, day.date, slot)?.checked) {
    throw new AppError('meal_checked', 'You have already checked off that meal.');
  }
  return searchNextMeal({
    date: day.date,
    targets: day.targets,
    candidates: listCandidates(day, slot, listOtherRecipes(day, slot)),
    fixedMeals: listFixedMeals(day, [slot]),
  });
}

/** Returns another dish for each meal of `date` that is neither checked nor edited. */
export function chooseNewMenu(day) {
  const slots = MEAL_SLOTS.filter((slot) => {
    const meal = findMeal(day.meals, day.date, slot);
    return !meal || !isMealLocked(meal);
  });
  return slots.length === 0 ? [] : planMeals(day, slots, (slot) => listOtherRecipes(day, slot));
}
