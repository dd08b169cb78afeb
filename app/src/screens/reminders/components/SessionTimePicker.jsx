import { formatTimeOfDay } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Row, SegmentedControl, Stepper } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

const STEP_MINUTES = 15;
const LAST_MINUTE_OF_DAY = 24 * 60 - STEP_MINUTES;
// Choosing a period jumps to its `value`, so no time is many steps away.
const PERIODS = [
  { label: 'Morning', firstMinute: 0, value: 7 * 60 },
  { label: 'Afternoon', firstMinute: 12 * 60, value: 13 * 60 },
  { label: 'Evening', firstMinute: 17 * 60, value: 18 * 60 },
];

export function SessionTimePicker({ minuteOfDay, onChange }) {
  const period = PERIODS.findLast(({ firstMinute }) => minuteOfDay >= firstMinute);

  return (
    <View style={styles.picker}>
      <SegmentedControl
        label="Time of day"
        options={PERIODS}
        value={period.value}
        onChange={onChange}
      />
      <Row justify="space-between" isWrapping>
        <AppText color="textSecondary">Remind me at</AppText>
        <Stepper
          label="reminder time"
          value={minuteOfDay}
          min={0}
          max={LAST_MINUTE_OF_DAY}
          step={STEP_MINUTES}
          formatValue={formatTimeOfDay}
          onChange={onChange}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md, paddingVertical: SPACING.md },
});
