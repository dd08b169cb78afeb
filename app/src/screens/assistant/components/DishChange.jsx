import { getMealName, hasItems } from '@kilomile/domain';
import { ListRow } from '../../../components/index.js';
import { ItemList } from '../../nutrition/components/ItemList.jsx';
import { MealTile } from '../../nutrition/components/MealTile.jsx';

/** `change` is an entry of `replaceMealItems` that replaces the whole dish. */
export function DishChange({ change: { before, after } }) {
  return (
    <>
      <ListRow
        leading={<MealTile meal={after} size={48} />}
        title={getMealName(after)}
        titleColor="success"
        subtitle={hasItems(before) ? `replaces ${getMealName(before)}` : undefined}
      />
      <ItemList items={after.items} />
    </>
  );
}
