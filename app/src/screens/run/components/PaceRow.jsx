import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row } from '../../../components/index.js';
import { RADIUS, useTheme } from '../../../theme/index.js';
import { PACE_APPEARANCES } from '../runAppearance.js';

export function PaceRow({ row: { label, pace, barShare, comparison } }) {
  const { colors } = useTheme();
  const appearance = PACE_APPEARANCES[comparison];
  const fill = {
    width: `${barShare * 100}%`,
    backgroundColor: colors[appearance?.fill ?? 'runFill'],
  };

  return (
    <Row
      accessible
      role="group"
      aria-label={[label, pace, appearance?.label].filter(Boolean).join(', ')}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        <View style={[styles.bar, fill]} />
      </View>
      <AppText variant="bodyStrong" align="right" maxFontSizeMultiplier={1.3} style={styles.pace}>
        {pace}
      </AppText>
      {appearance && <Icon name={appearance.icon} color={appearance.color} size={18} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 30 },
  track: { flex: 1, borderRadius: RADIUS.round },
  bar: { height: 8, borderRadius: RADIUS.round },
  pace: { minWidth: 44, fontVariant: ['tabular-nums'] },
});
