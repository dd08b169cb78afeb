import { formatCount, formatNumber, summarizeNutritionWeek } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, Row, StatRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING, useTheme } from '../../../theme/index.js';
import { EnergyRow } from '../../energy/components/EnergyRow.jsx';
import { WeekChartBar } from './WeekChartBar.jsx';

const NO_VALUE = '–';

/** Shows the menu's averages until a day has been logged. */
function listStats({ targetKcal, plannedKcal, plannedProteinG, eatenKcal, eatenProteinG }) {
  const isPlanned = eatenKcal === null && plannedKcal !== null;
  const kcal = eatenKcal ?? plannedKcal;
  const proteinG = eatenProteinG ?? plannedProteinG;
  return [
    {
      value: kcal === null ? NO_VALUE : formatNumber(kcal),
      label: isPlanned ? 'kcal planned' : 'kcal eaten',
      color: 'success',
    },
    { value: formatNumber(targetKcal), label: 'kcal target' },
    { value: proteinG === null ? NO_VALUE : `${formatNumber(proteinG)} g`, label: 'protein' },
  ];
}

export function WeekChartCard({ days, onOpenDay }) {
  const { colors } = useTheme();
  const today = useToday();
  const summary = summarizeNutritionWeek(days, today);

  return (
    <Card style={styles.card}>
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
      <View>
        <View style={styles.chart}>
          {days.map((day) => (
            <WeekChartBar
              key={day.date}
              day={day}
              maxKcal={summary.maxKcal}
              onPress={() => onOpenDay(day.date)}
            />
          ))}
        </View>
        <Divider />
        <EnergyRow />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  chart: { flexDirection: 'row', paddingBottom: SPACING.md },
  legendLine: { width: SPACING.lg, height: 2 },
});
