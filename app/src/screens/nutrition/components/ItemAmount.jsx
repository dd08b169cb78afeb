import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { SPACING, useTheme } from '../../../theme/index.js';
import { formatItemAmount } from '../mealText.js';

/** The amount of `item`, with the same amount as an optional household `measure`. */
export function ItemAmount({ item, measure }) {
  const { isLargeText } = useTheme();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {measure && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {measure}
        </AppText>
      )}
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.6}>
        {formatItemAmount(item)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  column: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
});
