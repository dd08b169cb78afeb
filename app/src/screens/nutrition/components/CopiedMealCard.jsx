import { addDays, formatRelativeDay, getMealName, hasItems } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { Card, ListRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { useMeal } from '../hooks/useMeal.js';
import { formatMealKcal } from '../mealText.js';
import { SelectionMark } from './SelectionMark.jsx';

/** Offers `meal` as it was the day before, or shows the other meal that `selection` has copied. */
export function CopiedMealCard({ meal, selection: { copiedMeal, setCopiedMeal } }) {
  const today = useToday();
  const previousMeal = useMeal({ date: addDays(meal.date, -1), slot: meal.slot });
  const shownMeal = copiedMeal ?? previousMeal;
  if (!hasItems(shownMeal) || shownMeal.isSkipped) return null;

  const isSelected = copiedMeal !== null;
  const previousTitle = meal.date === today ? 'Same as yesterday' : 'Same as the day before';
  const otherTitle = `${formatRelativeDay(shownMeal.date, today)}, ${shownMeal.slot}`;

  return (
    <Card style={styles.card}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        icon="repeat"
        color="success"
        title={shownMeal.id === previousMeal.id ? previousTitle : otherTitle}
        subtitle={`${getMealName(shownMeal)} · ${formatMealKcal(shownMeal)}`}
        trailing={<SelectionMark isSelected={isSelected} />}
        onPress={() => setCopiedMeal(isSelected ? null : previousMeal)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, marginBottom: SPACING.sm },
});
