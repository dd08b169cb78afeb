import { FOODS, RECIPES, getFoodPicture, getRecipePicture } from '@kilomile/domain';
import { FOOD_IMAGES } from './foodImages.js';

test('has an image for every food and recipe', () => {
  const pictures = [...FOODS.map(({ id }) => getFoodPicture(id)), ...RECIPES.map(getRecipePicture)];

  expect(pictures.filter((picture) => !FOOD_IMAGES[picture])).toEqual([]);
});
