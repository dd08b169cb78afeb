import { findFood } from '../catalog/foods/index.js';
import { createMealItem } from './mealItems.js';
import { isExtras, sumMealNutrients } from './meals.js';
import { calculateRunFuel } from './runFuel.js';

// Four meals cannot hold a marathon's energy, so the gels of a race count towards its day's targets.

const GEL_FOOD_ID = 'usda-19350';

/** Returns the gels for a race among `sessions` on `date` as one meal item, or else null. */
export function findRaceFuel(sessions, date) {
  const race = sessions.find(
    (session) => session.date === date && session.focus === 'race' && session.state !== 'skipped',
  );
  const fuel = race?.runTarget && calculateRunFuel(race.runTarget);
  if (!fuel) return null;

  const gel = findFood(GEL_FOOD_ID);
  return createMealItem(gel, fuel.gelCount * gel.portions[0].grams, 'manual');
}

function hasSportsFood({ items }) {
  return items.some(({ foodId }) => findFood(foodId)?.group === 'supplement');
}

/** Returns the `raceFuel` of a day's targets, or null once its extras have any sports food. */
export function findPendingRaceFuel(mealsAndExtras, { raceFuel = null }) {
  return raceFuel && !mealsAndExtras.filter(isExtras).some(hasSportsFood) ? raceFuel : null;
}

/** Returns what a day comes to if the rest of it goes as planned. */
export function sumPlannedNutrients(mealsAndExtras, targets) {
  const raceFuel = findPendingRaceFuel(mealsAndExtras, targets);
  return sumMealNutrients(raceFuel ? [...mealsAndExtras, { items: [raceFuel] }] : mealsAndExtras);
}
