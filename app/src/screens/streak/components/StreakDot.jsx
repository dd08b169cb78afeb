import { formatDate, formatLongDate } from '@kilomile/domain';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText, Icon } from '../../../components/index.js';
import { SIZES, createTint, useTheme } from '../../../theme/index.js';

const SIZE = 36;
const RING_WIDTH = 1.5;
const APPEARANCES_BY_STATUS = {
  active: { label: 'counted', icon: 'flame', color: 'run' },
  frozen: { label: 'freeze used', icon: 'snow', color: 'freeze' },
  lost: { label: 'streak lost', icon: 'close', color: 'danger' },
  inactive: { label: 'not counted', fill: 'input', color: 'textSecondary' },
};
const NUMBERED_APPEARANCES_BY_STATUS = {
  ...APPEARANCES_BY_STATUS,
  active: { label: 'counted', fill: 'runFill', color: 'onRunFill' },
  inactive: { ...APPEARANCES_BY_STATUS.inactive, fill: 'transparent' },
};

export function StreakDot({ date, status, today, hasDayNumber, onOpenDay }) {
  const { colors } = useTheme();
  const appearances = hasDayNumber ? NUMBERED_APPEARANCES_BY_STATUS : APPEARANCES_BY_STATUS;
  const { label, icon, fill, color } = appearances[status];
  const canOpen = Boolean(onOpenDay) && date <= today;

  return (
    <Pressable
      role={canOpen ? 'button' : 'img'}
      onPress={canOpen ? () => onOpenDay(date) : undefined}
      aria-label={`${formatLongDate(date)}: ${date > today ? 'still to come' : label}`}
      style={({ pressed }) => [styles.dot, canOpen && pressed && styles.pressed]}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={(SIZE - RING_WIDTH) / 2}
          fill={fill ? colors[fill] : createTint(colors[color])}
          stroke={date === today ? colors.lift : 'none'}
          strokeWidth={RING_WIDTH}
        />
      </Svg>
      <View style={styles.content}>
        {icon && <Icon name={icon} color={color} size={18} />}
        {!icon && hasDayNumber && (
          <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
            {formatDate(date, 'D')}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  dot: {
    minHeight: SIZES.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { position: 'absolute' },
});
