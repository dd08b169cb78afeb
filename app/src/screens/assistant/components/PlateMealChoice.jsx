import { MEAL_SLOT_LABELS, getMealName, hasItems } from '@kilomile/domain';
import { SegmentedControl, SwitchRow } from '../../../components/index.js';

const SLOT_OPTIONS = Object.entries(MEAL_SLOT_LABELS).map(([value, label]) => ({ value, label }));

export function PlateMealChoice({ meal, isReplacing, onSelectSlot, onChangeReplacing }) {
  return (
    <>
      <SegmentedControl
        label="Meal"
        options={SLOT_OPTIONS}
        value={meal.slot}
        onChange={onSelectSlot}
      />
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
