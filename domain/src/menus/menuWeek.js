import { findRecipe } from '../catalog/recipes/index.js';
import { RACE_SIDES_BY_SLOT, SIDES_BY_SLOT } from '../catalog/recipes/sides.js';
import { sumBy } from '../collections/collections.js';
import { DAYS_PER_WEEK, addDays, getWeekStart, listDates } from '../dates/dates.js';
import { isFoodAllowed, isItemAllowed } from '../nutrition/exclusions.js';
import { MEAL_SLOTS, getMealId, isMealLocked } from '../nutrition/meals.js';
import { isBatchCooked, listBatchPortions } from './batches.js';
import { calculateOpenAmounts } from './dayPortions.js';
import {
  getMenuRules,
  isPinnedBy,
  isRaceRule,
  listAllowedRecipes,
  matchesMenuStyle,
  matchesMenuRule,
} from './menuRules.js';
import { calculateDietCost } from './recipeRanking.js';
import { listGroceryIds } from './recipeTraits.js';
import { shuffleBySeed } from './seededShuffle.js';

const MAX_GROCERY_COUNTS = { batch: 25, quick: 40, varied: 45 };
// The new groceries that the earlier days of a week leave for each day, from Monday.
const RESERVED_GROCERY_COUNTS = [0, 3, 1, 3, 2, 2, 0];

// The meals that the dinner of each weekday supplies in a batch week, as weekdays by slot. In a whole
// week Wednesday's dinner is itself a leftover and Saturday's lunch is taken, so the entries of
// Wednesday and Friday serve a week that starts late.
const LEFTOVER_WEEKDAYS = [
  { lunch: [1], dinner: [2] },
  { lunch: [2, 3] },
  { lunch: [3] },
  { lunch: [4, 5] },
  { lunch: [5] },
  { dinner: [6] },
  {},
];

function chooseSides(sides, { profile, seed }) {
  const chooseFood = ({ options, isRotated }) =>
    (isRotated ? shuffleBySeed(options, seed, ({ foodId }) => foodId) : options).find(({ food }) =>
      isFoodAllowed(food, profile),
    );
  return {
    energy: sides.energy.map(chooseFood).filter(Boolean),
    balance: sides.balance.map(chooseFood).filter(Boolean),
  };
}

/** A batch week has groceries for one set of sides. Other weeks alternate between two. */
function chooseWeekSides({ profile, dates, rulesByDate }) {
  const setCount = profile.menuStyle === 'batch' ? 1 : 2;
  const chooseDaySides = (date, seed) =>
    MEAL_SLOTS.map((slot) => {
      const sidesBySlot = isRaceRule(rulesByDate.get(date)[slot])
        ? RACE_SIDES_BY_SLOT
        : SIDES_BY_SLOT;
      return [slot, chooseSides(sidesBySlot[slot], { profile, seed })];
    });
  return new Map(
    dates.map((date, index) => [
      date,
      Object.fromEntries(chooseDaySides(date, dates[index % setCount])),
    ]),
  );
}

/**
 * These count as bought from Monday on: every side, and one dish of the week. That is a favorite if
 * there is any. Without it, a dish with many ingredients would always rank below one with few. A
 * week with race fuel reserves no dish.
 */
function listReservedFoods({ profile, dates, recipes, rulesByDate, sidesByDate }) {
  const sides = [...sidesByDate.values()]
    .flatMap((sidesBySlot) => Object.values(sidesBySlot))
    .flatMap(({ energy, balance }) => [...energy, ...balance]);
  const hasRaceFuel = [...rulesByDate.values()].some(({ dinner }) => isRaceRule(dinner));
  if (hasRaceFuel) return [...new Set(sides)];

  const favorites = recipes.filter(({ id }) => profile.favoriteRecipeIds.includes(id));
  const usualDinners = recipes.filter(
    (recipe) =>
      recipe.isBatchable &&
      matchesMenuStyle(recipe, profile, 'dinner') &&
      calculateDietCost(recipe, profile) === 0,
  );
  const [recipe] = shuffleBySeed(favorites.length > 0 ? favorites : usualDinners, dates[0]);
  return [...new Set(sides), ...(recipe?.ingredients ?? [])];
}

/**
 * Returns what planning needs to know about the week of `date`. `mealsById` holds its meals and
 * those of the day on either side, and planning adds to it.
 */
export function createMenuWeek({ profile, meals, date, today }) {
  const paddedDates = listDates(addDays(getWeekStart(date), -1), DAYS_PER_WEEK + 2);
  const dates = paddedDates.slice(1, -1);
  const menuMeals = meals.filter(
    (meal) => MEAL_SLOTS.includes(meal.slot) && paddedDates.includes(meal.date),
  );
  const rulesByDate = new Map(dates.map((weekDate) => [weekDate, getMenuRules(profile, weekDate)]));
  const sidesByDate = chooseWeekSides({ profile, dates, rulesByDate });
  const recipes = listAllowedRecipes(profile);
  return {
    profile,
    today,
    dates,
    paddedDates,
    rulesByDate,
    sidesByDate,
    recipes,
    reservedFoods: listReservedFoods({ profile, dates, recipes, rulesByDate, sidesByDate }),
    mealsById: new Map(menuMeals.map((meal) => [meal.id, meal])),
  };
}

export function findWeekMeal(week, date, slot) {
  return week.mealsById.get(getMealId(date, slot));
}

export function listWeekPortions(week, meal) {
  return listBatchPortions([...week.mealsById.values()], meal);
}

/** Meals from before menu styles have no rule, and were all varied. */
export function hasCurrentRule(week, { date, slot, menuRule }) {
  return (menuRule ?? 'varied') === week.rulesByDate.get(date)[slot];
}

/** A dish stays while the diet allows it and its rule applies. A cooked one stays under any rule. */
export function isDishRetained(week, meal) {
  if (!meal) return false;
  if (isMealLocked(meal)) return true;
  if (!week.recipes.includes(findRecipe(meal.recipeId))) return false;
  return hasCurrentRule(week, meal) || isBatchCooked(listWeekPortions(week, meal), week.today);
}

/** Returns the `{ date, slot }` of the undecided meals that the dinner of `date` could supply. */
export function listOpenLeftoverSlots(week, date) {
  if (week.rulesByDate.get(date).dinner !== 'batch') return [];
  return Object.entries(LEFTOVER_WEEKDAYS[week.dates.indexOf(date)])
    .flatMap(([slot, weekdays]) => weekdays.map((weekday) => ({ date: week.dates[weekday], slot })))
    .filter((leftover) => week.rulesByDate.get(leftover.date)[leftover.slot] === 'batch')
    .filter((leftover) => !isDishRetained(week, findWeekMeal(week, leftover.date, leftover.slot)));
}

/** Race fuel is planned first, without a limit. */
function calculateMaxGroceryCount(week, date) {
  if (isRaceRule(week.rulesByDate.get(date).dinner)) return Infinity;
  const isUndecided = (weekDate) =>
    weekDate > date &&
    MEAL_SLOTS.some((slot) => !isDishRetained(week, findWeekMeal(week, weekDate, slot)));
  const reservedCount = sumBy(
    week.dates.filter(isUndecided),
    (weekDate) => RESERVED_GROCERY_COUNTS[week.dates.indexOf(weekDate)],
  );
  return MAX_GROCERY_COUNTS[week.profile.menuStyle] - reservedCount;
}

/**
 * Returns what choosing and portioning the meals of `openSlots` on `date` depends on. `omittedMeals`
 * are those of other days that are about to be replaced too.
 */
export function createMenuDay(week, { date, targets, openSlots, omittedMeals = [] }) {
  const { profile, dates, paddedDates } = week;
  const rules = week.rulesByDate.get(date);
  const otherMeals = [...week.mealsById.values()]
    .filter((meal) => meal.date !== date || !openSlots.includes(meal.slot))
    .filter((meal) => !omittedMeals.includes(meal));
  const decidedMeals = otherMeals.filter(
    (meal) => meal.date <= date || !dates.includes(meal.date) || isDishRetained(week, meal),
  );
  const servings = decidedMeals
    .map((meal) => ({
      recipe: findRecipe(meal.recipeId),
      dayDistance: Math.abs(paddedDates.indexOf(meal.date) - paddedDates.indexOf(date)),
    }))
    .filter(({ recipe }) => recipe);

  const plannedItems = decidedMeals
    .filter((meal) => dates.includes(meal.date))
    .flatMap((meal) => meal.items)
    .filter((item) => item.source === 'plan' && isItemAllowed(item, profile));
  const fixedMeals = otherMeals.filter((meal) => meal.date === date);
  return {
    date,
    targets,
    profile,
    rules,
    servings,
    sidesBySlot: week.sidesByDate.get(date),
    groceryIds: listGroceryIds(plannedItems),
    reservedGroceryIds: listGroceryIds(week.reservedFoods),
    maxGroceryCount: calculateMaxGroceryCount(week, date),
    openAmounts: calculateOpenAmounts({ targets, fixedMeals, openSlots }),
  };
}

/** Applies each of `preferences` in turn, unless it would leave no recipe. */
export function filterByPreferences(recipes, preferences) {
  let remainingRecipes = recipes;
  for (const isPreferred of preferences) {
    const preferredRecipes = remainingRecipes.filter(isPreferred);
    if (preferredRecipes.length > 0) remainingRecipes = preferredRecipes;
  }
  return remainingRecipes;
}

/** Only a batch week serves a dish on two days running. */
export function listSlotRecipes(week, day, { slot, isBatch }) {
  const nearbyRecipes = day.servings
    .filter(({ dayDistance }) => dayDistance <= 1)
    .map(({ recipe }) => recipe);
  return filterByPreferences(
    week.recipes.filter((recipe) => recipe.slots.includes(slot)),
    [
      (recipe) => isPinnedBy(recipe, day.rules[slot]),
      (recipe) => matchesMenuRule(recipe, day.rules[slot]),
      (recipe) => matchesMenuStyle(recipe, week.profile, slot),
      (recipe) => !isBatch || recipe.isBatchable,
      (recipe) => week.profile.menuStyle === 'batch' || !nearbyRecipes.includes(recipe),
    ],
  );
}
