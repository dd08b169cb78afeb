import { BEAN_AND_TOFU_BREAKFASTS } from './beanAndTofuBreakfasts.js';
import { createIngredients } from './ingredients.js';
import { MEAT_AND_FISH_LUNCHES } from './meatAndFishLunches.js';
import { POULTRY_MAINS } from './poultryMains.js';
import { RED_MEAT_MAINS } from './redMeatMains.js';
import { SAVOURY_BREAKFASTS } from './savouryBreakfasts.js';
import { SEAFOOD_MAINS } from './seafoodMains.js';
import { SNACKS } from './snacks.js';
import { SOY_AND_SEITAN_MAINS } from './soyAndSeitanMains.js';
import { SWEET_BREAKFASTS } from './sweetBreakfasts.js';
import { VEGAN_SNACKS } from './veganSnacks.js';
import { VEGETARIAN_LUNCHES } from './vegetarianLunches.js';
import { VEGETARIAN_MAINS } from './vegetarianMains.js';

const RECIPES_BY_COURSE = {
  breakfast: [...SWEET_BREAKFASTS, ...SAVOURY_BREAKFASTS, ...BEAN_AND_TOFU_BREAKFASTS],
  lunch: [...MEAT_AND_FISH_LUNCHES, ...VEGETARIAN_LUNCHES],
  main: [
    ...POULTRY_MAINS,
    ...RED_MEAT_MAINS,
    ...SEAFOOD_MAINS,
    ...VEGETARIAN_MAINS,
    ...SOY_AND_SEITAN_MAINS,
  ],
  snack: [...SNACKS, ...VEGAN_SNACKS],
};

const SLOTS_BY_COURSE = {
  breakfast: ['breakfast'],
  lunch: ['lunch'],
  main: ['lunch', 'dinner'],
  snack: ['snack'],
};

/** A recipe's first ingredient is the one that defines the dish. */
export const RECIPES = Object.entries(RECIPES_BY_COURSE).flatMap(([course, recipes]) =>
  recipes.map(({ gramRanges, ...recipe }) => ({
    ...recipe,
    course,
    slots: SLOTS_BY_COURSE[course],
    ingredients: createIngredients(gramRanges),
  })),
);

const RECIPES_BY_ID = new Map(RECIPES.map((recipe) => [recipe.id, recipe]));

export function findRecipe(recipeId) {
  return RECIPES_BY_ID.get(recipeId);
}
