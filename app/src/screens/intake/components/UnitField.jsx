import { StyleSheet } from 'react-native';
import { Field, UnitPicker } from '../../../components/index.js';
import { SIZES } from '../../../theme/index.js';

/** A UnitPicker that lines up with the input beside it. */
export function UnitField(pickerProps) {
  return (
    <Field label="Unit">
      <UnitPicker style={styles.picker} {...pickerProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { minHeight: SIZES.button },
});
