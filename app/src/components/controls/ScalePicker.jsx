import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { Icon } from '../base/Icon.jsx';
import { FieldError } from '../fields/FieldError.jsx';
import { Row } from '../layout/Row.jsx';
import { PressableScale } from './PressableScale.jsx';

const SCALE_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

/** A 1–10 scale in two rows. `anchors` has a word for each value, and one for 0 adds that option above them. */
export function ScalePicker({ label, value, anchors, describeValue, error, onChange }) {
  const { colors } = useTheme();

  return (
    <View style={styles.stack}>
      <View role="radiogroup" aria-label={label} style={styles.stack}>
        {anchors[0] && (
          <PressableScale
            role="radio"
            aria-label={`${label} 0`}
            aria-checked={value === 0}
            onPress={() => onChange(0)}
            style={styles.zeroOption}
          >
            <Icon
              name={value === 0 ? 'radio-button-on' : 'radio-button-off'}
              color={value === 0 ? 'lift' : 'textSecondary'}
              size={24}
            />
            <AppText variant="bodyStrong">{anchors[0]}</AppText>
          </PressableScale>
        )}
        {SCALE_ROWS.map((row) => (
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
                  {option}
                </AppText>
                <AppText
                  variant="micro"
                  color={option === value ? 'onPrimary' : 'textSecondary'}
                  maxFontSizeMultiplier={1.3}
                >
                  {anchors[option]}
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
  zeroOption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  option: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});
