import { findFood, searchFoods } from '../catalog/foods/index.js';
import { sortBy } from '../collections/collections.js';
import { createCatalogSearch } from '../search/catalogSearch.js';
import { createMealItem, findItem } from './mealItems.js';
import { convertCustomFood, createRecipeItem } from './ownFoods.js';

// A choice is a meal item with the amount to suggest. Its `id` is the same in every list.

const MAX_RECENT_COUNT = 20;
const MAX_RESULT_COUNT = 50;
const OWN_SOURCES = ['manual', 'photo'];
const COMMON_FOOD_IDS = [
  'egg',
  'banana',
  'oats',
  'greek-yogurt',
  'whole-wheat-bread',
  'chicken-breast-cooked',
  'white-rice-cooked',
  'pasta-cooked',
  'apple',
  'coffee',
];

function createChoice(item) {
  return { ...item, id: item.foodId ?? `${item.food} ${item.kcal}`, source: 'manual' };
}

function createFoodChoice(food) {
  return createChoice(createMealItem(food, food.portions[0].grams, 'manual'));
}

function listRecentChoices(meals, customRecipes) {
  const choicesById = new Map();
  const newestFirst = sortBy(meals, (meal) => `${meal.date} ${meal.checkedAt}`)
    .flatMap((meal) => meal.items)
    .filter((item) => OWN_SOURCES.includes(item.source))
    .reverse();
  for (const item of newestFirst) {
    const recipe = customRecipes.find(({ id }) => id === item.foodId);
    const choice = createChoice(recipe ? createRecipeItem(recipe, item.servingCount) : item);
    if (!choicesById.has(choice.id)) choicesById.set(choice.id, choice);
  }
  return [...choicesById.values()];
}

function sortByName(choices) {
  return sortBy(choices, (choice) => choice.food.toLowerCase());
}

/** Recent foods are those that the athlete added to `recentMeals`, with the amount used last. */
export function createFoodChoices({ recentMeals, customFoods, customRecipes }) {
  const ownFoods = sortByName(customFoods.map(convertCustomFood).map(createFoodChoice));
  const ownRecipes = sortByName(
    customRecipes.map((recipe) => createChoice(createRecipeItem(recipe, 1))),
  );
  const ownChoices = [...ownFoods, ...ownRecipes];
  const isDeleted = ({ foodId }) => foodId && !findItem(ownChoices, foodId) && !findFood(foodId);
  const recent = listRecentChoices(recentMeals, customRecipes)
    .filter((choice) => !isDeleted(choice))
    .slice(0, MAX_RECENT_COUNT);
  const searchOwnEntries = createCatalogSearch(
    ownChoices.map((choice) => ({ name: choice.food, choice })),
  );

  /** Recent foods come first, after any food whose name is exactly `query`. */
  function searchChoices(query) {
    const choices = [
      ...searchOwnEntries(query).map((entry) => entry.choice),
      ...searchFoods(query).slice(0, MAX_RESULT_COUNT).map(createFoodChoice),
    ].map((choice) => findItem(recent, choice.id) ?? choice);
    return sortBy(choices, (choice) => {
      if (choice.food.toLowerCase() === query.trim().toLowerCase()) return 0;
      return recent.includes(choice) ? 1 : 2;
    });
  }

  const common = COMMON_FOOD_IDS.filter((foodId) => !findItem(recent, foodId))
    .map(findFood)
    .map(createFoodChoice);
  return { recent, ownFoods, ownRecipes, common, searchChoices };
}
