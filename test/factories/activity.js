import { FOODS, MEAL_SLOTS, createMeal, createMealItem, createUpsert } from '@kilomile/domain';
import { buildDatedSession } from './calendar.js';

export const MEAL_ITEM = { ...createMealItem(FOODS[0], 100, 'manual'), kcal: 600, proteinG: 30 };

/** Each meal has 600 kcal and 30 g of protein. The first `checkedCount` are checked. */
export function buildDayMeals({ date, mealCount = 4, checkedCount = mealCount }) {
  return MEAL_SLOTS.map((slot, index) => ({
    ...createMeal({ date, slot, items: index < mealCount ? [MEAL_ITEM] : [] }),
    checked: index < checkedCount,
    checkedAt: index < checkedCount ? `${date}T08:00:00.000Z` : null,
  }));
}

export function buildSessionChanges({ date, focus = 'upper', ...overrides }) {
  return [createUpsert('session', buildDatedSession(focus, date, overrides))];
}

export function buildMealChanges(options) {
  return buildDayMeals(options).map((meal) => createUpsert('meal', meal));
}

/** The shortest way to make each of `dates` count for the streak. */
export function buildRecoveryChanges(dates) {
  return dates.map((date) => createUpsert('recoveryCheck', { id: date, date, feeling: 'fresh' }));
}
