import { toggleItem } from '@kilomile/domain';
import { Row } from '../layout/Row.jsx';
import { Chip } from './Chip.jsx';

/** Chooses any number of the keys of `labelsByValue`. */
export function ChipGroup({ labelsByValue, values, onChange }) {
  return (
    <Row isWrapping>
      {Object.entries(labelsByValue).map(([value, label]) => (
        <Chip
          key={value}
          label={label}
          isSelected={values.includes(value)}
          onPress={() => onChange(toggleItem(values, value))}
        />
      ))}
    </Row>
  );
}
