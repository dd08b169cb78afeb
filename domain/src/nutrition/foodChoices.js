import { findFood, searchFoods } from '../catalog/foods/index.js';
import { sortBy } from '../collections/collections.js';
import { createCatalogSearch } from '../search/catalogSearch.js';

// A choice is `{ food, grams }`: a food to add to a meal, with the amount to suggest.

const MAX_RECENT_COUNT = 12;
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

/** Gives a custom food record the shape of a catalog food. */
function convertCustomFood({ servingGrams, ...customFood }) {
  const portions = [{ label: 'serving', grams: servingGrams }];
  return { ...customFood, tags: [], portions, isCustom: true };
}

function createChoice(food) {
  return { food, grams: food.portions[0].grams };
}

function listRecentChoices(meals, ownFoods) {
  const choicesByFoodId = new Map();
  const newestFirst = sortBy(meals, (meal) => meal.date)
    .flatMap((meal) => meal.items)
    .reverse();
  for (const { foodId, grams, source } of newestFirst) {
    const food = findFood(foodId) ?? ownFoods.find(({ id }) => id === foodId);
    if (food && source !== 'plan' && !choicesByFoodId.has(foodId)) {
      choicesByFoodId.set(foodId, { food, grams });
    }
  }
  return [...choicesByFoodId.values()].slice(0, MAX_RECENT_COUNT);
}

/** Recent foods are those that the athlete added to `recentMeals`, with the amount used last. */
export function createFoodChoices({ recentMeals, customFoods }) {
  const ownFoods = sortBy(customFoods, ({ name }) => name.toLowerCase()).map(convertCustomFood);
  const recent = listRecentChoices(recentMeals, ownFoods);
  const searchOwnFoods = createCatalogSearch(ownFoods);

  /** Recent foods come first, after any food whose name is exactly `query`. */
  function searchChoices(query) {
    const choices = [...searchOwnFoods(query), ...searchFoods(query)].map(
      (food) => recent.find((choice) => choice.food === food) ?? createChoice(food),
    );
    return sortBy(choices, (choice) => {
      if (choice.food.name.toLowerCase() === query.trim().toLowerCase()) return 0;
      return recent.includes(choice) ? 1 : 2;
    });
  }

  const isRecent = (food) => recent.some((choice) => choice.food === food);
  return {
    recent,
    own: ownFoods.filter((food) => !isRecent(food)).map(createChoice),
    common: COMMON_FOOD_IDS.map(findFood)
      .filter((food) => !isRecent(food))
      .map(createChoice),
    searchChoices,
  };
}
