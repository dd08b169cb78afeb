import {
  FOODS,
  MEAL_SLOTS,
  createMeal,
  createMealItem,
  createSession,
  createUpsert,
  getFocusKind,
  getWeekStart,
} from '@kilomile/domain';

export const MEAL_ITEM = { ...createMealItem(FOODS[0], 100, 'manual'), kcal: 600, proteinG: 30 };
const RUN_TARGET = {
  zone: 2,
  distanceKm: 8,
  durationMin: 50,
  steps: [{ kind: 'run', zone: 2, durationSec: 3000 }],
  actualKm: null,
  actualSec: null,
};

export function buildDatedSession({ date, focus = 'upper', ...overrides }) {
  const runTarget = getFocusKind(focus) === 'run' ? RUN_TARGET : null;
  return {
    ...createSession({
      id: `${focus}-${date}`,
      weekId: getWeekStart(date),
      date,
      focus,
      runTarget,
    }),
    ...overrides,
  };
}

/** Each meal has 600 kcal and 30 g of protein. The first `checkedCount` are checked. */
export function buildDayMeals({ date, mealCount = 4, checkedCount = mealCount }) {
  return MEAL_SLOTS.map((slot, index) => ({
    ...createMeal({ date, slot, items: index < mealCount ? [MEAL_ITEM] : [] }),
    checked: index < checkedCount,
    checkedAt: index < checkedCount ? `${date}T08:00:00.000Z` : null,
  }));
}

export function buildSessionChanges(options) {
  return [createUpsert('session', buildDatedSession(options))];
}

export function buildMealChanges(options) {
  return buildDayMeals(options).map((meal) => createUpsert('meal', meal));
}

/** The shortest way to make each of `dates` count for the streak. */
export function buildRecoveryChanges(dates) {
  return dates.map((date) => createUpsert('recoveryCheck', { id: date, date, feeling: 'fresh' }));
}
