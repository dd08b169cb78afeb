function isSameFood(first, second) {
  return first.foodId === second.foodId && first.food === second.food;
}

/**
 * Returns `{ food, beforeGrams, afterGrams }` for each item that a `replaceMealItems` entry
 * changes: removed ones (null `afterGrams`), then new ones (null `beforeGrams`), then resized ones.
 */
export function listItemChanges({ before, after }) {
  const unmatchedItems = [...before.items];
  const changes = after.items.map((item) => {
    const index = unmatchedItems.findIndex((entry) => isSameFood(entry, item));
    const [previousItem] = index === -1 ? [] : unmatchedItems.splice(index, 1);
    return { food: item.food, beforeGrams: previousItem?.grams ?? null, afterGrams: item.grams };
  });

  return [
    ...unmatchedItems.map(({ food, grams }) => ({ food, beforeGrams: grams, afterGrams: null })),
    ...changes.filter(({ beforeGrams }) => beforeGrams === null),
    ...changes.filter(
      ({ beforeGrams, afterGrams }) => beforeGrams !== null && beforeGrams !== afterGrams,
    ),
  ];
}
