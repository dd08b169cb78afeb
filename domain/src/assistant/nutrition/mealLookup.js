import { findFood, searchFoods } from '../../catalog/foods/index.js';
import { hasWeight } from '../../nutrition/mealItems.js';
import {
  MEAL_SLOT_LABELS,
  hasItems,
  isMealEatenOrSkipped,
  listDayMeals,
} from '../../nutrition/meals.js';
import { createCatalogSearch } from '../../search/catalogSearch.js';
import { resolveDate } from '../intentDates.js';
import { UNSPECIFIED } from '../intents.js';
import { narrowMatches } from '../nameMatching.js';
import { createReply, formatDayPossessive } from '../replyText.js';

export const MANUAL_EDIT_HINT = 'To log exactly what you ate, open the meal on the Nutrition tab.';

/** Formats as "lunch" for today, and otherwise as "tomorrow’s lunch" or "Friday’s lunch". */
export function formatMealName({ date, slot }, today) {
  if (date !== today) return `${formatDayPossessive(date, today)} ${slot}`;
  return slot === 'snack' ? 'your snack' : slot;
}

/** Returns the unchecked `meals` that `intent` can mean, or else the `reply` that says why none. */
function resolveOpenMeals({ records, today }, { day, slot }, { allowsEmpty = false } = {}) {
  const date = resolveDate(day, today);
  const matchingMeals = listDayMeals(records.meal, date).filter(
    (meal) => (allowsEmpty || hasItems(meal)) && (slot === UNSPECIFIED || meal.slot === slot),
  );
  const meals = matchingMeals.filter((meal) => !isMealEatenOrSkipped(meal));
  const scopeName =
    slot === UNSPECIFIED
      ? `${formatDayPossessive(date, today)} menu`
      : formatMealName({ date, slot }, today);
  if (meals.length > 0) return { meals, scopeName };

  if (matchingMeals.some((meal) => meal.checked)) {
    const text = `You’ve already checked off ${scopeName}. Uncheck it first, and I can change it. ${MANUAL_EDIT_HINT}`;
    return { reply: createReply(text) };
  }
  if (matchingMeals.length > 0) {
    const text = `You’ve skipped ${scopeName}. Bring it back on the Nutrition tab, and I can change it.`;
    return { reply: createReply(text) };
  }
  const text = `There’s nothing planned for ${scopeName} yet, but I can suggest a dish. ${MANUAL_EDIT_HINT}`;
  const suggestions = [
    { text: 'Suggest a dish', intent: { type: 'chooseAnotherDish', day, slot } },
  ];
  return { reply: createReply(text, { suggestions }) };
}

/** Returns the one `meal` that `intent` means, or else a `reply`. */
export function resolveMeal(context, intent, options) {
  const { meals, reply } = resolveOpenMeals(context, intent, options);
  if (reply) return { reply };
  if (meals.length === 1) return { meal: meals[0] };

  const suggestions = meals.map(({ slot }) => ({
    text: MEAL_SLOT_LABELS[slot],
    intent: { ...intent, slot },
  }));
  return { reply: createReply('For which meal?', { suggestions }) };
}

// The solver identifies an item by `foodId`, so one without it can be changed only by hand.
function searchItems(meal, name) {
  const items = meal.items.filter((item) => item.foodId !== null && hasWeight(item));
  const customFoods = items
    .filter(({ foodId }) => !findFood(foodId))
    .map(({ foodId, food }) => ({ id: foodId, name: food }));
  const findItem = (food) => items.find(({ foodId }) => foodId === food.id);
  const foods = [...searchFoods(name).filter(findItem), ...createCatalogSearch(customFoods)(name)];
  return narrowMatches(foods, name).map(findItem);
}

/** Returns the one `item` that `intent.food` names, with its `meal`, or else a `reply`. */
export function resolveMealItem(context, intent) {
  if (intent.food === '') return { reply: createReply('Which food do you mean?') };
  const { meals, scopeName, reply } = resolveOpenMeals(context, intent);
  if (reply) return { reply };

  const matches = meals.flatMap((meal) =>
    searchItems(meal, intent.food).map((item) => ({ meal, item })),
  );
  if (matches.length === 1) return matches[0];
  if (matches.length === 0) {
    const scope = intent.slot === UNSPECIFIED ? `what’s left of ${scopeName}` : scopeName;
    return {
      reply: createReply(`I can’t find “${intent.food}” in ${scope}, so nothing has changed.`),
    };
  }

  const suggestions = matches.map(({ meal, item }) => ({
    text: `${MEAL_SLOT_LABELS[meal.slot]}: ${item.food}`,
    intent: { ...intent, slot: meal.slot, food: item.food },
  }));
  return { reply: createReply(`Which “${intent.food}” do you mean?`, { suggestions }) };
}
