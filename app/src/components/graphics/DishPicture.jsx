import { getMealPicture, getRecipePicture } from '@kilomile/domain';
import { FoodImage } from './FoodImage.jsx';

/** Takes either a `meal` or a `recipe`. */
export function DishPicture({ meal, recipe, size }) {
  return <FoodImage picture={meal ? getMealPicture(meal) : getRecipePicture(recipe)} size={size} />;
}
