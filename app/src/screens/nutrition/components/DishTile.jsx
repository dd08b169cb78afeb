import { DISH_DRAWINGS } from './dishDrawings.js';
import { DrawingTile } from './DrawingTile.jsx';

export function DishTile({ dishType = 'plate', size = 40 }) {
  return <DrawingTile drawing={DISH_DRAWINGS[dishType]} size={size} />;
}
