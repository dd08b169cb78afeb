import { formatCount, formatDistance, formatWeekday, getAerobicNouns } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Row } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { GridCell } from './GridCell.jsx';

// The grid's columns have a fixed width. The list below it repeats everything at full size.
const MAX_FONT_SCALE = 1.15;

/** A row of lifts and a row of runs with their `totals`. `children` go below the grid. */
export function WeekGrid({ week, days, totals, children }) {
  const today = useToday();
  const { distanceUnit } = useProfile();
  const rows = [
    { kind: 'lift', label: 'Lift', total: formatCount(totals.setCount, 'set') },
    {
      kind: 'run',
      label: getAerobicNouns(week).label,
      total: formatDistance(totals.runKm, distanceUnit),
    },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        <Row aria-hidden gap="xs">
          <View style={styles.rowHeading} />
          {days.map(({ date }) => (
            <AppText
              key={date}
              variant="overline"
              color={date === today ? 'lift' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.weekday}
            >
              {formatWeekday(date)[0]}
            </AppText>
          ))}
        </Row>
        {rows.map(({ kind, label, total }) => (
          <Row key={kind} gap="xs">
            <View
              accessible
              role="group"
              aria-label={`${label}, ${total}`}
              style={styles.rowHeading}
            >
              <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {label}
              </AppText>
              <AppText
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {total}
              </AppText>
            </View>
            {days.map(({ date, entries }) => (
              <GridCell
                key={date}
                entries={entries.filter(({ session }) => session.kind === kind)}
              />
            ))}
          </Row>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  grid: { gap: SPACING.xs },
  // Fits "104.5 km" at MAX_FONT_SCALE.
  rowHeading: { width: 68 },
  weekday: { flex: 1 },
});
