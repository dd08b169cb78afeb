import { useItemFood } from '../hooks/useItemFood.js';
import { listPortionDetails } from '../mealText.js';
import { FoodRow } from './FoodRow.jsx';

/** A food row with the amount and the kcal of its `item`. */
export function PortionRow({ item, ...rowProps }) {
  return (
    <FoodRow item={item} details={listPortionDetails(item, useItemFood(item))} {...rowProps} />
  );
}
