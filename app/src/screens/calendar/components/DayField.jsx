import { addDays, formatRelativeDay } from '@kilomile/domain';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText, Field, IconButton, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { RADIUS, SIZES, SPACING, useTheme } from '../../../theme/index.js';
import { MonthCalendar } from '../../race/components/MonthCalendar.jsx';

const FIRST_DATE = '2000-01-01';
const BUTTON_SIZE = SIZES.touchTarget + 2 * SPACING.xs;

/** Steps through the days up to `maxDate`, by default today, or opens a calendar for a distant one. */
export function DayField({ label = 'Day', value, minDate = FIRST_DATE, maxDate, onChange }) {
  const { colors } = useTheme();
  const today = useToday();
  const lastDate = maxDate ?? today;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function openCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  function selectDate(date) {
    onChange(date);
    setIsCalendarOpen(false);
  }

  if (isCalendarOpen)
    return (
      <MonthCalendar
        label={label}
        value={value}
        minDate={minDate}
        maxDate={lastDate}
        onChange={selectDate}
      />
    );

  return (
    <Field label={label}>
      <Row>
        <Row style={[styles.track, { backgroundColor: colors.input }]}>
          <IconButton
            icon="chevron-back"
            label="Day before"
            fill="transparent"
            isDisabled={value <= minDate}
            onPress={() => onChange(addDays(value, -1))}
          />
          <AppText variant="button" align="center" aria-live="polite" style={styles.day}>
            {formatRelativeDay(value, today)}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Day after"
            fill="transparent"
            isDisabled={value >= lastDate}
            onPress={() => onChange(addDays(value, 1))}
          />
        </Row>
        <IconButton
          icon="calendar"
          label="Choose from a calendar"
          fill="input"
          onPress={openCalendar}
          style={styles.button}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, padding: SPACING.xs, borderRadius: RADIUS.input },
  day: { flex: 1 },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE },
});
