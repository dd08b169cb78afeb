import { addDays, createShoppingList, getWeekEnd, getWeekStart, hasItems } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, ListCard, Note, SectionLabel } from '../../../components/index.js';
import { useRecordList } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { ShoppingProgress } from './ShoppingProgress.jsx';
import { ShoppingRow } from './ShoppingRow.jsx';

export function ShoppingView({ date, onOpenDay, onSelectDate }) {
  const today = useToday();
  const startDate = getWeekStart(date);
  const endDate = getWeekEnd(date);
  const firstDate = today > startDate ? today : startDate;
  const meals = useRecordList(
    'meal',
    (meal) => meal.date >= firstDate && meal.date <= endDate && hasItems(meal) && !meal.checked,
  );
  const sections = createShoppingList(meals);

  if (sections.length === 0) {
    return (
      <EmptyState
        illustration="basket"
        title="Nothing to buy"
        message="The list adds up the week’s meals that are still to come, from your menu or added by hand."
      >
        <Button label="Plan a meal" onPress={() => onOpenDay(firstDate)} />
      </EmptyState>
    );
  }
  return (
    <>
      <ShoppingProgress
        entries={sections.flatMap((section) => section.entries)}
        startDate={startDate}
        mealCount={meals.length}
      />
      {firstDate > startDate && (
        <Button
          label="Shop for next week"
          icon="calendar-outline"
          variant="secondary"
          onPress={() => onSelectDate(addDays(endDate, 1))}
        />
      )}
      {sections.map(({ group, label, entries }) => (
        <View key={group} style={styles.section}>
          <SectionLabel>{label}</SectionLabel>
          <ListCard>
            {entries.map((entry) => (
              <ShoppingRow key={entry.food.id} entry={entry} startDate={startDate} />
            ))}
          </ListCard>
        </View>
      ))}
      <Note>Amounts are raw or dry, as you buy them. Salt, herbs and spices aren’t listed.</Note>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
