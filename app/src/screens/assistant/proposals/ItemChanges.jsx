import { formatNumber, listItemChanges } from '@kilomile/domain';
import { ChangeRow } from '../components/ChangeRow.jsx';

export function formatGrams(grams) {
  return grams === null ? null : `${formatNumber(grams)} g`;
}

/** Lists the foods that a meal's `change` removes, adds or resizes. */
export function ItemChanges({ change }) {
  return listItemChanges(change).map(({ food, beforeGrams, afterGrams }, index) => (
    <ChangeRow
      key={index}
      name={food}
      before={formatGrams(beforeGrams)}
      after={formatGrams(afterGrams)}
    />
  ));
}
