import { RECIPES } from '../catalog/recipes/index.js';
import { groupBy, sortBy, sumBy } from '../collections/collections.js';
import { countDaysBetween } from '../dates/dates.js';
import { isFoodDisliked, listBrokenExclusions } from './exclusions.js';
import { shuffleBySeed } from './seededShuffle.js';

// Each course is split into this many pools, and each day uses the next pool. So no dish is
// served on two days running, and a week has at least 14 dishes, without knowing any other day.
const POOL_COUNTS = { breakfast: 3, lunch: 4, main: 4, snack: 3 };
const ROTATION_START_DATE = '2000-01-01';
const MIN_RECIPES_PER_COURSE = 4;

function calculateProteinDensity({ ingredients }) {
  const proteinG = sumBy(ingredients, ({ food, minG }) => food.proteinG * minG);
  return proteinG / sumBy(ingredients, ({ food, minG }) => food.kcal * minG);
}

// In order of protein, so that every pool gets both lean and rich dishes.
const RECIPES_BY_COURSE = groupBy(sortBy(RECIPES, calculateProteinDensity), ({ course }) => course);

/** Exclusions always hold. If dislikes leave too few recipes, some are served without the food. */
function filterRecipes(recipes, { dietExclusions, dislikedFoodIds }) {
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

/** Returns the recipes that suit `diet`, and those whose turn it is on `date`, both shuffled. */
export function createRecipeRotation(diet, date) {
  const dayNumber = countDaysBetween(ROTATION_START_DATE, date);
  const allowedRecipes = [];
  const scheduledRecipes = new Set();
  for (const [course, courseRecipes] of RECIPES_BY_COURSE) {
    const poolCount = POOL_COUNTS[course];
    for (const [index, recipe] of filterRecipes(courseRecipes, diet).entries()) {
      allowedRecipes.push(recipe);
      if (index % poolCount === dayNumber % poolCount) scheduledRecipes.add(recipe);
    }
  }
  const allowed = shuffleBySeed(allowedRecipes, date);
  return { allowed, scheduled: allowed.filter((recipe) => scheduledRecipes.has(recipe)) };
}
