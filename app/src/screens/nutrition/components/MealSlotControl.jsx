import { MEAL_SLOTS, MEAL_SLOT_LABELS } from '@kilomile/domain';
import { SegmentedControl } from '../../../components/index.js';

const SLOT_OPTIONS = MEAL_SLOTS.map((slot) => ({ value: slot, label: MEAL_SLOT_LABELS[slot] }));

export function MealSlotControl({ slot, onChange }) {
  return <SegmentedControl label="Meal" options={SLOT_OPTIONS} value={slot} onChange={onChange} />;
}
