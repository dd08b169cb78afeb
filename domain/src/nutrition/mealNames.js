import { findFood } from '../catalog/foods/index.js';
import { findRecipe } from '../catalog/recipes/index.js';
import { getWordStem, splitWords } from '../search/words.js';
import { MEAL_SLOT_LABELS, splitRecipeItems } from './meals.js';

// "Red beans and rice" does not name its red bell pepper.
const COLOR_STEMS = ['red', 'green', 'white', 'black', 'brown'].map(getWordStem);

function getBaseName(name) {
  return name.split(', ')[0];
}

function listStems(text) {
  return splitWords(text).map(getWordStem);
}

/** Returns the indexes of the words of `dishName` that name `food` and none of `items`. */
function listMentionIndexes(dishName, food, items) {
  const itemStems = items.flatMap((item) => listStems(getBaseName(item.food)));
  const foodStems = listStems(getBaseName(food.name)).filter((stem) => !itemStems.includes(stem));
  const dishStems = dishName.split(' ').map((word) => listStems(word)[0]);
  const indexes = [...dishStems.keys()].filter((index) => foodStems.includes(dishStems[index]));
  return indexes.every((index) => COLOR_STEMS.includes(dishStems[index])) ? [] : indexes;
}

/** Turns "Chicken rice bowl" into "Firm tofu rice bowl" for an `item` in place of the `food`. */
function substituteFood(dishName, { food, item }, items) {
  const indexes = listMentionIndexes(dishName, food, items);
  if (indexes.length === 0) return dishName;

  const words = dishName.split(' ');
  const [startIndex, endIndex] = [indexes[0], indexes.at(-1)];
  const name = startIndex === 0 ? getBaseName(item.food) : getBaseName(item.food).toLowerCase();
  const punctuation = words[endIndex].endsWith(',') ? ',' : '';
  words.splice(startIndex, endIndex - startIndex + 1, name + punctuation);
  return words.join(' ');
}

/** Returns null if the name would mislead: its main ingredient, or one that it names, is gone. */
function getDishName(recipe, items) {
  const { substitutions, omittedFoods } = splitRecipeItems(recipe, items);
  const mainFood = recipe.ingredients[0].food;
  const isMentioned = (food) => listMentionIndexes(recipe.name, food, items).length > 0;
  if (omittedFoods.some((food) => food === mainFood || isMentioned(food))) return null;
  if (substitutions.some(({ food }) => food === mainFood && !isMentioned(food))) return null;

  let dishName = recipe.name;
  for (const substitution of substitutions)
    dishName = substituteFood(dishName, substitution, items);
  return dishName;
}

function joinItemNames(items) {
  const [firstName, secondName] = items.slice(0, 2).map(({ food, foodId }, index) => {
    if (!findFood(foodId)) return food;
    return index === 0 ? getBaseName(food) : getBaseName(food).toLowerCase();
  });
  if (items.length === 1) return firstName;
  return items.length === 2
    ? `${firstName} and ${secondName}`
    : `${firstName}, ${secondName} and more`;
}

/** Returns the name of the dish, or else one made of the meal's first foods. */
export function getMealName({ slot, recipeId, items }) {
  if (items.length === 0) return MEAL_SLOT_LABELS[slot];
  const recipe = findRecipe(recipeId);
  return (recipe && getDishName(recipe, items)) ?? joinItemNames(items);
}
