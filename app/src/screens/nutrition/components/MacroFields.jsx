import { StyleSheet } from 'react-native';
import { FormField, NumberField, Row } from '../../../components/index.js';
import { MACROS } from '../macros.js';

export function MacroFields({ control }) {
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
          style={styles.field}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
