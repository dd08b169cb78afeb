import { findMaxBy, sortBy } from '../../collections/collections.js';
import { listWordForms, splitWords } from '../../search/words.js';
import { findFood } from '../foods/index.js';
import { findRecipe } from '../recipes/index.js';
import { getIngredientPicture } from './ingredientPictures.js';

// A picture is a name, such as "egg". The app has an image for each.

const DEFAULT_PICTURE = 'plate';
// These stand for a food without showing it, so a dish takes a later ingredient's picture.
const SYMBOLIC_PICTURES = ['grain', 'jar', 'plant', 'seedling', 'spoon'];
// Beside a dish, these say less about it than any other ingredient.
const PLAIN_PICTURES = [...SYMBOLIC_PICTURES, 'bowl', 'bread', 'can', 'milk'];
// Words for the form of a dish. None names its protein, which a swap could replace.
const DISH_WORDS_BY_PICTURE = {
  bagel: ['bagel'],
  bowl: ['porridge', 'oats', 'oatmeal', 'muesli', 'cereal', 'granola', 'parfait', 'pudding', 'dip'],
  bread: ['toast', 'bread', 'crispbread', 'bruschetta'],
  burger: ['burger', 'hamburger', 'cheeseburger'],
  burrito: ['burrito', 'wrap', 'enchilada'],
  coffee: ['coffee', 'latte'],
  cookie: ['cookie'],
  cup: ['smoothie', 'shake', 'lassi'],
  curry: ['curry', 'masala', 'korma', 'dal', 'saag', 'khichdi'],
  flatbread: ['flatbread', 'quesadilla'],
  friedEgg: ['omelette', 'omelet', 'frittata', 'shakshuka', 'huevos'],
  noodles: ['noodle', 'ramen', 'pho', 'udon', 'soba', 'mein', 'pad'],
  pan: ['paella', 'hash', 'stir', 'skillet', 'risotto', 'jambalaya', 'casserole'],
  pancakes: ['pancake'],
  pasta: ['pasta', 'spaghetti', 'linguine', 'penne', 'macaroni', 'bolognese', 'lasagna'],
  pie: ['pie'],
  pita: ['shawarma', 'gyro'],
  pizza: ['pizza'],
  plate: ['bite', 'cake', 'muffin'],
  potato: ['jacket'],
  rice: ['rice', 'bibimbap', 'pilaf', 'biryani'],
  salad: ['salad', 'salade', 'tabbouleh'],
  sandwich: ['sandwich', 'banh', 'toastie'],
  soup: ['soup', 'stew', 'tagine', 'chowder', 'goulash', 'minestrone', 'chili'],
  sushi: ['sushi'],
  taco: ['taco', 'fajita'],
  waffle: ['waffle'],
};
const PICTURES_BY_DISH_WORD = new Map(
  Object.entries(DISH_WORDS_BY_PICTURE).flatMap(([picture, words]) =>
    words.map((word) => [word, picture]),
  ),
);

/** The last dish word before any "with" counts: a noodle salad with bread is a salad. */
function findNamedPicture(name) {
  const [dishName] = name.split(/ with /i);
  const dishWord = splitWords(dishName)
    .flatMap(listWordForms)
    .findLast((word) => PICTURES_BY_DISH_WORD.has(word));
  return PICTURES_BY_DISH_WORD.get(dishWord);
}

/** `name` counts only for a food outside the catalog. */
export function getFoodPicture(foodId, name = '') {
  const food = findFood(foodId);
  if (food) return food.picture ?? getIngredientPicture(food);
  return findNamedPicture(name) ?? DEFAULT_PICTURE;
}

export function getRecipePicture({ picture, name, ingredients }) {
  const ingredientPicture = ingredients
    .map(({ foodId }) => getFoodPicture(foodId))
    .find((foodPicture) => !SYMBOLIC_PICTURES.includes(foodPicture));
  return picture ?? findNamedPicture(name) ?? ingredientPicture ?? DEFAULT_PICTURE;
}

/** A meal that lacks a recipe, or its recipe's main ingredient, shows the item with most kcal. */
export function getMealPicture({ recipeId, items }) {
  const recipe = findRecipe(recipeId);
  if (recipe && items.some(({ foodId }) => foodId === recipe.ingredients[0].foodId)) {
    return getRecipePicture(recipe);
  }
  const mainItem = findMaxBy(items, (item) => item.kcal);
  return findNamedPicture(recipe?.name ?? '') ?? getFoodPicture(mainItem?.foodId, mainItem?.food);
}

/** Returns the distinct pictures of the main items of `meal` that add something to its own picture. */
export function listIngredientPictures(meal) {
  const omittedPictures = [getMealPicture(meal), DEFAULT_PICTURE, 'jar', 'spoon'];
  const pictures = meal.items
    .filter(({ foodId }) => findFood(foodId)?.group !== 'fat')
    .map(({ foodId, food }) => getFoodPicture(foodId, food))
    .filter((picture) => !omittedPictures.includes(picture));
  return sortBy([...new Set(pictures)], (picture) => (PLAIN_PICTURES.includes(picture) ? 1 : 0));
}
