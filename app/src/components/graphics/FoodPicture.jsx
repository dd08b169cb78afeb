import { getFoodPicture } from '@kilomile/domain';
import { FoodImage } from './FoodImage.jsx';

/** `name` chooses the picture of a custom food or a quick entry. */
export function FoodPicture({ foodId, name, size }) {
  return <FoodImage picture={getFoodPicture(foodId, name)} size={size} />;
}
