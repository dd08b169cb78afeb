import {
  PROFILE_ID,
  findRecipe,
  getMealId,
  getMealShareKcal,
  readDayTargetInputs,
  replaceMenuDish,
  swapMealFood,
} from '@kilomile/domain';

const RECIPE_ID = 'chicken-rice-bowl';
const CHICKEN_GRAMS = 110;

/** Makes the planned lunch of `athlete` on `today` a chicken rice bowl, at the lunch's share of kcal. */
export async function saveChickenLunch(athlete, today) {
  const lunch = athlete.records.meal[getMealId(today, 'lunch')];
  const profile = athlete.records.profile[PROFILE_ID];
  if (!lunch || profile.dietExclusions.length > 0) return;

  const [{ food: chicken }] = findRecipe(RECIPE_ID).ingredients;
  const [chickenLunch] = replaceMenuDish({
    ...readDayTargetInputs(athlete.records),
    date: today,
    today,
    slot: 'lunch',
    recipeId: RECIPE_ID,
    profile,
    // The other meals are locked, so that the lunch alone completes the day's macros.
    meals: Object.values(athlete.records.meal).map((meal) => ({ ...meal, isEdited: true })),
  });

  // Swapping the chicken for itself fixes its portion, and makes the solver size the rest.
  const items = swapMealFood({
    meal: chickenLunch,
    shareKcal: getMealShareKcal(lunch.dayTargets, 'lunch'),
    foodId: chicken.id,
    food: chicken,
    grams: CHICKEN_GRAMS,
  }).map((item) => ({ ...item, source: 'plan' }));
  await athlete.applyOperation('saveMealItems', {
    date: today,
    slot: 'lunch',
    recipeId: RECIPE_ID,
    items,
  });
}
