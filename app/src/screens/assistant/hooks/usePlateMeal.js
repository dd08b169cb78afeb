import { hasItems, isMealLocked, listDayMeals } from '@kilomile/domain';
import { useState } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMeal } from '../../nutrition/hooks/useMeal.js';
import { useMealEditor } from '../../nutrition/hooks/useMealEditor.js';

/** Holds the choice of the meal that a plate goes into, and whether it replaces that meal's items. */
export function usePlateMeal({ date, slot: initialSlot }) {
  const nextSlot = useRecords(
    (records) => listDayMeals(records.meal, date).find(({ checked }) => !checked)?.slot ?? 'snack',
  );
  const [choice, setChoice] = useState({ slot: initialSlot ?? nextSlot });
  const { slot } = choice;
  const meal = useMeal({ date, slot });
  const { addItems, replaceDish } = useMealEditor(meal, { isEaten: true });
  // What the athlete logged or edited is kept unless they ask to replace it.
  const isReplacing = choice.isReplacing ?? (hasItems(meal) && !isMealLocked(meal));

  return {
    meal,
    isReplacing,
    selectSlot: (newSlot) => setChoice({ slot: newSlot }),
    setIsReplacing: (value) => setChoice({ slot, isReplacing: value }),
    savePlate: (items) => (isReplacing ? replaceDish({ items, recipeId: null }) : addItems(items)),
  };
}
