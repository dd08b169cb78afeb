import { formatDate, formatNumber, formatWeekday } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, PressableScale } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { formatKcal } from '../mealText.js';

const CHART_HEIGHT = 104;
const BAR_WIDTH = 24;
const LINE_WIDTH = 2;
const PLANNED_BAR_OPACITY = 0.2;

/** A `day`'s eaten kcal inside its planned ones, with a mark at its target. `maxKcal` is the top. */
export function WeekChartBar({ day: { date, targets, planned, eaten }, maxKcal, onPress }) {
  const { colors } = useTheme();
  const isToday = date === useToday();
  const getHeight = ({ kcal }) => (kcal / maxKcal) * CHART_HEIGHT;
  const plannedColor = createTint(colors.successFill, PLANNED_BAR_OPACITY);

  return (
    <PressableScale
      aria-label={`${formatWeekday(date)}: ${formatNumber(eaten.kcal)} of ${formatKcal(targets)}`}
      onPress={onPress}
      style={styles.column}
    >
      <View style={styles.plot}>
        <View style={[styles.bar, { height: getHeight(targets), backgroundColor: colors.input }]} />
        <View style={[styles.bar, { height: getHeight(planned), backgroundColor: plannedColor }]} />
        <View
          style={[styles.bar, { height: getHeight(eaten), backgroundColor: colors.successFill }]}
        />
        <View
          style={[styles.targetLine, { bottom: getHeight(targets), backgroundColor: colors.text }]}
        />
      </View>
      <AppText
        variant="overline"
        color={isToday ? 'lift' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}
      >
        {formatDate(date, 'ddd')}
      </AppText>
      <AppText variant="micro" maxFontSizeMultiplier={1.2}>
        {eaten.kcal > 0 ? formatNumber(eaten.kcal) : ' '}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  plot: { width: BAR_WIDTH, height: CHART_HEIGHT, marginVertical: SPACING.sm },
  bar: { position: 'absolute', bottom: 0, width: BAR_WIDTH, borderRadius: 6 },
  targetLine: {
    position: 'absolute',
    left: -SPACING.xs,
    right: -SPACING.xs,
    height: LINE_WIDTH,
    borderRadius: LINE_WIDTH,
  },
});
