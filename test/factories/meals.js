import {
  assignItemIds,
  createMeal,
  createMealItem,
  createSession,
  findFood,
} from '@kilomile/domain';
import { NOW, TODAY } from './athletes.js';

/** The targets record of `buildProfile()`. */
export function buildTargets(overrides) {
  const nutrients = { kcal: 2759, proteinG: 144, carbsG: 402, fatG: 64 };
  const origin = { source: 'formula', training: null, derivation: null };
  const shifts = { hasLevelDays: false, carbShiftsByDate: {} };
  return { id: TODAY, effectiveDate: TODAY, ...nutrients, ...origin, ...shifts, ...overrides };
}

export function buildMealItems(gramsByFoodId, source = 'plan') {
  const items = Object.entries(gramsByFoodId).map(([foodId, grams]) =>
    createMealItem(findFood(foodId), grams, source),
  );
  return assignItemIds(items);
}

/** By default today's lunch: an unchecked chicken rice bowl of 824 kcal. */
export function buildMeal({ date = TODAY, slot = 'lunch', checked = false, ...overrides } = {}) {
  const items = buildMealItems({
    'chicken-breast-cooked': 100,
    'white-rice-cooked': 400,
    broccoli: 150,
    'olive-oil': 10,
  });
  const meal = createMeal({ date, slot, recipeId: 'chicken-rice-bowl', items });
  return { ...meal, checked, checkedAt: checked ? NOW : null, ...overrides };
}

/** A race of four hours, which takes ten gels. */
export function buildMarathonSession(date) {
  const runTarget = { distanceKm: 42.2, durationMin: 240, steps: [] };
  return createSession({ id: 'race', weekId: TODAY, date, focus: 'race', runTarget });
}

export function buildCustomFood(overrides) {
  const nutrients = { kcal: 450, proteinG: 4, carbsG: 65, fatG: 19.5 };
  return { id: 'custom-1', name: 'Stroopwafel', servingGrams: 30, ...nutrients, ...overrides };
}

/** Four servings of 425 kcal. */
export function buildCustomRecipe(overrides) {
  const gramsByFoodId = { 'chicken-breast-cooked': 400, 'white-rice-cooked': 800 };
  const ingredients = buildMealItems(gramsByFoodId, 'manual');
  return { id: 'recipe-1', name: 'My pilaf', servingCount: 4, ingredients, ...overrides };
}
