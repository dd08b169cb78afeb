import { SwitchRow } from '../../../components/index.js';
import { useDislikedFoods } from '../hooks/useDislikedFoods.js';

export function DislikeSwitch({ food, ...rowProps }) {
  const { isDisliked, toggleDislike } = useDislikedFoods();
  return <SwitchRow value={isDisliked(food)} onChange={() => toggleDislike(food)} {...rowProps} />;
}
