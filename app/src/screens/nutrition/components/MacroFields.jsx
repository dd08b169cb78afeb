import { StyleSheet } from 'react-native';
import { FormField, NumberField, Row } from '../../../components/index.js';
import { MACROS } from '../macros.js';

export function MacroFields({ control, placeholder }) {
  return (
    <Row align="flex-start">
      {MACROS.map(({ nutrient, label }) => (
        <FormField
          key={nutrient}
          as={NumberField}
          control={control}
          name={nutrient}
          label={label}
          unit="g"
          placeholder={placeholder}
          style={styles.field}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
