import { formatWeekRange } from '../dates/dateFormats.js';
import { isMealPending } from '../nutrition/meals.js';
import { listItemIngredients } from '../nutrition/ownFoods.js';
import { calculatePurchaseGrams, formatPurchaseAmount } from '../nutrition/purchaseAmounts.js';
import { createShoppingList, getShoppingCheckId, sumPurchases } from '../nutrition/shoppingList.js';
import { isBatchCooked, listBatchPortions, listDishItems } from './batches.js';

// A check's `grams` is how much of the week's food it covers: what was already used when the row
// was checked, and all that was bought. Whatever is used later comes out of that.

// Replanning moves most amounts by a few grams, which is no reason to shop again.
const MAX_SHORTFALL_G = 20;

/** Returns a meal's `usedItems`, and the `items` that it still needs: a cooked leftover's sides. */
function splitUsedItems(meal, { meals, customRecipesById, today }) {
  if (meal.isSkipped) return { usedItems: [], items: [] };
  const items = listItemIngredients(meal.items, customRecipesById);
  if (meal.checked || meal.date < today) return { usedItems: items, items: [] };
  const usedItems = isBatchCooked(listBatchPortions(meals, meal), today) ? listDishItems(meal) : [];
  return { usedItems, items: items.filter((item) => !usedItems.includes(item)) };
}

function createRow({ food, grams }, { usedGrams, check, weightUnit }) {
  const formatAmount = (amountGrams) =>
    formatPurchaseAmount({ food, grams: amountGrams }, weightUnit);
  const roundUpGrams = (amountGrams) =>
    calculatePurchaseGrams({ food, grams: amountGrams }, weightUnit);
  const stockGrams = Math.max(0, (check?.grams ?? 0) - usedGrams);
  if (stockGrams > 0 && grams <= stockGrams + MAX_SHORTFALL_G) {
    const amountText = formatAmount(Math.min(stockGrams, roundUpGrams(grams)));
    return { food, isChecked: true, amountText, stockText: null, checkGrams: check.grams };
  }
  const purchaseGrams = roundUpGrams(grams - stockGrams);
  return {
    food,
    isChecked: false,
    amountText: formatAmount(purchaseGrams),
    stockText: stockGrams > MAX_SHORTFALL_G ? formatAmount(stockGrams) : null,
    checkGrams: usedGrams + stockGrams + purchaseGrams,
  };
}

/**
 * Returns the `sections` and `staples` that the rest of the week from `startDate` needs, for
 * `mealCount` meals. `meals` are all of that week's. An unchecked row's `amountText` is what to buy,
 * beside any `stockText` that is left. A checked row's is never more than what is left.
 */
export function createWeekShoppingList({
  meals,
  customRecipesById,
  checksById,
  startDate,
  today,
  weightUnit,
}) {
  const splitMeals = meals.map((meal) => splitUsedItems(meal, { meals, customRecipesById, today }));
  const usedGramsByFood = sumPurchases(splitMeals.flatMap(({ usedItems }) => usedItems));
  const createRows = (entries) =>
    entries.map((entry) =>
      createRow(entry, {
        usedGrams: usedGramsByFood.get(entry.food) ?? 0,
        check: checksById[getShoppingCheckId(startDate, entry.food.id)],
        weightUnit,
      }),
    );

  const { sections, staples } = createShoppingList(splitMeals);
  return {
    sections: sections.map(({ label, entries }) => ({ label, rows: createRows(entries) })),
    staples: { label: 'Check your pantry', rows: createRows(staples) },
    mealCount: meals.filter((meal) => meal.date >= today && isMealPending(meal)).length,
  };
}

/** Returns the unchecked rows as a message, or null if there are none. */
export function formatShoppingList({ sections, staples }, startDate) {
  const paragraphs = [...sections, staples].flatMap(({ label, rows }) => {
    const lines = rows
      .filter(({ isChecked }) => !isChecked)
      .map(({ food, amountText }) => `- ${food.name}: ${amountText}`);
    return lines.length > 0 ? [[label, ...lines].join('\n')] : [];
  });
  if (paragraphs.length === 0) return null;
  return [`Shopping list, ${formatWeekRange(startDate)}`, ...paragraphs].join('\n\n');
}
