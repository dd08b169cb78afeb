import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { FieldError } from '../fields/FieldError.jsx';
import { Row } from '../layout/Row.jsx';
import { PressableScale } from './PressableScale.jsx';

const SCALE_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

/** A 1–10 scale in two even rows. `zeroLabel` adds a full-width option for 0 above them. */
export function ScalePicker({ label, value, zeroLabel, describeValue, error, onChange }) {
  const { colors } = useTheme();
  const rows = zeroLabel ? [[0], ...SCALE_ROWS] : SCALE_ROWS;

  return (
    <View style={styles.stack}>
      <View role="radiogroup" aria-label={label} style={styles.stack}>
        {rows.map((row) => (
          <Row key={row[0]}>
            {row.map((option) => (
              <PressableScale
                key={option}
                role="radio"
                aria-label={`${label} ${option}`}
                accessibilityHint={describeValue(option)}
                aria-checked={option === value}
                onPress={() => onChange(option)}
                style={[
                  styles.option,
                  { backgroundColor: option === value ? colors.primary : colors.input },
                ]}
              >
                <AppText variant="button" color={option === value ? 'onPrimary' : 'text'}>
                  {option === 0 ? zeroLabel : option}
                </AppText>
              </PressableScale>
            ))}
          </Row>
        ))}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center" aria-live="polite">
          {Number.isInteger(value) ? describeValue(value) : 'Tap a number'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  option: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});
