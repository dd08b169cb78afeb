import { findRecipe } from '../catalog/recipes/index.js';
import { sortBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, getWeekEnd, getWeekStart } from '../dates/dates.js';
import { resolveDayTargets } from '../nutrition/dayTargets.js';
import { isItemAllowed } from '../nutrition/exclusions.js';
import { KCAL_PER_GRAM } from '../nutrition/macros.js';
import { MEAL_SLOTS, createMeal, isMealLocked } from '../nutrition/meals.js';
import { areNutrientsEqual } from '../nutrition/targets.js';
import { isBatchCooked, listDishItems, reassignBatchIds } from './batches.js';
import { createDish, createLeftoverDish } from './dishes.js';
import { isRaceRule } from './menuRules.js';
import { searchMenu } from './menuSearch.js';
import {
  createMenuDay,
  createMenuWeek,
  findWeekMeal,
  hasCurrentRule,
  isDishRetained,
  listOpenLeftoverSlots,
  listSlotRecipes,
  listWeekPortions,
} from './menuWeek.js';

const MAIN_SLOTS = ['lunch', 'dinner'];
const MIN_GOAL_CHANGE = 0.08;

function needsPlanning(week, meal, targets) {
  if (!meal) return true;
  if (isMealLocked(meal)) return false;
  return (
    meal.dayTargets === null ||
    !areNutrientsEqual(meal.dayTargets, targets) ||
    !hasCurrentRule(week, meal) ||
    !meal.items.every((item) => isItemAllowed(item, week.profile))
  );
}

/** The athlete has chosen or shopped for a lunch or dinner, so only new average targets replace it. */
function isDishFixed({ slot, dayTargets }, targets) {
  if (!MAIN_SLOTS.includes(slot) || dayTargets === null) return false;
  const getUnshiftedKcal = ({ kcal, carbShiftG = 0 }) => kcal - carbShiftG * KCAL_PER_GRAM.carbs;
  const ratios = [
    getUnshiftedKcal(targets) / getUnshiftedKcal(dayTargets),
    targets.proteinG / dayTargets.proteinG,
    targets.fatG / dayTargets.fatG,
  ];
  return ratios.every((ratio) => Math.abs(ratio - 1) < MIN_GOAL_CHANGE);
}

/** A cooked portion keeps its own amounts. Any other takes the ratio of the first unedited one. */
function createOpenLeftover(week, day, { meal, portions }) {
  const isCooked = isBatchCooked(portions, week.today);
  const sourcePortion = isCooked ? meal : portions.find(({ isEdited }) => !isEdited);
  const items = listDishItems(sourcePortion).filter((item) => isItemAllowed(item, week.profile));
  const { slot, recipeId } = meal;
  const currentDish = createLeftoverDish(day, {
    slot,
    recipe: findRecipe(recipeId),
    items,
    isCooked,
  });
  return { slot, recipes: [], currentDish, leftoverSlots: [] };
}

/** `leftoverSlots` are the `{ date, slot }` of the later meals that get the dish of this one. */
function createOpenMeal(week, day, { slot, endDate }) {
  const meal = findWeekMeal(week, day.date, slot);
  const hasDish = isDishRetained(week, meal);
  const portions = hasDish ? listWeekPortions(week, meal) : [];
  if (portions.indexOf(meal) > 0 || isBatchCooked(portions, week.today)) {
    return createOpenLeftover(week, day, { meal, portions });
  }

  const leftoverSlots = [
    ...portions
      .slice(1)
      .filter((portion) => !isMealLocked(portion) && isDishRetained(week, portion)),
    ...(slot === 'dinner' ? listOpenLeftoverSlots(week, day.date) : []),
  ].filter(({ date }) => date <= endDate);
  const openMeal = { slot, leftoverSlots, isBatch: leftoverSlots.length > 0 };
  return {
    ...openMeal,
    recipes: hasDish && isDishFixed(meal, day.targets) ? [] : listSlotRecipes(week, day, openMeal),
    currentDish: hasDish ? createDish(day, openMeal, findRecipe(meal.recipeId)) : undefined,
  };
}

/** Adds `meal` to `week`, and its dish to `leftoverSlots`, which are then due for planning. */
export function addWeekMeal(week, meal, leftoverSlots = []) {
  const { id, recipeId, items, menuRule } = meal;
  const previousMeal = week.mealsById.get(id);
  const keptBatch = previousMeal?.recipeId === recipeId ? previousMeal.batch : null;
  const hasLeftovers = leftoverSlots.length > 0 && findRecipe(recipeId).isBatchable;
  const batch = keptBatch ?? (hasLeftovers ? { id } : null);
  week.mealsById.set(id, { ...meal, batch });
  if (!hasLeftovers) return;

  for (const { date, slot } of leftoverSlots) {
    const leftover = createMeal({ date, slot, recipeId, items, menuRule, batch });
    week.mealsById.set(leftover.id, leftover);
  }
}

/** Plans the meals of `date` that are missing, or that no longer suit `targets` or the profile. */
export function refreshDay(week, { date, targets, endDate }) {
  const openSlots = MEAL_SLOTS.filter((slot) =>
    needsPlanning(week, findWeekMeal(week, date, slot), targets),
  );
  if (openSlots.length === 0) return;

  // The day's other unlocked meals keep their dishes, and their portions make up for the change.
  const slots = MEAL_SLOTS.filter(
    (slot) => openSlots.includes(slot) || !isMealLocked(findWeekMeal(week, date, slot)),
  );
  const day = createMenuDay(week, { date, targets, openSlots: slots });
  const openMeals = slots.map((slot) => createOpenMeal(week, day, { slot, endDate }));
  for (const [index, meal] of searchMenu(day, openMeals).entries()) {
    addWeekMeal(week, meal, openMeals[index].leftoverSlots);
  }
}

/** Refreshes `dates` of `week`. Race fuel comes first, so that the other days share its groceries. */
export function refreshDays(week, dates, getTargets) {
  const isCarbLoading = (date) => isRaceRule(week.rulesByDate.get(date).dinner);
  for (const date of sortBy(dates, (date) => (isCarbLoading(date) ? 0 : 1))) {
    refreshDay(week, { date, targets: getTargets(date), endDate: dates.at(-1) });
  }
}

/** Returns the meals that planning has added to `week`, which was created from `storedMeals`. */
export function listChangedMeals(week, storedMeals) {
  const weekMeals = [...week.mealsById.values()].filter(({ date }) => week.dates.includes(date));
  for (const meal of reassignBatchIds(weekMeals)) week.mealsById.set(meal.id, meal);
  const unchangedMeals = new Set(storedMeals);
  return [...week.mealsById.values()].filter((meal) => !unchangedMeals.has(meal));
}

/** Returns the new and the replanned meals from `startDate`, which is today, to `endDate`. */
export function planMenus({ profile, meals, startDate, endDate, ...targetInputs }) {
  const today = startDate;
  const getTargets = (date) => resolveDayTargets({ ...targetInputs, date, today });
  const plannedMeals = [];
  for (let date = getWeekStart(today); date <= endDate; date = addDays(date, DAYS_PER_WEEK)) {
    const week = createMenuWeek({ profile, meals: [...meals, ...plannedMeals], date, today });
    const dates = week.dates.filter((weekDate) => weekDate >= today && weekDate <= endDate);
    refreshDays(week, dates, getTargets);
    plannedMeals.push(...listChangedMeals(week, [...meals, ...plannedMeals]));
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
