import { formatDuration } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

/** `children` are the buttons beside the time. */
export function CountdownPanel({ label, remainingSec, remainingFraction, style, children }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.panel, { backgroundColor: colors.deepPrimary }, style]}>
      <Row>
        <View accessible role="timer" style={styles.time}>
          <AppText variant="overline" color="onPrimarySecondary" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
          <AppText
            variant="figure"
            color="onPrimary"
            maxFontSizeMultiplier={1.1}
            style={styles.figure}
          >
            {formatDuration(remainingSec)}
          </AppText>
        </View>
        {children}
      </Row>
      <ProgressBar
        label={`${label}, time left`}
        progress={remainingFraction}
        color="onPrimary"
        trackColor="onPrimaryOverlay"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  time: { flexGrow: 1 },
  figure: { fontSize: 32, lineHeight: 41 },
});
