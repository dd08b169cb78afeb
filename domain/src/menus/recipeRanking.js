import { sortBy, sumBy } from '../collections/collections.js';
import { getRecipeTraits } from './recipeTraits.js';
import { hashToFraction } from './seededShuffle.js';

// A recipe's cost says how little it suits a meal. A seeded random term adds 0 to 1, so a cost well above 1 rules
// a recipe out unless the day's macros need it.

const FAVORITE_COST = -2;
const GROCERY_COSTS = { batch: 0.2, quick: 0.28, varied: 0.25 };
const EXCESS_GROCERY_COST = 20;
const SAME_PROTEIN_COST = 0.22;
const SAME_STARCH_COST = 0.3;
// Dishes with one picture have one form, such as two stews or two kinds of taco.
const SAME_FORM_COST = 0.3;
const NEARBY_SERVING_FACTOR = 2;
const SAME_DAY_COST = 0.6;
const REPEATED_MAIN_COST = 1;
const REPEATED_SMALL_MEAL_COSTS = { batch: 0.18, quick: 0.45, varied: 0.7 };
const SLOW_SMALL_MEAL_COST = 0.6;
const MAX_FAST_MINUTES = 10;

// The cost of a main meal's protein, by the widest of meat, fish and dairy that the athlete eats.
// People seldom choose a substitute for a food that they eat.
const PROTEIN_COSTS = {
  meat: { meat: 0, seafood: 0.8, soy: 4, seitan: 4, yogurt: 5, other: 1.2 },
  fish: { seafood: 0, soy: 3, seitan: 3, yogurt: 5, other: 1 },
  dairy: { seafood: 0, soy: 0.5, seitan: 1.2, yogurt: 5, other: 0 },
  plants: { seafood: 0, soy: 0, seitan: 0.6, other: 0 },
};
const PROTEIN_KINDS = {
  poultry: 'meat',
  redMeat: 'meat',
  tuna: 'seafood',
  oilyFish: 'seafood',
  leanSeafood: 'seafood',
  soyMince: 'soy',
  tofu: 'soy',
  seitan: 'seitan',
  yogurt: 'yogurt',
};
const UNUSUAL_DISH_COST = 1.5;

export function calculateDietCost(recipe, { dietExclusions }) {
  const { isMain, protein, hasDairySubstitute } = getRecipeTraits(recipe);
  const proteinKind = PROTEIN_KINDS[protein] ?? 'other';
  const isEaten = (tag) => !dietExclusions.includes(tag);
  if (isMain) {
    return PROTEIN_COSTS[['meat', 'fish', 'dairy'].find(isEaten) ?? 'plants'][proteinKind];
  }
  const replacesDairy = hasDairySubstitute || proteinKind === 'soy' || protein === 'pulse';
  return replacesDairy && isEaten('dairy') ? UNUSUAL_DISH_COST : 0;
}

export function isUsualForDiet(recipe, profile) {
  return calculateDietCost(recipe, profile) < UNUSUAL_DISH_COST;
}

/** The second argument is a serving: another meal of the week, or of a day next to it. */
function calculateRepetitionCost(traits, { traits: servedTraits, dayDistance }, menuStyle) {
  const hasSameProtein = traits.protein !== undefined && traits.protein === servedTraits.protein;
  const hasSameStarch = traits.starch !== undefined && traits.starch === servedTraits.starch;
  const isNearby = dayDistance <= 1;

  let cost = 0;
  if (traits === servedTraits) {
    cost += traits.isMain ? REPEATED_MAIN_COST : REPEATED_SMALL_MEAL_COSTS[menuStyle];
  }
  if (traits.isMain && servedTraits.isMain) {
    if (hasSameProtein) cost += SAME_PROTEIN_COST;
    if (hasSameStarch) cost += SAME_STARCH_COST;
    if (isNearby && traits.picture === servedTraits.picture) cost += SAME_FORM_COST;
  }
  if (isNearby) cost *= NEARBY_SERVING_FACTOR;
  const isRepeatedToday = dayDistance === 0 && (hasSameProtein || hasSameStarch);
  return cost + (isRepeatedToday ? SAME_DAY_COST : 0);
}

/** A day serves no dish twice, and has protein powder in one meal at most. */
function isAllowedInDay(recipe, dayRecipes) {
  const hasSupplement = (dayRecipe) => getRecipeTraits(dayRecipe).hasSupplement;
  return !dayRecipes.includes(recipe) && !(hasSupplement(recipe) && dayRecipes.some(hasSupplement));
}

/**
 * Returns `{ recipe, cost, excessGroceryCount }` for those of `recipes` that can join
 * `chosenRecipes` and the other meals of `day`, cheapest first.
 */
export function rankRecipes(day, recipes, chosenRecipes) {
  const { menuStyle, favoriteRecipeIds } = day.profile;
  const servings = [
    ...day.servings,
    ...chosenRecipes.map((recipe) => ({ recipe, dayDistance: 0 })),
  ].map(({ recipe, dayDistance }) => ({ recipe, dayDistance, traits: getRecipeTraits(recipe) }));
  const dayRecipes = servings
    .filter(({ dayDistance }) => dayDistance === 0)
    .map(({ recipe }) => recipe);
  const groceryIds = new Set([
    ...day.groceryIds,
    ...day.reservedGroceryIds,
    ...chosenRecipes.flatMap((recipe) => getRecipeTraits(recipe).groceryIds),
  ]);
  const remainingGroceryCount = Math.max(0, day.maxGroceryCount - groceryIds.size);

  function createOption(recipe) {
    const traits = getRecipeTraits(recipe);
    const newGroceryCount = traits.groceryIds.filter((id) => !groceryIds.has(id)).length;
    const excessGroceryCount = Math.max(0, newGroceryCount - remainingGroceryCount);
    const cost =
      hashToFraction(`${day.date} ${recipe.id}`) +
      (favoriteRecipeIds.includes(recipe.id)
        ? FAVORITE_COST
        : calculateDietCost(recipe, day.profile)) +
      sumBy(servings, (serving) => calculateRepetitionCost(traits, serving, menuStyle)) +
      (!traits.isMain && recipe.minutes > MAX_FAST_MINUTES ? SLOW_SMALL_MEAL_COST : 0) +
      newGroceryCount * GROCERY_COSTS[menuStyle] +
      excessGroceryCount * EXCESS_GROCERY_COST;
    return { recipe, cost, excessGroceryCount };
  }

  const allowedRecipes = recipes.filter((recipe) => isAllowedInDay(recipe, dayRecipes));
  const options = (allowedRecipes.length > 0 ? allowedRecipes : recipes).map(createOption);
  return sortBy(options, ({ cost }) => cost);
}
