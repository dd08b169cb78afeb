import { formatDate, formatLongDate } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, PressableScale } from '../../../components/index.js';
import { RADIUS, SIZES, useTheme } from '../../../theme/index.js';

export function MonthCalendarDay({ date, isSelected, isDisabled, onPress }) {
  const { colors } = useTheme();

  return (
    <PressableScale
      role="radio"
      aria-label={formatLongDate(date)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.day,
        isSelected && { backgroundColor: colors.runFill },
        isDisabled && styles.disabled,
      ]}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onRunFill' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {formatDate(date, 'D')}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  day: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  disabled: { opacity: 0.3 },
});
