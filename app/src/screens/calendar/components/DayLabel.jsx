import { formatDate, formatLongDate } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { RADIUS, SIZES, useTheme } from '../../../theme/index.js';

export function DayLabel({ date, isHighlighted = false, style }) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={formatLongDate(date)}
      style={[styles.label, style, isHighlighted && { backgroundColor: colors.primary }]}
    >
      <AppText
        variant="overline"
        color={isHighlighted ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}
      >
        {formatDate(date, 'ddd')}
      </AppText>
      <AppText
        variant="figureSmall"
        color={isHighlighted ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.2}
      >
        {formatDate(date, 'D')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    width: SIZES.touchTarget,
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
