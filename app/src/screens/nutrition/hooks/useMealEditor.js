import { hasItems } from '@kilomile/domain';
import { useRef } from 'react';
import { showToast } from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useToday } from '../../../hooks/useToday.js';
import { useServices, useStores } from '../../../stores/AppContext.js';

/**
 * Returns the offline edits of `meal`. Each offers Undo, and resolves to whether it was saved.
 * New food that `isEaten` checks the meal off, unless its day is still to come.
 */
export function useMealEditor(meal, { isEaten = !hasItems(meal) } = {}) {
  const dispatchOperation = useDispatchOperation();
  const { clock } = useServices();
  const { recordStore } = useStores();
  const today = useToday();
  const lastSaveRef = useRef(null);
  const { date, slot, recipeId, items, isEdited, checkedAt } = meal;

  function undoEdit() {
    return dispatchOperation('saveMealItems', { date, slot, recipeId, items, isEdited, checkedAt });
  }

  async function saveEdit(changes, message) {
    lastSaveRef.current = dispatchOperation('saveMealItems', { date, slot, recipeId, ...changes });
    const isSaved = await lastSaveRef.current;
    if (isSaved) showToast(message, { action: { label: 'Undo', onPress: undoEdit } });
    return isSaved;
  }

  function saveNewFood(changes, message) {
    if (!isEaten || meal.checked || date > today) return saveEdit(changes, message);
    return saveEdit({ ...changes, checkedAt: clock.getNow().toISOString() }, `Logged as ${slot}`);
  }

  async function addItems(newItems) {
    // `meal` lags behind the previous addition until SQLite commits it.
    await lastSaveRef.current;
    const storedMeal = recordStore.getState().records.meal[meal.id] ?? meal;
    return saveNewFood({ items: [...storedMeal.items, ...newItems] }, `Added to ${slot}`);
  }

  return {
    addItems,
    replaceItem: (itemIndex, newItem) =>
      saveEdit(
        { items: items.map((item, index) => (index === itemIndex ? newItem : item)) },
        `Updated ${slot}`,
      ),
    removeItem: (itemIndex) =>
      saveEdit({ items: items.filter((_, index) => index !== itemIndex) }, `Removed from ${slot}`),
    replaceDish: (dish) =>
      saveNewFood({ items: dish.items, recipeId: dish.recipeId }, `Saved to ${slot}`),
  };
}
