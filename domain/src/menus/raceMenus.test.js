import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildMarathonSession, buildTargets } from '@kilomile/test/factories/meals.js';
import { listPlannedMeals, planWeekMeals } from '@kilomile/test/factories/menus.js';
import { isDayOnTarget, listDays } from '@kilomile/test/simulation/menuChecks.js';
import { findFood } from '../catalog/foods/index.js';
import { sumBy } from '../collections/collections.js';
import { sumMealNutrients } from '../nutrition/meals.js';
import { createTargetsRecord } from '../nutrition/targets.js';
import { DIET_PRESETS } from '../profile/profileOptions.js';

const FRIDAY = '2027-01-08';
const CARB_LOADING_TARGETS = buildTargets({ kcal: 3712, carbsG: 640 });
const MARATHON = { distance: 'marathon', date: '2027-01-10' };

for (const dietExclusions of [[], DIET_PRESETS.vegan, ['gluten']]) {
  const raceDays = listDays(
    planWeekMeals({
      meals: planWeekMeals({ profile: { dietExclusions }, today: FRIDAY }),
      profile: { dietExclusions, raceGoal: MARATHON },
      targets: CARB_LOADING_TARGETS,
      today: FRIDAY,
    }),
  );

  test(`reaches 8 g/kg of carbs before a marathon under ${dietExclusions.length} exclusions`, () => {
    assert.deepEqual(raceDays.map(isDayOnTarget), [true, true, true]);
  });

  test(`has under 30 g of fibre on race eve under ${dietExclusions.length} exclusions`, () => {
    const getFibreG = ({ foodId, grams }) => (findFood(foodId).fibreG * grams) / 100;

    assert.ok(
      sumBy(
        raceDays[1].flatMap(({ items }) => items),
        getFibreG,
      ) < 30,
    );
  });

  test(`has under 10 g of fat in a race breakfast under ${dietExclusions.length} exclusions`, () => {
    assert.ok(sumBy(raceDays[2][0].items, ({ fatG }) => fatG) < 10);
  });
}

test('keeps the usual menu before a 10K', () => {
  const profile = { raceGoal: { ...MARATHON, distance: 'tenK' } };

  assert.deepEqual(listPlannedMeals({ meals: planWeekMeals(), profile }), []);
});

// Resting energy and 1 kcal per kg and km, less the 906 kcal of a four-hour race's ten gels.
for (const [weightKg, expectedKcal] of [
  [55, 2946],
  [100, 5295],
]) {
  test(`supplies marathon day’s target at ${weightKg} kg, less the race’s gels`, () => {
    const profile = buildProfile({ weightKg, raceGoal: MARATHON });
    const meals = planWeekMeals({
      profile,
      targets: createTargetsRecord(profile, TODAY),
      sessions: [buildMarathonSession(MARATHON.date)],
    });

    const { kcal } = sumMealNutrients(listDays(meals).at(-1));

    assert.ok(Math.abs(kcal / expectedKcal - 1) <= 0.035, `kcal is ${kcal}`);
  });
}
