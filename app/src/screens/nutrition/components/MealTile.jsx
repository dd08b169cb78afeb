export { DishPicture as MealTile } from '../../../components/index.js';
