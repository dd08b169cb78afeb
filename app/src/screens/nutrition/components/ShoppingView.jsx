import {
  addDays,
  createWeekShoppingList,
  formatShoppingList,
  getWeekEnd,
  getWeekStart,
} from '@kilomile/domain';
import { Button, Note } from '../../../components/index.js';
import { useProfile, useRecordList, useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { EmptyShoppingList } from '../menus/EmptyShoppingList.jsx';
import { ShoppingProgress } from '../menus/ShoppingProgress.jsx';
import { ShoppingSection } from '../menus/ShoppingSection.jsx';

export function ShoppingView({ date, onOpenDay, onSelectDate }) {
  const today = useToday();
  const { weightUnit } = useProfile();
  const startDate = getWeekStart(date);
  const endDate = getWeekEnd(date);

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
      <EmptyShoppingList startDate={startDate} onOpenDay={onOpenDay} onSelectDate={onSelectDate} />
    );
  }
  return (
    <>
      <ShoppingProgress
        rows={groceryRows.length > 0 ? groceryRows : staples.rows}
        mealCount={mealCount}
        listText={formatShoppingList(list, startDate)}
      />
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
      {startDate <= today && (
        <Button
          label="Shop for next week"
          icon="calendar-outline"
          variant="secondary"
          onPress={() => onSelectDate(addDays(endDate, 1))}
        />
      )}
    </>
  );
}
