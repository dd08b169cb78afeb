import { formatHouseholdAmount, hasServings, hasWeight } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { useItemFood } from '../hooks/useItemFood.js';
import { formatItemAmount, formatKcal, formatMacros } from '../mealText.js';
import { FoodRow } from './FoodRow.jsx';

export function EditableItemRow({ item, onPress }) {
  const { colors } = useTheme();
  const food = useItemFood(item);
  const details =
    hasWeight(item) || hasServings(item)
      ? [food && formatHouseholdAmount(item, food), formatKcal(item)]
      : [formatMacros(item)];
  return (
    <FoodRow item={item} details={details} onPress={onPress}>
      <View style={[styles.amount, { backgroundColor: colors.input }]}>
        <AppText variant="bodyStrong" align="center">
          {formatItemAmount(item)}
        </AppText>
      </View>
    </FoodRow>
  );
}

const styles = StyleSheet.create({
  amount: { minWidth: 72, padding: SPACING.sm, borderRadius: RADIUS.input },
});
