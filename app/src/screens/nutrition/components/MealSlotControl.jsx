import { MEAL_SLOT_LABELS } from '@kilomile/domain';
import { SegmentedControl } from '../../../components/index.js';

const SLOT_OPTIONS = Object.entries(MEAL_SLOT_LABELS).map(([value, label]) => ({ value, label }));

export function MealSlotControl({ slot, onChange }) {
  return <SegmentedControl label="Meal" options={SLOT_OPTIONS} value={slot} onChange={onChange} />;
}
