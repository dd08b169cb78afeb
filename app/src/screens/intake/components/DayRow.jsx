import { MAX_MINUTES_PER_DAY, MIN_MINUTES_PER_DAY, adjustDayMinutes } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, CheckMark, PressableScale, Row, Stepper } from '../../../components/index.js';
import { SIZES, SPACING, useTheme } from '../../../theme/index.js';

export function DayRow({ dayName, isAvailable, minutes, onToggle, onMinutesChange }) {
  const { isLargeText } = useTheme();
  return (
    <Row isWrapping gap="xs" style={styles.row}>
      <PressableScale
        role="checkbox"
        aria-label={dayName}
        aria-checked={isAvailable}
        onPress={onToggle}
        style={styles.day}
      >
        <CheckMark isChecked={isAvailable} size={22} />
        <AppText variant="bodyStrong" style={styles.dayName}>
          {isLargeText ? dayName.slice(0, 3) : dayName}
        </AppText>
        {!isAvailable && (
          <AppText variant="caption" color="textSecondary">
            Rest
          </AppText>
        )}
      </PressableScale>
      {isAvailable && (
        <Stepper
          label={`${dayName} minutes`}
          unit="min"
          min={MIN_MINUTES_PER_DAY}
          max={MAX_MINUTES_PER_DAY}
          value={minutes}
          onChange={(value) => onMinutesChange(adjustDayMinutes(minutes, value - minutes))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  day: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  dayName: { flexGrow: 1 },
});
