import { findFood } from '../catalog/foods/index.js';
import { getPurchaseFoodId, isStaple } from '../catalog/foods/purchasing.js';
import { getRecipePicture } from '../catalog/pictures/index.js';
import { RECIPES } from '../catalog/recipes/index.js';

// A recipe belongs to the first family whose pattern matches the id of one of its foods.
const PROTEIN_PATTERNS = {
  poultry: /chicken|turkey/,
  redMeat: /beef|sirloin|lamb|pork|^ham$/,
  tuna: /tuna/,
  oilyFish: /salmon|trout/,
  leanSeafood: /cod-|shrimp/,
  seitan: /wheat-gluten/,
  soyMince: /soy-mince/,
  tofu: /tofu|tempeh/,
  egg: /^egg$|egg-whites|boiled-egg/,
  pulse: /(?:beans|chickpeas|lentils)-|split-peas|chickpea-flour|lupini|edamame|^peas$/,
  cheese: /cheese|mozzarella/,
  yogurt: /yogurt/,
};
const STARCH_PATTERNS = {
  rice: /rice-cooked/,
  pasta: /pasta|noodles/,
  potato: /potato/,
  grain: /couscous|quinoa|bulgur|polenta|buckwheat/,
  bread: /bread|bagel|muffin|pita|tortilla/,
  oats: /oats/,
};
const DAIRY_SUBSTITUTE_PATTERN = /soy-milk|rice-milk|soy-protein/;

export function isStarch({ id, group }) {
  return group === 'grain' || STARCH_PATTERNS.potato.test(id);
}

/** Groceries are the foods to buy for meal `items` or recipe ingredients, without the staples. */
export function listGroceryIds(items) {
  return items
    .map(({ foodId }) => findFood(getPurchaseFoodId(foodId)))
    .filter((food) => food && !isStaple(food))
    .map((food) => food.id);
}

function deriveTraits(recipe) {
  const { ingredients } = recipe;
  const hasFood = (pattern) => ingredients.some(({ foodId }) => pattern.test(foodId));
  const findFamily = (patterns) => Object.keys(patterns).find((name) => hasFood(patterns[name]));
  return {
    isMain: recipe.slots.includes('lunch'),
    protein: findFamily(PROTEIN_PATTERNS),
    starch: findFamily(STARCH_PATTERNS),
    picture: getRecipePicture(recipe),
    hasDairySubstitute: hasFood(DAIRY_SUBSTITUTE_PATTERN),
    hasSupplement: ingredients.some(({ food }) => food.group === 'supplement'),
    groceryIds: listGroceryIds(ingredients),
  };
}

const TRAITS_BY_RECIPE = new Map(RECIPES.map((recipe) => [recipe, deriveTraits(recipe)]));

export function getRecipeTraits(recipe) {
  return TRAITS_BY_RECIPE.get(recipe);
}
