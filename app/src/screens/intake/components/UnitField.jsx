import { StyleSheet } from 'react-native';
import { Field } from '../../../components/index.js';
import { SIZES } from '../../../theme/index.js';
import { UnitPicker } from './UnitPicker.jsx';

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
