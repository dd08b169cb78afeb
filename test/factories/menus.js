import { MEAL_SLOTS, PROFILE_DEFAULTS, getWeekEnd, planMenus, sortBy } from '@kilomile/domain';
import { TODAY } from './athletes.js';
import { buildTargets } from './meals.js';

/** Returns what the menu functions take, for an athlete with the same `targets` every day. */
export function buildMenuInputs({
  profile,
  targets = buildTargets(),
  today = TODAY,
  ...overrides
} = {}) {
  return {
    profile: { ...PROFILE_DEFAULTS, ...profile },
    targetsList: [targets],
    sessions: [],
    meals: [],
    today,
    ...overrides,
  };
}

/** Returns `meals` with `changedMeals` in place, in the order in which they are eaten. */
export function mergeMeals(meals, changedMeals) {
  const mealsById = new Map([...meals, ...changedMeals].map((meal) => [meal.id, meal]));
  return sortBy([...mealsById.values()], ({ date, slot }) => date + MEAL_SLOTS.indexOf(slot));
}

/** Returns the meals that a refresh from `today` to its Sunday writes. */
export function listPlannedMeals(options) {
  const inputs = buildMenuInputs(options);
  return planMenus({ ...inputs, startDate: inputs.today, endDate: getWeekEnd(inputs.today) });
}

/** Returns all of the week's meals after that refresh. */
export function planWeekMeals(options = {}) {
  return mergeMeals(options.meals ?? [], listPlannedMeals(options));
}
