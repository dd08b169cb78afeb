import { formatCount, getMealName } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, useBottomInset } from '../../../components/index.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { formatMealKcal } from '../mealText.js';

/** Shows the meal as it fills, at the foot of the AddFood screen. */
export function MealSummaryBar({ meal, onDone }) {
  return (
    <Card style={[styles.bar, { marginBottom: useBottomInset() }]}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {getMealName(meal)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {`${formatCount(meal.items.length, 'food')} · ${formatMealKcal(meal)}`}
        </AppText>
      </View>
      <Button label="Done" isCompact onPress={onDone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginTop: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
