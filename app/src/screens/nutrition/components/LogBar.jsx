import {
  MEAL_SLOT_LABELS,
  formatCount,
  formatNumber,
  getMealName,
  previewLog,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING, useTheme } from '../../../theme/index.js';
import { useNutritionDays } from '../hooks/useNutritionDays.js';
import { formatLogAction, formatMealKcal } from '../mealText.js';

function describeResult({ day, meal, items, today }) {
  const { mealKcal, remainingKcal } = previewLog({ day, meal, items });
  const balance = `${formatNumber(Math.abs(remainingKcal))} ${remainingKcal < 0 ? 'over' : 'left'}`;
  if (!meal.checked) return `${balance} ${meal.date === today ? 'today' : 'that day'}`;
  return `${MEAL_SLOT_LABELS[meal.slot]} in all: ${formatNumber(mealKcal)} · ${balance}`;
}

/** Shows what `items` come to in `meal` and in its day, beside the button that saves them. */
export function LogBar({ meal, items, isPlanning, onSave }) {
  const { isLargeText } = useTheme();
  const today = useToday();
  const [day] = useNutritionDays([meal.date]);

  return (
    <Card style={[styles.bar, !isLargeText && styles.row]}>
      <View aria-live="polite" style={!isLargeText && styles.text}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5}>
          {`${formatCount(items.length, 'food')} · ${formatMealKcal({ items })}`}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {isPlanning ? getMealName({ items }) : describeResult({ day, meal, items, today })}
        </AppText>
      </View>
      <Button label={formatLogAction(meal, isPlanning)} onPress={onSave} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACING.sm, gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  text: { flex: 1 },
});
