import { listWordForms, splitWords } from '../../search/words.js';
import { BEAN_AND_TOFU_BREAKFASTS } from './beanAndTofuBreakfasts.js';
import { createIngredients } from './ingredients.js';
import { MEAT_AND_FISH_LUNCHES } from './meatAndFishLunches.js';
import { OVEN_AND_POT_MAINS } from './ovenAndPotMains.js';
import { POULTRY_MAINS } from './poultryMains.js';
import { QUICK_MEAT_AND_FISH_MAINS } from './quickMeatAndFishMains.js';
import { QUICK_SOY_AND_SEITAN_MAINS } from './quickSoyAndSeitanMains.js';
import { QUICK_VEGETARIAN_MAINS } from './quickVegetarianMains.js';
import { RACE_BREAKFASTS } from './raceBreakfasts.js';
import { RACE_MAINS } from './raceMains.js';
import { RACE_SNACKS } from './raceSnacks.js';
import { RED_MEAT_MAINS } from './redMeatMains.js';
import { SAVOURY_BREAKFASTS } from './savouryBreakfasts.js';
import { SEAFOOD_MAINS } from './seafoodMains.js';
import { SNACKS } from './snacks.js';
import { SOY_AND_SEITAN_MAINS } from './soyAndSeitanMains.js';
import { SWEET_BREAKFASTS } from './sweetBreakfasts.js';
import { TEN_MINUTE_BREAKFASTS } from './tenMinuteBreakfasts.js';
import { TEN_MINUTE_LUNCHES } from './tenMinuteLunches.js';
import { VEGAN_SNACKS } from './veganSnacks.js';
import { VEGETARIAN_LUNCHES } from './vegetarianLunches.js';
import { VEGETARIAN_MAINS } from './vegetarianMains.js';

const RECIPES_BY_COURSE = {
  breakfast: [
    ...SWEET_BREAKFASTS,
    ...SAVOURY_BREAKFASTS,
    ...BEAN_AND_TOFU_BREAKFASTS,
    ...TEN_MINUTE_BREAKFASTS,
    ...RACE_BREAKFASTS,
  ],
  lunch: [...MEAT_AND_FISH_LUNCHES, ...VEGETARIAN_LUNCHES, ...TEN_MINUTE_LUNCHES],
  main: [
    ...POULTRY_MAINS,
    ...RED_MEAT_MAINS,
    ...SEAFOOD_MAINS,
    ...VEGETARIAN_MAINS,
    ...SOY_AND_SEITAN_MAINS,
    ...OVEN_AND_POT_MAINS,
    ...QUICK_MEAT_AND_FISH_MAINS,
    ...QUICK_VEGETARIAN_MAINS,
    ...QUICK_SOY_AND_SEITAN_MAINS,
    ...RACE_MAINS,
  ],
  snack: [...SNACKS, ...VEGAN_SNACKS, ...RACE_SNACKS],
};
const RACE_RECIPES = [...RACE_BREAKFASTS, ...RACE_MAINS, ...RACE_SNACKS];

const SLOTS_BY_COURSE = {
  breakfast: ['breakfast'],
  lunch: ['lunch'],
  main: ['lunch', 'dinner'],
  snack: ['snack'],
};

/**
 * A recipe's first ingredient is the one that defines the dish.
 *
 * isBatchable  keeps for three days, and can be divided by weight
 * isRaceFuel   is high in carbs and low in fibre, and is planned only before a long race
 * isPlain      suits the morning of a race
 */
export const RECIPES = Object.entries(RECIPES_BY_COURSE).flatMap(([course, recipes]) =>
  recipes.map(({ gramRanges, ...recipe }) => ({
    isBatchable: false,
    isPlain: false,
    ...recipe,
    isRaceFuel: RACE_RECIPES.some(({ id }) => id === recipe.id),
    course,
    slots: SLOTS_BY_COURSE[course],
    ingredients: createIngredients(gramRanges),
  })),
);

const RECIPES_BY_ID = new Map(RECIPES.map((recipe) => [recipe.id, recipe]));

export function findRecipe(recipeId) {
  return RECIPES_BY_ID.get(recipeId);
}

/** Each word of `query` must start a word of the recipe's name, its cuisine or an ingredient. */
export function matchesRecipeQuery({ name, cuisine, ingredients }, query) {
  const foodNames = ingredients.flatMap(({ food }) => [food.name, ...food.aliases]);
  const words = splitWords([name, cuisine, ...foodNames].join(' '));
  return splitWords(query).every((queryWord) =>
    listWordForms(queryWord).some((form) => words.some((word) => word.startsWith(form))),
  );
}
