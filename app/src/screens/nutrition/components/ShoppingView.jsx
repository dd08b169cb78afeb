import { addDays, createShoppingList, getWeekEnd, getWeekStart, hasItems } from '@kilomile/domain';
import { Button, EmptyState, Note } from '../../../components/index.js';
import { useRecordList } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { ShoppingProgress } from './ShoppingProgress.jsx';
import { ShoppingSection } from './ShoppingSection.jsx';

export function ShoppingView({ date, onOpenDay, onSelectDate }) {
  const today = useToday();
  const startDate = getWeekStart(date);
  const endDate = getWeekEnd(date);
  const firstDate = today > startDate ? today : startDate;
  const meals = useRecordList(
    'meal',
    (meal) => meal.date >= firstDate && meal.date <= endDate && hasItems(meal) && !meal.checked,
  );
  const { sections, staples } = createShoppingList(meals);

  if (sections.length === 0 && staples.length === 0) {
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
      {sections.length > 0 && (
        <ShoppingProgress
          entries={sections.flatMap((section) => section.entries)}
          startDate={startDate}
          mealCount={meals.length}
        />
      )}
      {firstDate > startDate && (
        <Button
          label="Shop for next week"
          icon="calendar-outline"
          variant="secondary"
          onPress={() => onSelectDate(addDays(endDate, 1))}
        />
      )}
      {sections.map(({ group, label, entries }) => (
        <ShoppingSection key={group} label={label} entries={entries} startDate={startDate} />
      ))}
      {staples.length > 0 && (
        <ShoppingSection
          label="Check your cupboard"
          hint="You may have these already. The amounts are what your meals use."
          entries={staples}
          startDate={startDate}
        />
      )}
      <Note>Amounts are raw or dry, and rounded up. Salt, herbs and spices aren’t listed.</Note>
    </>
  );
}
