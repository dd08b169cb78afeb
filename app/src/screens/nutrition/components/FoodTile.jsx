import { findFood } from '@kilomile/domain';
import { DrawingTile } from '../../../components/index.js';
import { FOOD_GROUP_DRAWINGS } from './foodGroupDrawings.js';

/** Draws the group of a catalog food. Any other food counts as a prepared dish. */
export function FoodTile({ foodId }) {
  const group = findFood(foodId)?.group ?? 'prepared';
  return <DrawingTile drawing={FOOD_GROUP_DRAWINGS[group]} size={40} />;
}
