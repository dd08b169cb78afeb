import { listRoadmapStages } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { PHASE_COLORS } from '../../race/phaseColors.js';

// The fraction of the bar's width that one character of a label needs.
const CHARACTER_WIDTH_FRACTION = 0.021;
const TEXT_COLORS = {
  base: 'textSecondary',
  peak: 'danger',
  taper: 'success',
  recovery: 'assistant',
};

/** The race phases or lifting blocks of `weeks`, in line with their chart. */
export function StageBar({ weeks }) {
  const { colors } = useTheme();

  return (
    <View style={styles.bar}>
      {listRoadmapStages(weeks).map(({ startDate, phase, label, weekCount }) => {
        const color = label ? (PHASE_COLORS[phase] ?? 'zone2') : 'muted';
        const isLabelShown = weekCount / weeks.length >= label?.length * CHARACTER_WIDTH_FRACTION;
        return (
          <View key={startDate} style={[styles.stage, { flex: weekCount }]}>
            <View style={[styles.line, { backgroundColor: colors[color] }]} />
            {isLabelShown && (
              <AppText
                variant="micro"
                color={TEXT_COLORS[phase] ?? 'lift'}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {label}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  stage: { gap: SPACING.sm },
  line: { height: 3, borderRadius: RADIUS.round },
});
