import { SIGN_IN_CODE_LENGTH } from '@kilomile/domain';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText, Field, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

/** Draws one box for each digit, over a single input that takes typing, pasting and autofill. */
export function CodeField({ label, value, error, onChange }) {
  const { colors } = useTheme();

  function getBorderColor(digitIndex) {
    if (error) return colors.danger;
    return digitIndex === value.length ? colors.lift : colors.inputBorder;
  }

  return (
    <Field label={label} error={error}>
      <View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
        <Row aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, digitIndex) => (
            <View
              key={digitIndex}
              style={[
                styles.box,
                { backgroundColor: colors.input, borderColor: getBorderColor(digitIndex) },
              ]}
            >
              <AppText variant="figure">{value[digitIndex]}</AppText>
            </View>
          ))}
        </Row>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The input's own text is small enough for the first box to cover. iOS ignores taps at opacity 0.
  input: { fontSize: 1, paddingLeft: SPACING.md },
  boxes: { pointerEvents: 'none' },
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 2,
  },
});
