import { StyleSheet } from 'react-native';
import { FormField, NumberField, Row } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';
import { MACROS } from '../macros.js';

export function MacroFields({ control }) {
  const { isLargeText } = useTheme();

  return (
    <Row isWrapping={isLargeText} align="flex-start">
      {MACROS.map(({ nutrient, label }) => (
        <FormField
          key={nutrient}
          as={NumberField}
          control={control}
          name={nutrient}
          label={label}
          unit="g"
          style={isLargeText ? styles.wideField : styles.field}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  wideField: { width: '100%' },
});
