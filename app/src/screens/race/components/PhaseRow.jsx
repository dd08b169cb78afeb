import { PHASE_DESCRIPTIONS, PHASE_LABELS, formatCount, formatShortDate } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { PHASE_COLORS } from '../phaseColors.js';

export function PhaseRow({ period, isCurrent, isLast }) {
  const { phase, startDate, endDate, weekCount } = period;
  const { colors } = useTheme();
  const color = colors[PHASE_COLORS[phase]];
  const dates = isCurrent
    ? `Now, until ${formatShortDate(endDate)}`
    : `${formatShortDate(startDate)} · ${formatCount(weekCount, 'week')}`;

  return (
    <Row gap="md" align="stretch">
      <View style={styles.rail}>
        <View
          style={[styles.marker, { borderColor: color }, isCurrent && { backgroundColor: color }]}
        />
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.input }]} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <Row isWrapping justify="space-between">
          <AppText variant="bodyStrong">{PHASE_LABELS[phase]}</AppText>
          <AppText variant="captionStrong" color={isCurrent ? 'run' : 'textSecondary'}>
            {dates}
          </AppText>
        </Row>
        <AppText variant="caption" color="textSecondary">
          {PHASE_DESCRIPTIONS[phase]}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center', gap: 3, paddingTop: 3 },
  marker: { width: 16, height: 16, borderRadius: RADIUS.round, borderWidth: 3 },
  connector: { flex: 1, width: 2 },
  text: { flex: 1 },
  spaced: { paddingBottom: SPACING.md },
});
