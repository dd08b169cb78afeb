import { RECIPES, findRecipe } from '../catalog/recipes/index.js';
import { groupBy, sortBy, sumBy } from '../collections/collections.js';
import { listCarbLoadingDates } from '../nutrition/carbLoading.js';
import { isFoodAllowed, isFoodDisliked, listBrokenExclusions } from '../nutrition/exclusions.js';
import { MEAL_SLOTS } from '../nutrition/meals.js';
import { isLongRace } from '../running/raceDemands.js';

// A menu rule names the recipes that a meal is chosen from: a menu style, `carbLoading`,
// `raceBreakfast` or `pinned/<recipe id>`. A meal stores its rule, and keeps its dish while that
// rule applies.

const MIN_RECIPES_PER_COURSE = 4;
const MAX_QUICK_MINUTES = 15;
const MAX_DAYTIME_MINUTES = 30;
// A batch week cooks only at dinner, five times, which these limits keep within 245 minutes.
const MAX_BATCH_DINNER_MINUTES = 40;
const MAX_ASSEMBLY_MINUTES = 10;

const RECIPES_BY_COURSE = groupBy(RECIPES, ({ course }) => course);

function createPinnedRule(recipeId) {
  return `pinned/${recipeId}`;
}

function isPinnable(recipe, profile) {
  return (
    recipe.course === 'breakfast' &&
    recipe.ingredients.every(({ food }) => isFoodAllowed(food, profile))
  );
}

export function listPinnableBreakfasts(profile) {
  const recipes = RECIPES.filter((recipe) => !recipe.isRaceFuel && isPinnable(recipe, profile));
  return sortBy(recipes, ({ minutes }) => minutes);
}

/** Returns the pinned breakfast, unless the athlete has since left out one of its foods. */
export function findPinnedBreakfast(profile) {
  const recipe = findRecipe(profile.pinnedBreakfastId);
  return recipe && isPinnable(recipe, profile) ? recipe : undefined;
}

/** Returns the menu rule of each slot of `date`. */
export function getMenuRules(profile, date) {
  const { raceGoal, menuStyle } = profile;
  const createRules = (rule) => Object.fromEntries(MEAL_SLOTS.map((slot) => [slot, rule]));

  if (listCarbLoadingDates(raceGoal).includes(date)) return createRules('carbLoading');
  if (isLongRace(raceGoal?.distance) && date === raceGoal.date)
    return { ...createRules(menuStyle), breakfast: 'raceBreakfast' };
  const pinnedBreakfast = findPinnedBreakfast(profile);
  if (!pinnedBreakfast) return createRules(menuStyle);
  return { ...createRules(menuStyle), breakfast: createPinnedRule(pinnedBreakfast.id) };
}

export function isRaceRule(rule) {
  return rule === 'carbLoading' || rule === 'raceBreakfast';
}

/** A pinned breakfast is an everyday dish, so its alternatives are too. */
export function matchesMenuRule(recipe, rule) {
  if (rule === 'raceBreakfast') return recipe.isPlain;
  return recipe.isRaceFuel === (rule === 'carbLoading');
}

export function isPinnedBy(recipe, rule) {
  return rule === createPinnedRule(recipe.id);
}

export function matchesMenuStyle(recipe, { menuStyle }, slot) {
  if (menuStyle === 'quick') return recipe.minutes <= MAX_QUICK_MINUTES;
  if (menuStyle === 'varied') return slot === 'dinner' || recipe.minutes <= MAX_DAYTIME_MINUTES;
  return recipe.minutes <= (slot === 'dinner' ? MAX_BATCH_DINNER_MINUTES : MAX_ASSEMBLY_MINUTES);
}

/** Exclusions always hold. If dislikes leave too few recipes, some are served without the food. */
function filterCourseRecipes(recipes, { dietExclusions, dislikedFoodIds }) {
  const safeRecipes = recipes.filter(({ ingredients }) =>
    ingredients.every(({ food }) => listBrokenExclusions(food, dietExclusions).length === 0),
  );
  const sumDislikedKcal = ({ ingredients }) =>
    sumBy(ingredients, ({ food, maxG }) =>
      isFoodDisliked(food, dislikedFoodIds) ? food.kcal * maxG : 0,
    );
  const likedRecipes = safeRecipes.filter((recipe) => sumDislikedKcal(recipe) === 0);
  if (likedRecipes.length >= MIN_RECIPES_PER_COURSE) return likedRecipes;
  return sortBy(safeRecipes, sumDislikedKcal).slice(0, MIN_RECIPES_PER_COURSE);
}

export function listAllowedRecipes(profile) {
  return [...RECIPES_BY_COURSE.values()].flatMap((recipes) =>
    filterCourseRecipes(recipes, profile),
  );
}
