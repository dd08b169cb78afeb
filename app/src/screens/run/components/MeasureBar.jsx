import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar } from '../../../components/index.js';
import { SPACING, useTheme } from '../../../theme/index.js';

// The target sits short of the bar's end, which leaves room to show a result beyond it.
const TARGET_POSITION = 0.75;

/** A measure of `compareRunResult` below its figure, as a bar with a mark at its target. */
export function MeasureBar({ measure: { label, actual, target, ratio } }) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${actual}, target ${target}`}
      style={styles.measure}
    >
      <View aria-hidden style={styles.bar}>
        <ProgressBar label={label} progress={ratio * TARGET_POSITION} color="runFill" />
        <View style={[styles.targetMark, { backgroundColor: colors.text }]} />
      </View>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {`Plan ${target}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  measure: { flex: 1 },
  bar: { marginRight: SPACING.sm, paddingVertical: SPACING.xs },
  targetMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${TARGET_POSITION * 100}%`,
    width: 2,
    borderRadius: 1,
  },
});
