import { Field, Row } from '../../../components/index.js';
import { GridTile } from './GridTile.jsx';

/** Chooses one of `options` (`{ value, title, subtitle, icon }`), laid out two to a row. */
export function ChoiceGrid({ label, options, color, value, error, onChange }) {
  return (
    <Field error={error}>
      <Row isWrapping align="stretch" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <GridTile
            key={option.value}
            icon={option.icon}
            color={color}
            title={option.title}
            subtitle={option.subtitle}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
