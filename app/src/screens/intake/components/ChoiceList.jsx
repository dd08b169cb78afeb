import { StyleSheet, View } from 'react-native';
import { ChoiceTile, FieldError } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

/** Chooses one of `options`: `{ value, title, subtitle, icon, color }`. */
export function ChoiceList({ label, options, color, value, error, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      <FieldError message={error} />
      {options.map(({ value: optionValue, ...tileProps }) => (
        <ChoiceTile
          key={optionValue}
          color={color}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...tileProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
