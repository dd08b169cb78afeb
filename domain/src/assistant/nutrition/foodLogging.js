import { logItems } from '../../nutrition/mealLogging.js';
import { FULL_MEAL_MESSAGE, MAX_MEAL_ITEM_COUNT } from '../../nutrition/mealSchemas.js';
import { EXTRAS_SLOT, MEAL_SLOTS, getMeal, isMealPending } from '../../nutrition/meals.js';
import { resolvePastDate } from '../intentDates.js';
import { UNSPECIFIED } from '../intents.js';
import { resolveDescribedFoods } from '../mealDescription.js';
import { createReply, formatDayPossessive, formatSeries, joinParagraphs } from '../replyText.js';
import { MANUAL_EDIT_HINT } from './mealLookup.js';

function describeUnresolved(names) {
  const quotedNames = names.map((name) => `“${name}”`);
  return `I couldn’t find ${formatSeries(quotedNames, 'or')}, or tell how much you had`;
}

function describeEffect(meal, today) {
  const name = `${formatDayPossessive(meal.date, today)} ${meal.slot}`;
  return isMealPending(meal)
    ? `I’d log this as ${name}, in place of what was planned.`
    : `I’d add this to ${name}.`;
}

/** Food without a named meal goes into the extras, so that it replaces no plan. */
export function logFoods({ records, today, now, requestId }, intent) {
  const foods = intent.foods.filter(({ food }) => food.trim() !== '');
  if (foods.length === 0) return createReply('What did you have?');
  const date = resolvePastDate(intent.day, today);
  if (date > today)
    return createReply(
      'I can log food once you’ve had it. To plan it, ask me to add it to a meal.',
    );

  const { items: foundItems, unresolvedNames } = resolveDescribedFoods(
    foods.map(({ food, amount = '' }) => ({ food, amount })),
    {
      customFoods: Object.values(records.customFood),
      customRecipes: Object.values(records.customRecipe),
    },
  );
  if (foundItems.length === 0)
    return createReply(
      `${describeUnresolved(unresolvedNames)}, so nothing has changed. ${MANUAL_EDIT_HINT}`,
    );

  const hasSlot = intent.slot !== UNSPECIFIED;
  const slot = hasSlot ? intent.slot : EXTRAS_SLOT;
  const items = foundItems.map((item, index) => ({ ...item, id: `${requestId}:${index}` }));
  const before = getMeal(records.meal, { date, slot });
  const after = logItems(before, { items, checkedAt: now.toISOString() });
  if (after.items.length > MAX_MEAL_ITEM_COUNT) return createReply(FULL_MEAL_MESSAGE);

  const text = joinParagraphs([
    describeEffect(before, today),
    unresolvedNames.length > 0 && `${describeUnresolved(unresolvedNames)}, so that’s left out.`,
  ]);
  return createReply(text, {
    proposal: { logMealItems: [{ mealId: before.id, date, slot, items, before, after }] },
    suggestions: (hasSlot ? [] : MEAL_SLOTS).map((mealSlot) => ({
      text: `As ${mealSlot}`,
      intent: { ...intent, slot: mealSlot },
    })),
  });
}
