import {
  PROFILE_ID,
  createMealItem,
  findRecipe,
  getMealId,
  getMealShareKcal,
  swapMealFood,
} from '@kilomile/domain';

const RECIPE_ID = 'chicken-rice-bowl';
const CHICKEN_GRAMS = 110;

/** Makes the planned lunch of `athlete` on `today` a chicken rice bowl, at the lunch's share of kcal. */
export async function saveChickenLunch(athlete, today) {
  const lunch = athlete.records.meal[getMealId(today, 'lunch')];
  if (!lunch || athlete.records.profile[PROFILE_ID].dietExclusions.length > 0) return;

  const { ingredients } = findRecipe(RECIPE_ID);
  const [{ food: chicken }] = ingredients;
  const usualItems = ingredients.map(({ food, minG, maxG }) =>
    createMealItem(food, (minG + maxG) / 2, 'plan'),
  );

  // Swapping the chicken for itself fixes its portion, and makes the solver size the rest.
  const items = swapMealFood({
    meal: { ...lunch, recipeId: RECIPE_ID, items: usualItems },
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
