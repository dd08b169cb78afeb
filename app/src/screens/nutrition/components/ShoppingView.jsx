import {
  addDays,
  createWeekShoppingList,
  formatShoppingList,
  getWeekEnd,
  getWeekStart,
} from '@kilomile/domain';
import { Button, EmptyState, Note } from '../../../components/index.js';
import { useProfile, useRecordList, useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { ShoppingProgress } from '../menus/ShoppingProgress.jsx';
import { ShoppingSection } from '../menus/ShoppingSection.jsx';

export function ShoppingView({ date, onOpenDay, onSelectDate }) {
  const today = useToday();
  const { weightUnit } = useProfile();
  const startDate = getWeekStart(date);
  const endDate = getWeekEnd(date);
  const firstDate = today > startDate ? today : startDate;
  const meals = useRecordList('meal', (meal) => meal.date >= startDate && meal.date <= endDate);
  const checksById = useRecords((records) => records.shoppingCheck);
  const customRecipesById = useRecords((records) => records.customRecipe);
  const list = createWeekShoppingList({
    meals,
    customRecipesById,
    checksById,
    startDate,
    today,
    weightUnit,
  });
  const { sections, staples, mealCount } = list;
  const groceryRows = sections.flatMap(({ rows }) => rows);

  if (groceryRows.length === 0 && staples.rows.length === 0) {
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
        rows={groceryRows.length > 0 ? groceryRows : staples.rows}
        mealCount={mealCount}
        listText={formatShoppingList(list, startDate)}
      />
      {firstDate > startDate && (
        <Button
          label="Shop for next week"
          icon="calendar-outline"
          variant="secondary"
          onPress={() => onSelectDate(addDays(endDate, 1))}
        />
      )}
      {sections.map((section) => (
        <ShoppingSection key={section.label} {...section} startDate={startDate} />
      ))}
      {staples.rows.length > 0 && (
        <ShoppingSection
          {...staples}
          hint="You may have these already. The amounts are what your meals use."
          startDate={startDate}
        />
      )}
      <Note>
        Amounts are raw, dry or canned, and rounded up. Salt, herbs and spices aren’t listed.
      </Note>
    </>
  );
}
