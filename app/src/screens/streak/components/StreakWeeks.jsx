import { WEEKDAY_NAMES } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { StreakDot } from './StreakDot.jsx';

/** Each of `weeks` has seven entries: `{ date, status }`, or null for an empty cell. */
export function StreakWeeks({ weeks, hasDayNumbers = false, onOpenDay }) {
  const today = useToday();

  return (
    <View>
      <View aria-hidden style={[styles.row, styles.heading]}>
        {WEEKDAY_NAMES.map((name) => (
          <View key={name} style={styles.cell}>
            <AppText variant="overline" color="textSecondary">
              {name[0]}
            </AppText>
          </View>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {days.map((day, weekdayIndex) => (
            <View key={weekdayIndex} style={styles.cell}>
              {day && (
                <StreakDot
                  {...day}
                  today={today}
                  hasDayNumber={hasDayNumbers}
                  onOpenDay={onOpenDay}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.xs },
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
});
