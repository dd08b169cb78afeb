import { MEAL_SLOT_LABELS, isExtras, logItems } from '@kilomile/domain';
import { showToast } from '../../../components/index.js';
import { useDispatchOperations } from '../../../hooks/useDispatchOperations.js';
import { useToday } from '../../../hooks/useToday.js';
import { useServices } from '../../../stores/AppContext.js';
import { PULSE_INTENSITY } from '../../../theme/index.js';
import { useCelebrateMealDay } from '../../celebration/useCelebrateMealDay.js';
import { formatMealKcal } from '../mealText.js';

/** Reverts the logging or planning of `items` in `meal`, which is the record from before it. */
function createUnlogOperation(meal, items) {
  const { date, slot } = meal;
  const itemIds = items.map(({ id }) => id);
  const replacedMeal = meal.checked || isExtras(meal) ? null : meal;
  return { op: 'unlogMealItems', payload: { date, slot, itemIds, replacedMeal } };
}

/** Returns the offline changes of `meal`. Each offers an Undo that reverts only that change. */
export function useMealEditor(meal) {
  const dispatchOperations = useDispatchOperations();
  const celebrateMealDay = useCelebrateMealDay();
  const { clock, device, haptics } = useServices();
  const today = useToday();
  const { date, slot } = meal;
  const label = MEAL_SLOT_LABELS[slot];

  /** `onSaved` runs before a celebration opens, so that a screen can leave first. */
  async function saveChange({ operations, undoOperations, message, onSaved }) {
    if (!(await dispatchOperations(operations))) return;
    const undoChange = () => dispatchOperations(undoOperations);
    showToast(message, { action: { label: 'Undo', onPress: undoChange } });
    onSaved?.();
    if (!meal.checked && !isExtras(meal)) await celebrateMealDay(date);
  }

  function assignNewIds(items) {
    return items.map((item) => ({ ...item, id: device.createId() }));
  }

  function replacePlan({ items: choices, recipeId = null }, onSaved) {
    const items = assignNewIds(choices);
    return saveChange({
      operations: [{ op: 'planMealItems', payload: { date, slot, recipeId, items } }],
      undoOperations: [createUnlogOperation(meal, items)],
      message: `${label} planned`,
      onSaved,
    });
  }

  /** On a day still to come, `dish` becomes the plan instead. */
  function logDish(dish, onSaved) {
    if (date > today) return replacePlan(dish, onSaved);

    const items = assignNewIds(dish.items);
    const log = { ...dish, date, slot, items, checkedAt: clock.getNow().toISOString() };
    haptics.playPulse(PULSE_INTENSITY.confirmation);
    return saveChange({
      operations: [{ op: 'logMealItems', payload: log }],
      undoOperations: [createUnlogOperation(meal, items)],
      message: `${label} logged: ${formatMealKcal(logItems(meal, log))}`,
      onSaved,
    });
  }

  function addToPlan(choices, onSaved) {
    const items = assignNewIds(choices);
    return saveChange({
      operations: items.map((item) => ({ op: 'saveMealItem', payload: { meal, item } })),
      undoOperations: items.map(({ id }) => ({
        op: 'removeMealItem',
        payload: { meal, itemId: id },
      })),
      message: `Added to ${slot}`,
      onSaved,
    });
  }

  function changeItem(item, changedItem, onSaved) {
    return saveChange({
      operations: [{ op: 'saveMealItem', payload: { meal, item: changedItem } }],
      undoOperations: [{ op: 'saveMealItem', payload: { meal, item } }],
      message: `Updated ${slot}`,
      onSaved,
    });
  }

  function removeItem(item, onSaved) {
    const index = meal.items.indexOf(item);
    return saveChange({
      operations: [{ op: 'removeMealItem', payload: { meal, itemId: item.id } }],
      undoOperations: [{ op: 'saveMealItem', payload: { meal, item, index } }],
      message: `Removed from ${slot}`,
      onSaved,
    });
  }

  function moveItems(targetMeal, onSaved) {
    const { recipeId, checkedAt } = meal;
    const items = assignNewIds(meal.items);
    const log = { date, recipeId, checkedAt };
    return saveChange({
      operations: [
        { op: 'logMealItems', payload: { ...log, slot: targetMeal.slot, items } },
        createUnlogOperation(meal, meal.items),
      ],
      undoOperations: [
        { op: 'logMealItems', payload: { ...log, slot, items: meal.items } },
        createUnlogOperation(targetMeal, items),
      ],
      message: `Moved to ${targetMeal.slot}`,
      onSaved,
    });
  }

  function toggleSkip(onSaved) {
    const { isSkipped } = meal;
    return saveChange({
      operations: [{ op: 'skipMeal', payload: { meal, isSkipped: !isSkipped } }],
      undoOperations: [{ op: 'skipMeal', payload: { meal, isSkipped } }],
      message: isSkipped ? `${label} is back` : `${label} skipped`,
      onSaved,
    });
  }

  return { logDish, replacePlan, addToPlan, changeItem, removeItem, moveItems, toggleSkip };
}
