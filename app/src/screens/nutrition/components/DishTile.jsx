import { DrawingTile } from '../../../components/index.js';
import { DISH_DRAWINGS } from './dishDrawings.js';

export function DishTile({ dishType = 'plate', size = 40 }) {
  return <DrawingTile drawing={DISH_DRAWINGS[dishType]} size={size} />;
}
