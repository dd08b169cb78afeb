import { hasItems } from '@kilomile/domain';
import { Sheet } from '../../../components/index.js';
import { DishChoices } from './DishChoices.jsx';

export function DishChoicesSheet({ isOpen, meal, onClose }) {
  return (
    <Sheet
      isOpen={isOpen}
      isTall
      title={hasItems(meal) ? `Another ${meal.slot}` : `Choose a ${meal.slot}`}
      subtitle="Portioned to fit your day"
      onClose={onClose}
    >
      <DishChoices meal={meal} onChosen={onClose} />
    </Sheet>
  );
}
