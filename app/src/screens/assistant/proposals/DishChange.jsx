import { getMealName, hasItems } from '@kilomile/domain';
import { ItemList } from '../../nutrition/components/ItemList.jsx';
import { ExpandableMeal } from './ExpandableMeal.jsx';

/** `change` is an entry of `replaceMealItems` that replaces the whole dish. */
export function DishChange({ change: { before, after } }) {
  return (
    <ExpandableMeal
      meal={after}
      title={getMealName(after)}
      subtitle={hasItems(before) && `Replaces ${getMealName(before)}`}
    >
      <ItemList items={after.items} />
    </ExpandableMeal>
  );
}
