import { getMealName, hasItems } from '@kilomile/domain';
import { SwitchRow } from '../../../components/index.js';
import { MealSlotControl } from '../../nutrition/components/MealSlotControl.jsx';

export function PlateMealChoice({ meal, isReplacing, onSelectSlot, onChangeReplacing }) {
  return (
    <>
      <MealSlotControl slot={meal.slot} onChange={onSelectSlot} />
      {hasItems(meal) && (
        <SwitchRow
          title="Replace what’s there"
          subtitle={getMealName(meal)}
          value={isReplacing}
          onChange={onChangeReplacing}
        />
      )}
    </>
  );
}
