import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SIZES, SPACING } from '../../../theme/index.js';
import { MonthCalendar } from '../../race/components/MonthCalendar.jsx';
import { PastDayField } from '../../run/components/PastDayField.jsx';

const FIRST_DATE = '2000-01-01';
const BUTTON_SIZE = SIZES.touchTarget + 2 * SPACING.xs;

/** Steps through recent days, or opens a calendar for an earlier one. */
export function WeighInDayField({ value, onChange }) {
  const today = useToday();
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
        label="Day"
        value={value}
        minDate={FIRST_DATE}
        maxDate={today}
        onChange={selectDate}
      />
    );

  return (
    <Row align="flex-end">
      <View style={styles.stepper}>
        <PastDayField label="Day" value={value} onChange={onChange} />
      </View>
      <IconButton
        icon="calendar"
        label="Choose from a calendar"
        fill="input"
        onPress={openCalendar}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1 },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE },
});
