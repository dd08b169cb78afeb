import { BODY_AREA_LABELS } from '@kilomile/domain';
import { Chip, Field, Row } from '../../../components/index.js';

export function PainAreaField({ value, isRequired, error, onChange }) {
  const label = isRequired ? 'Where does it hurt?' : 'Where does it hurt? (optional)';

  return (
    <Field label={label} error={isRequired ? error : undefined}>
      <Row isWrapping role="radiogroup" aria-label={label}>
        {Object.entries(BODY_AREA_LABELS).map(([area, areaLabel]) => (
          <Chip
            key={area}
            role="radio"
            label={areaLabel}
            isSelected={area === value}
            onPress={() => onChange(area)}
          />
        ))}
      </Row>
    </Field>
  );
}
