import { GRAMS_PER_FOOD_UNIT } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { Field, NumberField, Row, UnitPicker } from '../../../components/index.js';
import { useLocalValue } from '../../../hooks/useLocalValue.js';

/** `value` is in grams, whichever unit it is typed in. The phone remembers the unit. */
export function FoodWeightField({ label, hint, error, ...inputProps }) {
  const [savedUnit, saveUnit] = useLocalValue('foodWeightUnit');
  const unit = savedUnit ?? 'g';

  return (
    <Field label={label} hint={hint} error={error}>
      <Row>
        <NumberField
          aria-label={label}
          isInvalid={Boolean(error)}
          unit={unit}
          unitSize={GRAMS_PER_FOOD_UNIT[unit]}
          style={styles.input}
          {...inputProps}
        />
        <UnitPicker
          label="Unit"
          units={Object.keys(GRAMS_PER_FOOD_UNIT)}
          value={unit}
          onChange={saveUnit}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
});
