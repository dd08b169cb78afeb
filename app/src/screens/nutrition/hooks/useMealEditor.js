import { showToast } from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';

/** Returns the offline edits of `meal`. Each offers Undo, and resolves to whether it was saved. */
export function useMealEditor(meal) {
  const dispatchOperation = useDispatchOperation();
  const { date, slot, recipeId, items, isEdited } = meal;

  async function undoEdit() {
    await dispatchOperation('saveMealItems', { date, slot, recipeId, items, isEdited });
    // Removing a meal's last food also removes its check.
    if (meal.checked) await dispatchOperation('checkMeal', { meal, checkedAt: meal.checkedAt });
  }

  async function saveEdit(changes, message) {
    const isSaved = await dispatchOperation('saveMealItems', { date, slot, recipeId, ...changes });
    if (isSaved) showToast(message, { action: { label: 'Undo', onPress: undoEdit } });
    return isSaved;
  }

  return {
    addItems: (newItems) => saveEdit({ items: [...items, ...newItems] }, `Added to ${slot}`),
    replaceItem: (itemIndex, newItem) =>
      saveEdit(
        { items: items.map((item, index) => (index === itemIndex ? newItem : item)) },
        `Updated ${slot}`,
      ),
    removeItem: (itemIndex) =>
      saveEdit({ items: items.filter((_, index) => index !== itemIndex) }, `Removed from ${slot}`),
    replaceDish: (dish) =>
      saveEdit({ items: dish.items, recipeId: dish.recipeId }, `Saved to ${slot}`),
  };
}
