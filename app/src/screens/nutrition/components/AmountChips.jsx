import { Chip, Row } from '../../../components/index.js';

/** `options` is a list of `{ value, label }`. */
export function AmountChips({ options, value, onChange }) {
  return (
    <Row isWrapping role="radiogroup" aria-label="Usual amounts">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
