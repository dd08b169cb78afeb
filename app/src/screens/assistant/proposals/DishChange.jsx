import { getMealName, hasItems } from '@kilomile/domain';
import { DishPicture, ListRow } from '../../../components/index.js';
import { ItemList } from '../../nutrition/components/ItemList.jsx';

/** `change` is an entry of `replaceMealItems` that replaces the whole dish. */
export function DishChange({ change: { before, after } }) {
  return (
    <>
      <ListRow
        leading={<DishPicture meal={after} size={48} />}
        title={getMealName(after)}
        titleColor="success"
        subtitle={hasItems(before) ? `replaces ${getMealName(before)}` : undefined}
      />
      <ItemList items={after.items} />
    </>
  );
}
