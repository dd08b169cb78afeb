import { hasItems, isMealLocked, listDayMeals } from '@kilomile/domain';
import { useState } from 'react';
import { showToast } from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMeal } from '../../nutrition/hooks/useMeal.js';

/** Holds the choice of the meal that a plate goes into, and whether it replaces that meal's items. */
export function usePlateMeal({ date, slot: initialSlot }) {
  const nextSlot = useRecords(
    (records) => listDayMeals(records.meal, date).find(({ checked }) => !checked)?.slot ?? 'snack',
  );
  const [choice, setChoice] = useState({ slot: initialSlot ?? nextSlot });
  const { slot } = choice;
  const meal = useMeal({ date, slot });
  const dispatchOperation = useDispatchOperation();
  // What the athlete logged or edited is kept unless they ask to replace it.
  const isReplacing = choice.isReplacing ?? (hasItems(meal) && !isMealLocked(meal));

  function undoSave() {
    const { recipeId, items, isEdited } = meal;
    dispatchOperation('saveMealItems', { date, slot, recipeId, items, isEdited });
  }

  /** Resolves to whether `items` were saved. */
  async function savePlate(items) {
    const changes = isReplacing ? { items, recipeId: null } : { items: [...meal.items, ...items] };
    const isSaved = await dispatchOperation('saveMealItems', { date, slot, ...changes });
    if (isSaved) showToast(`Saved to ${slot}`, { action: { label: 'Undo', onPress: undoSave } });
    return isSaved;
  }

  return {
    meal,
    isReplacing,
    selectSlot: (newSlot) => setChoice({ slot: newSlot }),
    setIsReplacing: (value) => setChoice({ slot, isReplacing: value }),
    savePlate,
  };
}
