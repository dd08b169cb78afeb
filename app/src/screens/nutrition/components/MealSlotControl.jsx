import { MEAL_SLOT_LABELS } from '@kilomile/domain';
import { Row } from '../../../components/index.js';
import { OptionPill } from './OptionPill.jsx';

export function MealSlotControl({ slot, onChange }) {
  return (
    <Row isWrapping gap="xs" role="radiogroup" aria-label="Meal">
      {Object.entries(MEAL_SLOT_LABELS).map(([value, label]) => (
        <OptionPill
          key={value}
          label={label}
          isSelected={value === slot}
          onPress={() => onChange(value)}
        />
      ))}
    </Row>
  );
}
