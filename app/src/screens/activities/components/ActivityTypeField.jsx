import { ACTIVITY_TYPE_LABELS } from '@kilomile/domain';
import { Chip, Field, Row } from '../../../components/index.js';

export function ActivityTypeField({ value, error, onChange }) {
  return (
    <Field label="Activity" error={error}>
      <Row isWrapping role="radiogroup" aria-label="Activity">
        {Object.entries({ ...ACTIVITY_TYPE_LABELS, other: 'Other' }).map(([type, label]) => (
          <Chip
            key={type}
            role="radio"
            label={label}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </Row>
    </Field>
  );
}
