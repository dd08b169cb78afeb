import {
  formatCount,
  formatDate,
  formatNumber,
  formatWeekday,
  summarizeNutritionWeek,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Row, StatRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { formatKcal } from '../mealText.js';

const CHART_HEIGHT = 96;
const LINE_WIDTH = 2;
const PLANNED_BAR_OPACITY = 0.2;
const NO_VALUE = '–';

/** Shows the menu's averages until a day has been logged. */
function listStats({ targetKcal, plannedKcal, plannedProteinG, eatenKcal, eatenProteinG }) {
  const isPlanned = eatenKcal === null && plannedKcal !== null;
  const kcal = eatenKcal ?? plannedKcal;
  const proteinG = eatenProteinG ?? plannedProteinG;
  return [
    { value: formatNumber(targetKcal), label: 'kcal target' },
    {
      value: kcal === null ? NO_VALUE : formatNumber(kcal),
      label: isPlanned ? 'kcal planned' : 'kcal eaten',
      color: 'success',
    },
    { value: proteinG === null ? NO_VALUE : `${formatNumber(proteinG)} g`, label: 'protein' },
  ];
}

export function WeekChartCard({ days }) {
  const { colors } = useTheme();
  const today = useToday();
  const summary = summarizeNutritionWeek(days, today);
  const getBarHeight = ({ kcal }) => (kcal / summary.maxKcal) * CHART_HEIGHT;

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <AppText variant="overline" color="textSecondary">
          {summary.dayCount < days.length
            ? `Average of ${formatCount(summary.dayCount, 'day')}`
            : 'Daily average'}
        </AppText>
        <Row gap="xs">
          <View style={[styles.legendLine, { backgroundColor: colors.text }]} />
          <AppText variant="micro" color="textSecondary">
            Target
          </AppText>
        </Row>
      </Row>
      <StatRow stats={listStats(summary)} align="left" />
      <View style={styles.chart}>
        {days.map(({ date, targets, planned, eaten }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatWeekday(date)}: ${formatNumber(eaten.kcal)} of ${formatKcal(targets)}`}
            style={styles.column}
          >
            <AppText
              variant="micro"
              color={eaten.kcal > 0 ? 'success' : 'textSecondary'}
              maxFontSizeMultiplier={1.1}
            >
              {formatNumber(eaten.kcal > 0 ? eaten.kcal : targets.kcal)}
            </AppText>
            <View style={[styles.plot, { minHeight: getBarHeight(targets) }]}>
              <View
                style={[
                  styles.bar,
                  {
                    height: getBarHeight(planned),
                    backgroundColor: createTint(colors.successFill, PLANNED_BAR_OPACITY),
                  },
                ]}
              >
                <View
                  style={[
                    styles.bar,
                    { height: getBarHeight(eaten), backgroundColor: colors.successFill },
                  ]}
                />
              </View>
              <View
                style={[
                  styles.targetLine,
                  { bottom: getBarHeight(targets) - LINE_WIDTH, backgroundColor: colors.text },
                ]}
              />
            </View>
            <AppText
              variant="overline"
              color={date === today ? 'lift' : 'textSecondary'}
              maxFontSizeMultiplier={1.1}
            >
              {formatDate(date, 'ddd')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  plot: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'flex-end' },
  targetLine: { position: 'absolute', left: 0, right: 0, height: LINE_WIDTH },
  legendLine: { width: SPACING.lg, height: LINE_WIDTH },
  bar: { width: 26, justifyContent: 'flex-end', borderRadius: SPACING.sm },
});
