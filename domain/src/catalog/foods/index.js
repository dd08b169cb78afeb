import { createLazyArray } from '../../collections/lazyArray.js';
import { createCatalogSearch } from '../../search/catalogSearch.js';
import { BAKERY_FOODS } from './bakery.js';
import { DAIRY_FOODS } from './dairy.js';
import { DRINK_FOODS } from './drink.js';
import { FAT_FOODS } from './fat.js';
import { FRUIT_FOODS } from './fruit.js';
import { GRAIN_FOODS } from './grain.js';
import { createLenientSearch } from './lenientSearch.js';
import { LOGGING_FOOD_ID_PREFIX } from './logging/foodTable.js';
import { createLoggingFoods } from './logging/index.js';
import { MEAT_FOODS } from './meat.js';
import { NUT_FOODS } from './nut.js';
import { PANTRY_FOODS } from './pantry.js';
import { PLANT_PROTEIN_FOODS } from './plantProtein.js';
import { PREPARED_FOODS } from './prepared.js';
import { SEAFOOD_FOODS } from './seafood.js';
import { FOOD_SEARCH_OPTIONS } from './searchOptions.js';
import { SNACK_FOODS } from './snack.js';
import { SUPPLEMENT_FOODS } from './supplement.js';
import { VEGETABLE_FOODS } from './vegetable.js';

/** In the order of a walk through a shop. */
export const FOOD_GROUP_LABELS = {
  vegetable: 'Vegetables',
  fruit: 'Fruit',
  meat: 'Meat',
  seafood: 'Fish and seafood',
  dairy: 'Dairy and eggs',
  plantProtein: 'Beans, lentils and tofu',
  bakery: 'Bakery',
  grain: 'Grains and pasta',
  nut: 'Nuts and seeds',
  fat: 'Oils and spreads',
  pantry: 'Sauces and pantry',
  supplement: 'Supplements',
  snack: 'Snacks and sweets',
  drink: 'Drinks',
  prepared: 'Prepared dishes',
};

const FOODS_BY_GROUP = {
  vegetable: VEGETABLE_FOODS,
  fruit: FRUIT_FOODS,
  meat: MEAT_FOODS,
  seafood: SEAFOOD_FOODS,
  dairy: DAIRY_FOODS,
  plantProtein: PLANT_PROTEIN_FOODS,
  bakery: BAKERY_FOODS,
  grain: GRAIN_FOODS,
  nut: NUT_FOODS,
  fat: FAT_FOODS,
  pantry: PANTRY_FOODS,
  supplement: SUPPLEMENT_FOODS,
  snack: SNACK_FOODS,
  drink: DRINK_FOODS,
  prepared: PREPARED_FOODS,
};

// The foods whose tags are complete, so that a menu can hold them.
const MENU_FOODS = Object.entries(FOODS_BY_GROUP).flatMap(([group, foods]) =>
  foods.map((food) => ({ ...food, group })),
);

// The app evaluates this module at start-up, and most starts need no logging food.
export const FOODS = createLazyArray(() => [...MENU_FOODS, ...createLoggingFoods()]);

function indexById(foods) {
  return new Map(foods.map((food) => [food.id, food]));
}

const MENU_FOODS_BY_ID = indexById(MENU_FOODS);
let allFoodsById;

export function findFood(foodId) {
  if (!foodId?.startsWith(LOGGING_FOOD_ID_PREFIX)) return MENU_FOODS_BY_ID.get(foodId);
  allFoodsById ??= indexById(FOODS);
  return allFoodsById.get(foodId);
}

export const searchFoods = createLenientSearch(createCatalogSearch(FOODS, FOOD_SEARCH_OPTIONS));
export const searchMenuFoods = createCatalogSearch(MENU_FOODS, FOOD_SEARCH_OPTIONS);

/** Builds the logging foods and the search index, so that the first keystroke need not. */
export function prepareFoodSearch() {
  searchFoods('');
}
