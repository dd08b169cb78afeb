import { StyleSheet } from 'react-native';
import { Field } from '../../../components/index.js';
import { SIZES } from '../../../theme/index.js';
import { AnswerUnitPicker } from './AnswerUnitPicker.jsx';

/** A unit picker that lines up with the input beside it. */
export function UnitField(pickerProps) {
  return (
    <Field label="Unit">
      <AnswerUnitPicker style={styles.picker} {...pickerProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { minHeight: SIZES.button },
});
