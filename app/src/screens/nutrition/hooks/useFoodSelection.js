import { findItem, refreshOwnItem, removeItems, upsertItem } from '@kilomile/domain';
import { useState } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';

/** Holds what is about to be logged: `choices`, and at most one `copiedMeal`. */
export function useFoodSelection() {
  const ownRecords = useRecords(({ customFood, customRecipe }) => ({ customFood, customRecipe }));
  const [selectedChoices, setChoices] = useState([]);
  const [copiedMeal, setCopiedMeal] = useState(null);
  // An own food or recipe can be corrected while it is selected.
  const choices = selectedChoices.map((choice) => refreshOwnItem(choice, ownRecords));

  return {
    choices,
    copiedMeal,
    dish: {
      recipeId: copiedMeal?.recipeId ?? null,
      items: [...(copiedMeal?.items ?? []), ...choices],
    },
    setCopiedMeal,
    saveChoice: (choice) => setChoices((current) => upsertItem(current, choice)),
    toggleChoice: (choice) =>
      setChoices((current) =>
        findItem(current, choice.id) ? removeItems(current, [choice.id]) : [...current, choice],
      ),
  };
}
