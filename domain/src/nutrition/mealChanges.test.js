import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { buildMeal, buildMealItems } from '@kilomile/test/factories/meals.js';
import { buildMenuInputs, planWeekMeals } from '@kilomile/test/factories/menus.js';
import { findFood } from '../catalog/foods/index.js';
import { RECIPES } from '../catalog/recipes/index.js';
import { replaceMenuDish } from '../menus/dishChoices.js';
import { addMealFood, calculateShareKcal, removeMealFood, swapMealFood } from './mealChanges.js';
import { createQuickItem, sumNutrients } from './mealItems.js';

const WEEK_MEALS = planWeekMeals();
const LUNCH_SHARE_KCAL = 828;

function assertNearShare(items) {
  const { kcal } = sumNutrients(items);
  assert.ok(
    Math.abs(kcal / LUNCH_SHARE_KCAL - 1) <= 0.05,
    `kcal must be within 5% of 828, received ${kcal}`,
  );
}

function planLunch({ id }) {
  return replaceMenuDish(
    buildMenuInputs({ date: TODAY, slot: 'lunch', recipeId: id, meals: WEEK_MEALS }),
  )[0];
}

function swapChickenForTofu(meal, grams) {
  return swapMealFood({
    meal,
    shareKcal: LUNCH_SHARE_KCAL,
    foodId: meal.items[0].foodId,
    food: findFood('firm-tofu'),
    grams,
  });
}

for (const recipe of RECIPES.filter(({ ingredients }) =>
  ingredients[0].foodId.startsWith('chicken'),
)) {
  test(`keeps the kcal of ${recipe.id} with tofu for chicken`, () => {
    assertNearShare(swapChickenForTofu(planLunch(recipe)));
  });
}

test('serves at most 250 g of tofu for any amount of chicken', () => {
  const meal = buildMeal({
    items: buildMealItems({ 'chicken-breast-cooked': 400, 'white-rice-cooked': 130 }),
  });

  assert.equal(swapChickenForTofu(meal)[0].grams, 250);
});

test('uses the grams that a swap names', () => {
  assert.equal(swapChickenForTofu(buildMeal(), 123)[0].grams, 123);
});

test('returns to the share after an edit took the meal far from it', () => {
  const meal = buildMeal({
    items: buildMealItems({ 'chicken-breast-cooked': 100, 'white-rice-cooked': 900 }),
  });

  assertNearShare(swapChickenForTofu(meal));
});

test('keeps a quick entry through a swap', () => {
  const quickItem = createQuickItem({ kcal: 100 });
  const meal = buildMeal({ items: [...buildMeal().items, quickItem] });

  assert.deepEqual(swapChickenForTofu(meal).at(-1), quickItem);
});

test('makes room for an added food', () => {
  assertNearShare(
    addMealFood({ meal: buildMeal(), shareKcal: LUNCH_SHARE_KCAL, food: findFood('avocado') }),
  );
});

test('makes up for a removed food', () => {
  assertNearShare(
    removeMealFood({ meal: buildMeal(), shareKcal: LUNCH_SHARE_KCAL, foodId: 'olive-oil' }),
  );
});

// The lunch has 390 kcal, and its share of the 2,000 kcal target is 600.
for (const [title, eatenKcal, expectedKcal] of [
  ['keeps the size of a meal that was reduced after a large extra', 1600, 390],
  ['returns a reduced meal to its share when the day has room for it', 1400, 600],
]) {
  test(title, () => {
    const meal = buildMeal({ items: buildMealItems({ 'white-rice-cooked': 300 }) });
    const items = [createQuickItem({ kcal: eatenKcal })];
    const meals = [meal, buildMeal({ slot: 'extras', items, checked: true })];

    assert.equal(calculateShareKcal({ meal, meals, targets: { kcal: 2000 } }), expectedKcal);
  });
}
