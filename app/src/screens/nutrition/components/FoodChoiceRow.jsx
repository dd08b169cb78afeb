import { createMealItem, formatPortionCount } from '@kilomile/domain';
import { Icon } from '../../../components/index.js';
import { formatItemAmount, formatKcal } from '../mealText.js';
import { FoodRow } from './FoodRow.jsx';

export function FoodChoiceRow({ choice: { food, grams }, onPress }) {
  const item = createMealItem(food, grams, 'manual');
  const portion = food.portions.find((option) => option.grams === grams);
  const details = [
    portion && formatPortionCount(1, portion),
    formatItemAmount(item),
    formatKcal(item),
  ];
  return (
    <FoodRow item={item} details={details} onPress={onPress}>
      <Icon name="add-circle" size={28} color="success" />
    </FoodRow>
  );
}
