import {
  WEEKDAY_NAMES,
  addMonths,
  formatDate,
  getFirstOfMonth,
  listMonthRows,
} from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, FieldError, IconButton, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { MonthCalendarDay } from './MonthCalendarDay.jsx';

/** Chooses one date from `minDate` to `maxDate`. */
export function MonthCalendar({ label, value, minDate, maxDate, error, onChange }) {
  const [monthStart, setMonthStart] = useState(getFirstOfMonth(value ?? minDate));
  const nextMonthStart = addMonths(monthStart, 1);

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="overline" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="heading" aria-live="polite" maxFontSizeMultiplier={1.5}>
            {formatDate(monthStart, 'MMMM YYYY')}
          </AppText>
          <FieldError message={error} />
        </View>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          fill="input"
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          fill="input"
          isDisabled={nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText
            key={name}
            variant="micro"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {name[0]}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={label}>
        {listMonthRows(monthStart).map((dates, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {dates.map((date, weekdayIndex) => (
              <View key={weekdayIndex} style={styles.cell}>
                {date && (
                  <MonthCalendarDay
                    date={date}
                    isSelected={date === value}
                    isDisabled={date < minDate || date > maxDate}
                    onPress={() => onChange(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.sm },
  header: { padding: SPACING.sm },
  titles: { flex: 1 },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
});
