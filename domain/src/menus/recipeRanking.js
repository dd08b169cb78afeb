import { sortBy, sumBy } from '../collections/collections.js';
import { getRecipeTraits } from './recipeTraits.js';
import { hashToFraction } from './seededShuffle.js';

// A recipe's cost says how little it suits a meal. Chance adds 0 to 1, so a cost well above 1 rules
// a recipe out unless the day's macros need it.

const FAVOURITE_COST = -2;
const GROCERY_COSTS = { batch: 0.3, quick: 0.28, varied: 0.25 };
const EXCESS_GROCERY_COST = 20;
const SAME_PROTEIN_COST = 0.22;
const SAME_STARCH_COST = 0.3;
const NEARBY_SERVING_FACTOR = 2;
const SAME_DAY_COST = 0.6;
const REPEATED_MAIN_COST = 1;
const REPEATED_SMALL_MEAL_COSTS = { batch: 0.18, quick: 0.45, varied: 0.7 };
const SLOW_SMALL_MEAL_COST = 0.6;
const MAX_FAST_MINUTES = 10;

const MEAT_SUBSTITUTES = ['seitan', 'soyMince', 'tofu'];
const MEAT_AND_FISH = ['poultry', 'redMeat', 'seafood'];

function isMainMeal(recipe) {
  return recipe.slots.includes('lunch');
}

/** People seldom choose a substitute for a food that they eat. */
function calculateDietCost(recipe, { dietExclusions }) {
  const { protein, hasDairySubstitute } = getRecipeTraits(recipe);
  const eats = (tag) => !dietExclusions.includes(tag);
  const isMeatSubstitute = MEAT_SUBSTITUTES.includes(protein);

  if (!isMainMeal(recipe)) {
    const isUnusual = isMeatSubstitute || hasDairySubstitute || protein === 'pulse';
    return isUnusual && eats('dairy') ? 1.5 : 0;
  }
  if (protein === 'seafood' && eats('meat')) return 0.5;
  if (MEAT_AND_FISH.includes(protein)) return 0;
  if (eats('meat')) return isMeatSubstitute ? 4 : 1.2;
  if (eats('fish')) return isMeatSubstitute ? 2 : 1;
  if (protein === 'seitan') return eats('dairy') ? 1.2 : 0.6;
  return isMeatSubstitute && eats('dairy') ? 0.5 : 0;
}

export function isUsualForDiet(recipe, profile) {
  return calculateDietCost(recipe, profile) < 1.5;
}

/** `serving` is `{ recipe, dayDistance }`: another meal of the week, or of the day before it. */
function calculateRepetitionCost(recipe, serving, menuStyle) {
  const traits = getRecipeTraits(recipe);
  const servedTraits = getRecipeTraits(serving.recipe);
  const hasSameProtein = traits.protein !== undefined && traits.protein === servedTraits.protein;
  const hasSameStarch = traits.starch !== undefined && traits.starch === servedTraits.starch;
  const factor = serving.dayDistance <= 1 ? NEARBY_SERVING_FACTOR : 1;

  let cost = 0;
  if (recipe === serving.recipe) {
    cost += isMainMeal(recipe) ? REPEATED_MAIN_COST : REPEATED_SMALL_MEAL_COSTS[menuStyle];
  }
  if (isMainMeal(recipe) && isMainMeal(serving.recipe)) {
    if (hasSameProtein) cost += SAME_PROTEIN_COST;
    if (hasSameStarch) cost += SAME_STARCH_COST;
  }
  const isRepeatedToday = serving.dayDistance === 0 && (hasSameProtein || hasSameStarch);
  return cost * factor + (isRepeatedToday ? SAME_DAY_COST : 0);
}

/** A day serves no dish twice, and has protein powder in one meal at most. */
function canJoinDay(recipe, dayRecipes) {
  const hasSupplement = (dayRecipe) => getRecipeTraits(dayRecipe).hasSupplement;
  return !dayRecipes.includes(recipe) && !(hasSupplement(recipe) && dayRecipes.some(hasSupplement));
}

/**
 * Returns `{ recipe, cost, newGroceryCount, isOverLimit }` for those of `recipes` that can join
 * `chosenRecipes` and the other meals of `day`, cheapest first.
 */
export function rankRecipes(day, recipes, chosenRecipes) {
  const { menuStyle, favouriteRecipeIds } = day.profile;
  const servings = [
    ...day.servings,
    ...chosenRecipes.map((recipe) => ({ recipe, dayDistance: 0 })),
  ];
  const dayRecipes = servings
    .filter(({ dayDistance }) => dayDistance === 0)
    .map(({ recipe }) => recipe);
  const groceryIds = new Set([
    ...day.groceryIds,
    ...chosenRecipes.flatMap((recipe) => getRecipeTraits(recipe).groceryIds),
  ]);
  const spareGroceryCount = Math.max(0, day.maxGroceryCount - groceryIds.size);

  function createOption(recipe) {
    const newGroceryCount = getRecipeTraits(recipe).groceryIds.filter(
      (id) => !groceryIds.has(id),
    ).length;
    const excessGroceryCount = Math.max(0, newGroceryCount - spareGroceryCount);
    const tasteCost =
      hashToFraction(`${day.date} ${recipe.id}`) +
      (favouriteRecipeIds.includes(recipe.id)
        ? FAVOURITE_COST
        : calculateDietCost(recipe, day.profile)) +
      sumBy(servings, (serving) => calculateRepetitionCost(recipe, serving, menuStyle)) +
      (!isMainMeal(recipe) && recipe.minutes > MAX_FAST_MINUTES ? SLOW_SMALL_MEAL_COST : 0) +
      newGroceryCount * GROCERY_COSTS[menuStyle];
    const cost = tasteCost + excessGroceryCount * EXCESS_GROCERY_COST;
    return { recipe, cost, tasteCost, newGroceryCount, isOverLimit: excessGroceryCount > 0 };
  }

  const joinableRecipes = recipes.filter((recipe) => canJoinDay(recipe, dayRecipes));
  const options = (joinableRecipes.length > 0 ? joinableRecipes : recipes).map(createOption);
  return sortBy(options, ({ cost }) => cost);
}
