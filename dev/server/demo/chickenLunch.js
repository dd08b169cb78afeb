import { PROFILE_ID, getMealId, readDayTargetInputs, replaceMenuDish } from '@kilomile/domain';

/** Makes the planned lunch of `athlete` on `today` a chicken rice bowl, portioned for its day. */
export async function saveChickenLunch(athlete, today) {
  const { records } = athlete;
  const profile = records.profile[PROFILE_ID];
  if (!records.meal[getMealId(today, 'lunch')] || profile.dietExclusions.length > 0) return;

  const lunch = { date: today, slot: 'lunch', recipeId: 'chicken-rice-bowl' };
  // The other meals are locked, so that only the lunch changes.
  const meals = Object.values(records.meal).map((meal) => ({ ...meal, isEdited: true }));
  const [{ items }] = replaceMenuDish({
    ...readDayTargetInputs(records),
    ...lunch,
    today,
    profile,
    meals,
  });
  await athlete.applyOperation('saveMealItems', { ...lunch, items });
}
