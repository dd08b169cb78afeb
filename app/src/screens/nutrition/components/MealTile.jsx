import { findRecipe } from '@kilomile/domain';
import { DishTile } from './DishTile.jsx';

/** Draws the dish of the meal's recipe, or a plate for a meal without one. */
export function MealTile({ meal, size }) {
  return <DishTile dishType={findRecipe(meal.recipeId)?.dishType} size={size} />;
}
