import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { buildMeal, buildTargets } from '@kilomile/test/factories/meals.js';
import fc from 'fast-check';
import { FOODS, findFood } from '../catalog/foods/index.js';
import { addDays, listWeekDates } from '../dates/dates.js';
import { DIET_EXCLUSIONS, DIET_PRESETS } from '../profile/profileOptions.js';
import { sumNutrients } from './mealItems.js';
import { getMealShareKcal, sumMealNutrients } from './meals.js';
import { formatMenuMiss, listMenuMisses } from './menuAccuracy.js';
import { chooseAnotherDish, chooseNewMenu, generateDayMenu, planMenus } from './menus.js';
import { createShoppingList } from './shoppingList.js';

const TARGETS = buildTargets();
const TARGET_CASES = [
  buildTargets({ kcal: 1300, proteinG: 108, carbsG: 120, fatG: 43 }),
  TARGETS,
  buildTargets({ kcal: 4500, proteinG: 198, carbsG: 729, fatG: 88 }),
];
const anyDate = fc.nat(1000).map((dayCount) => addDays(TODAY, dayCount));

function generateWeekMenus({ targets = TARGETS, dietExclusions }) {
  const menus = [];
  for (const date of listWeekDates(TODAY)) {
    menus.push(generateDayMenu({ targets, dietExclusions, date, meals: menus.flat() }));
  }
  return menus;
}

function listItems(meals) {
  return meals.flatMap((meal) => meal.items);
}

function listRecipeIds(meals) {
  return meals.map((meal) => meal.recipeId);
}

function planToday({ meals = [], targets = TARGETS, profile = {} }) {
  return planMenus({
    profile,
    targetsList: [targets],
    sessions: [],
    meals,
    startDate: TODAY,
    endDate: TODAY,
  });
}

/** Returns the recipe of each of `requestCount` successive requests for another snack. */
function requestSnacks({ targets, requestCount }) {
  const meals = planToday({ targets });
  return Array.from({ length: requestCount }, () => {
    meals[2] = chooseAnotherDish({ date: TODAY, slot: 'snack', targets, profile: {}, meals });
    return meals[2].recipeId;
  });
}

for (const diet of ['omnivore', 'vegetarian', 'vegan']) {
  for (const targets of TARGET_CASES) {
    const week = generateWeekMenus({ targets, dietExclusions: DIET_PRESETS[diet] });

    test(`meets ${targets.kcal} kcal and its macros on each ${diet} day of a week`, () => {
      assert.deepEqual(
        week.flatMap((meals) => listMenuMisses(sumMealNutrients(meals), targets)),
        [],
      );
    });

    test(`keeps each ${diet} meal within 5% of its share of ${targets.kcal} kcal`, () => {
      const missesShare = ({ items, slot }) =>
        Math.abs(sumNutrients(items).kcal / getMealShareKcal(targets, slot) - 1) > 0.05;

      assert.deepEqual(listRecipeIds(week.flat().filter(missesShare)), []);
    });
  }
}

for (const dietExclusions of [[], DIET_PRESETS.vegan, DIET_EXCLUSIONS]) {
  const recipeIdsByDay = generateWeekMenus({ dietExclusions }).map(listRecipeIds);

  test(`serves at least 14 dishes a week under ${dietExclusions.length} exclusions`, () => {
    assert.ok(new Set(recipeIdsByDay.flat()).size >= 14);
  });

  test(`serves no dish on two days running under ${dietExclusions.length} exclusions`, () => {
    const repeats = recipeIdsByDay
      .slice(1)
      .flatMap((ids, index) => ids.filter((id) => recipeIdsByDay[index].includes(id)));

    assert.deepEqual(repeats, []);
  });
}

for (const diet of ['omnivore', 'vegan']) {
  test(`needs at most 45 groceries for one ${diet} week`, () => {
    const meals = generateWeekMenus({ dietExclusions: DIET_PRESETS[diet] }).flat();

    const { sections } = createShoppingList(meals);

    assert.ok(sections.flatMap(({ entries }) => entries).length <= 45);
  });
}

test('serves no excluded food under any exclusions', () => {
  fc.assert(
    fc.property(fc.subarray(DIET_EXCLUSIONS), anyDate, (dietExclusions, date) =>
      listItems(generateDayMenu({ targets: TARGET_CASES[2], dietExclusions, date }))
        .flatMap((item) => findFood(item.foodId).tags)
        .every((tag) => !dietExclusions.includes(tag)),
    ),
  );
});

test('serves no disliked food, however many there are', () => {
  const anyDislikes = fc.subarray(
    FOODS.map((food) => food.id),
    { maxLength: 200 },
  );

  fc.assert(
    fc.property(anyDislikes, fc.subarray(DIET_EXCLUSIONS), (dislikedFoodIds, dietExclusions) =>
      listItems(
        generateDayMenu({ targets: TARGETS, dietExclusions, dislikedFoodIds, date: TODAY }),
      ).every((item) => !dislikedFoodIds.includes(item.foodId)),
    ),
    { numRuns: 30 },
  );
});

test('serves whole eggs', () => {
  const meals = generateWeekMenus({ dietExclusions: DIET_PRESETS.vegetarian }).flat();

  const remainders = listItems(meals)
    .filter((item) => item.foodId === 'egg')
    .map((item) => item.grams % 50);

  assert.deepEqual(new Set(remainders), new Set([0]));
});

test('serves protein powder in at most one meal a day', () => {
  const week = generateWeekMenus({ targets: TARGET_CASES[0], dietExclusions: DIET_PRESETS.vegan });

  const powderCounts = week.map(
    (meals) => listItems(meals).filter((item) => item.foodId.endsWith('protein-powder')).length,
  );

  assert.equal(Math.max(...powderCounts), 1);
});

test('names what a day misses', () => {
  const totals = { kcal: 2900, proteinG: 120, carbsG: 410, fatG: 64 };

  assert.deepEqual(listMenuMisses(totals, TARGETS).map(formatMenuMiss), [
    '141 kcal over',
    '24 g short on protein',
  ]);
});

test('replans nothing when nothing changed', () => {
  assert.deepEqual(planToday({ meals: planToday({}) }), []);
});

test('keeps the dishes when only their portions must change', () => {
  const meals = planToday({});

  const replanned = planToday({ meals, targets: buildTargets({ kcal: 2559, carbsG: 352 }) });

  assert.deepEqual(listRecipeIds(replanned), listRecipeIds(meals));
});

test('replans neither a checked nor an edited meal', () => {
  const meals = [
    buildMeal({ slot: 'lunch', checked: true }),
    buildMeal({ slot: 'dinner', isEdited: true }),
  ];

  const replanned = planToday({ meals, profile: { dietExclusions: ['meat'] } });

  assert.deepEqual(
    replanned.map((meal) => meal.slot),
    ['breakfast', 'snack'],
  );
});

test('replaces a dish that has a newly disliked food', () => {
  const meals = planToday({});

  const replanned = planToday({ meals, profile: { dislikedFoodIds: [meals[0].items[0].foodId] } });

  assert.notEqual(replanned[0].recipeId, meals[0].recipeId);
});

test('keeps the day on target with another dish', () => {
  const [breakfast, lunch, snack, dinner] = planToday({});
  const day = {
    date: TODAY,
    targets: TARGETS,
    profile: {},
    meals: [breakfast, lunch, snack, dinner],
  };

  const newLunch = chooseAnotherDish({ ...day, slot: 'lunch' });

  assert.deepEqual(
    listMenuMisses(sumMealNutrients([breakfast, newLunch, snack, dinner]), TARGETS),
    [],
  );
});

test('offers six different snacks in a row on a day that few of them fit', () => {
  const recipeIds = requestSnacks({ targets: TARGET_CASES[0], requestCount: 6 });

  assert.equal(new Set(recipeIds).size, 6);
});

test('gives a new menu none of the dishes of that day or its neighbours', () => {
  const meals = generateWeekMenus({}).slice(0, 3).flat();

  const newMeals = chooseNewMenu({ date: '2027-01-05', targets: TARGETS, profile: {}, meals });

  assert.equal(new Set(listRecipeIds([...meals, ...newMeals])).size, 16);
});

test('avoids the main foods of the day before', () => {
  const meals = planToday({}).map((meal) => ({
    ...meal,
    id: meal.slot,
    date: '2027-01-03',
    recipeId: null,
  }));
  const previousFoodIds = meals.map(({ items }) => items[0].foodId);

  const foodIds = planToday({ meals }).map(({ items }) => items[0].foodId);

  assert.deepEqual(
    foodIds.filter((foodId) => previousFoodIds.includes(foodId)),
    [],
  );
});
