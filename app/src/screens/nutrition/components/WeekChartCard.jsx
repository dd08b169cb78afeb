import { formatDate, formatNumber, formatWeekday, summarizeNutritionWeek } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Row, StatRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { formatKcal } from '../mealText.js';

const CHART_HEIGHT = 96;
const TARGET_BAR_OPACITY = 0.2;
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
      <AppText variant="overline" color="textSecondary">
        Daily average
      </AppText>
      <StatRow stats={listStats(summary)} align="left" />
      <Row align="flex-end" gap="xs">
        {days.map(({ date, targets, eaten }) => (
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
            <View
              style={[
                styles.bar,
                {
                  minHeight: getBarHeight(targets),
                  backgroundColor: createTint(colors.successFill, TARGET_BAR_OPACITY),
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
            <AppText
              variant="overline"
              color={date === today ? 'lift' : 'textSecondary'}
              maxFontSizeMultiplier={1.1}
            >
              {formatDate(date, 'ddd')}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: 26, justifyContent: 'flex-end', borderRadius: SPACING.sm },
});
