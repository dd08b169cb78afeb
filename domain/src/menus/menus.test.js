import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { buildMeal, buildMealItems, buildTargets } from '@kilomile/test/factories/meals.js';
import { listPlannedMeals, planWeekMeals } from '@kilomile/test/factories/menus.js';
import {
  isDayOnKcal,
  isDayOnTarget,
  listDays,
  measureCooking,
} from '@kilomile/test/simulation/menuChecks.js';
import fc from 'fast-check';
import { findFood } from '../catalog/foods/index.js';
import { RECIPES, findRecipe } from '../catalog/recipes/index.js';
import { sumBy } from '../collections/collections.js';
import { addDays } from '../dates/dates.js';
import { formatMenuMiss, listMenuMisses } from '../nutrition/menuAccuracy.js';
import { DIET_EXCLUSIONS, DIET_PRESETS, MENU_STYLES } from '../profile/profileOptions.js';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const SUNDAY = '2027-01-10';
const SMALL_TARGETS = buildTargets({ kcal: 1300, proteinG: 108, carbsG: 120, fatG: 43 });
const LARGE_TARGETS = buildTargets({ kcal: 4800, proteinG: 180, carbsG: 840, fatG: 80 });
const anyStyle = fc.constantFrom(...MENU_STYLES);
const anySaturday = fc.nat(150).map((weekCount) => addDays(SATURDAY, weekCount * 7));

function listItems(meals) {
  return meals.flatMap((meal) => meal.items);
}

function listRecipeIds(meals) {
  return meals.map((meal) => meal.recipeId);
}

function countMealsWith(meals, foodIdPattern) {
  return meals.filter(({ items }) => items.some(({ foodId }) => foodIdPattern.test(foodId))).length;
}

function planFourWeeks(profile) {
  return [0, 7, 14, 21].flatMap((dayCount) =>
    planWeekMeals({ profile, today: addDays(TODAY, dayCount) }),
  );
}

for (const menuStyle of MENU_STYLES) {
  for (const diet of ['omnivore', 'vegetarian', 'vegan']) {
    for (const targets of [SMALL_TARGETS, buildTargets(), LARGE_TARGETS]) {
      test(`meets ${targets.kcal} kcal and its macros on each day of a ${menuStyle} ${diet} week`, () => {
        const meals = planWeekMeals({
          targets,
          profile: { menuStyle, dietExclusions: DIET_PRESETS[diet] },
        });

        assert.equal(listDays(meals).filter(isDayOnTarget).length, 7);
      });
    }
  }

  test(`meets the kcal of a ${menuStyle} week under every exclusion`, () => {
    const meals = planWeekMeals({ profile: { menuStyle, dietExclusions: DIET_EXCLUSIONS } });

    assert.equal(listDays(meals).filter(isDayOnKcal).length, 7);
  });

  const monthMeals = planFourWeeks({ menuStyle });

  test(`serves an omnivore no meat substitute in four ${menuStyle} weeks`, () => {
    assert.equal(countMealsWith(monthMeals, /tofu|tempeh|wheat-gluten|soy-mince/), 0);
  });

  test(`serves rice with at most 20 of 56 ${menuStyle} mains`, () => {
    assert.ok(countMealsWith(monthMeals, /rice-cooked/) <= 20);
  });

  test(`serves a favorite in most of four ${menuStyle} weeks`, () => {
    const meals = planFourWeeks({ menuStyle, favoriteRecipeIds: ['harissa-tofu-with-couscous'] });

    assert.ok(listRecipeIds(meals).filter((id) => id === 'harissa-tofu-with-couscous').length >= 3);
  });
}

test('serves at most 300 g of rice at 2,759 kcal', () => {
  const riceItems = listItems(planFourWeeks({ menuStyle: 'varied' })).filter(
    ({ foodId }) => foodId === 'white-rice-cooked',
  );

  assert.ok(Math.max(...riceItems.map(({ grams }) => grams)) <= 300);
});

test('serves at most 350 g of a grain as leftovers on a much larger day', () => {
  const batch = { id: `${TODAY}/dinner` };
  const items = buildMealItems({ 'chicken-breast-cooked': 120, 'white-rice-cooked': 340 });
  const meals = [
    buildMeal({ slot: 'dinner', items, batch }),
    buildMeal({ date: '2027-01-05', items, batch }),
  ].map((meal) => ({ ...meal, menuRule: 'batch' }));
  const tuesdayTargets = {
    ...LARGE_TARGETS,
    id: '2027-01-05',
    effectiveDate: '2027-01-05',
    kcal: 6400,
    carbsG: 1240,
  };

  const leftovers = planWeekMeals({ meals, targetsList: [LARGE_TARGETS, tuesdayTargets] })[5];

  assert.equal(leftovers.items.find(({ foodId }) => foodId === 'white-rice-cooked').grams, 350);
});

for (const dietExclusions of [[], DIET_PRESETS.vegan, DIET_EXCLUSIONS]) {
  const variedMeals = planWeekMeals({ profile: { menuStyle: 'varied', dietExclusions } });

  test(`serves at least 14 dishes in a varied week under ${dietExclusions.length} exclusions`, () => {
    assert.ok(new Set(listRecipeIds(variedMeals)).size >= 14);
  });

  test(`serves no varied dish on two days running under ${dietExclusions.length} exclusions`, () => {
    const recipeIdsByDay = listDays(variedMeals).map(listRecipeIds);

    const repeats = recipeIdsByDay
      .slice(1)
      .flatMap((ids, index) => ids.filter((id) => recipeIdsByDay[index].includes(id)));

    assert.deepEqual(repeats, []);
  });

  test(`takes at most 15 minutes for a quick dish under ${dietExclusions.length} exclusions`, () => {
    const meals = planWeekMeals({ profile: { menuStyle: 'quick', dietExclusions } });

    assert.ok(meals.every(({ recipeId }) => findRecipe(recipeId).minutes <= 15));
  });
}

test('needs at most 45 groceries for a varied week', () => {
  const meals = planWeekMeals({ profile: { menuStyle: 'varied' } });

  assert.ok(measureCooking(meals).groceryCount <= 45);
});

test('serves no excluded food under any exclusions', () => {
  fc.assert(
    fc.property(
      fc.subarray(DIET_EXCLUSIONS),
      anyStyle,
      anySaturday,
      fc.boolean(),
      (dietExclusions, menuStyle, today, hasRace) => {
        const raceGoal = hasRace ? { distance: 'marathon', date: addDays(today, 1) } : null;
        const profile = { dietExclusions, menuStyle, raceGoal, pinnedBreakfastId: 'berry-oats' };
        return listItems(planWeekMeals({ targets: LARGE_TARGETS, profile, today }))
          .flatMap((item) => findFood(item.foodId).tags)
          .every((tag) => !dietExclusions.includes(tag));
      },
    ),
    { numRuns: 50 },
  );
});

test('serves no disliked food, however many there are', () => {
  const foodIds = new Set(
    RECIPES.flatMap(({ ingredients }) => ingredients.map(({ foodId }) => foodId)),
  );
  const anyDislikes = fc.subarray([...foodIds]);

  fc.assert(
    fc.property(
      anyDislikes,
      fc.subarray(DIET_EXCLUSIONS),
      anyStyle,
      (dislikedFoodIds, dietExclusions, menuStyle) =>
        listItems(
          planWeekMeals({
            profile: { dietExclusions, dislikedFoodIds, menuStyle },
            today: SATURDAY,
          }),
        ).every((item) => !dislikedFoodIds.includes(item.foodId) && item.grams > 0),
    ),
    { numRuns: 30 },
  );
});

test('serves no canned lentils to an athlete who dislikes cooked ones', () => {
  const meals = planFourWeeks({
    dietExclusions: DIET_EXCLUSIONS,
    dislikedFoodIds: ['lentils-cooked'],
  });

  assert.equal(countMealsWith(meals, /lentils/), 0);
});

test('serves whole eggs', () => {
  const meals = planFourWeeks({ menuStyle: 'varied', dietExclusions: DIET_PRESETS.vegetarian });

  const remainders = listItems(meals)
    .filter((item) => item.foodId === 'egg')
    .map((item) => item.grams % 50);

  assert.deepEqual(new Set(remainders), new Set([0]));
});

test('serves protein powder in at most one meal a day', () => {
  const meals = planWeekMeals({
    targets: SMALL_TARGETS,
    profile: { dietExclusions: DIET_PRESETS.vegan },
  });

  const powderCounts = listDays(meals).map((day) => countMealsWith(day, /protein-powder/));

  assert.equal(Math.max(...powderCounts), 1);
});

test('serves a pinned breakfast every day', () => {
  const meals = planWeekMeals({
    meals: planWeekMeals(),
    profile: { pinnedBreakfastId: 'shakshuka' },
  });

  const breakfasts = meals.filter(({ slot }) => slot === 'breakfast');

  assert.deepEqual(new Set(listRecipeIds(breakfasts)), new Set(['shakshuka']));
});

test('names what a day misses', () => {
  const totals = { kcal: 2900, proteinG: 120, carbsG: 410, fatG: 64 };

  assert.deepEqual(listMenuMisses(totals, buildTargets()).map(formatMenuMiss), [
    '141 kcal over',
    '24 g short on protein',
  ]);
});

test('replans nothing of a varied week that was stored without menu rules', () => {
  const profile = { menuStyle: 'varied' };
  const meals = planWeekMeals({ profile }).map((meal) => ({ ...meal, menuRule: null }));

  assert.deepEqual(listPlannedMeals({ meals, profile }), []);
});

for (const menuStyle of MENU_STYLES) {
  const buildLongRun = (date) => ({ weekId: TODAY, date, focus: 'long', state: 'planned' });
  const profile = { menuStyle };
  const meals = planWeekMeals({ profile, sessions: [buildLongRun(SUNDAY)] });
  const refittedMeals = planWeekMeals({
    profile,
    meals,
    sessions: [buildLongRun(FRIDAY)],
    today: FRIDAY,
  });

  test(`moves a ${menuStyle} menu's calories with a long run that is done early`, () => {
    assert.ok(sumBy(listItems(listDays(refittedMeals)[4]), ({ kcal }) => kcal) > 2950);
  });

  test(`keeps the ${menuStyle} dishes when only their portions must change`, () => {
    assert.deepEqual(listRecipeIds(refittedMeals), listRecipeIds(meals));
  });
}

test('replans neither a checked nor an edited meal', () => {
  const meals = [
    buildMeal({ date: SUNDAY, slot: 'lunch', checked: true }),
    buildMeal({ date: SUNDAY, slot: 'dinner', isEdited: true }),
  ];

  const replanned = listPlannedMeals({
    meals,
    profile: { dietExclusions: ['meat'] },
    today: SUNDAY,
  });

  assert.deepEqual(
    replanned.map((meal) => meal.slot),
    ['breakfast', 'snack'],
  );
});

test('replaces a dish that has a newly disliked food', () => {
  const meals = planWeekMeals();

  const replanned = planWeekMeals({
    meals,
    profile: { dislikedFoodIds: [meals[0].items[0].foodId] },
  });

  assert.notEqual(replanned[0].recipeId, meals[0].recipeId);
});
