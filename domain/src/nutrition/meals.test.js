import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMeal, buildMealItems } from '@kilomile/test/factories/meals.js';
import { findRecipe } from '../catalog/recipes/index.js';
import { sumNutrients } from './mealItems.js';
import { findNextMeal, isDayOfMealsComplete, splitRecipeItems, sumMealNutrients } from './meals.js';

const LUNCH = buildMeal({ checked: true });
const DINNER = buildMeal({ slot: 'dinner', checked: true });

test('sums the nutrients of a meal’s items', () => {
  const items = buildMealItems({ 'chicken-breast-cooked': 100, 'olive-oil': 10 });

  assert.deepEqual(sumNutrients(items), { kcal: 253, proteinG: 31, carbsG: 0, fatG: 13.6 });
});

const COMPLETION_CASES = [
  ['a checked lunch and dinner complete a day', [LUNCH, DINNER], true],
  ['an unchecked meal keeps a day open', [buildMeal(), DINNER], false],
  [
    'an empty meal does not keep a day open',
    [LUNCH, buildMeal({ slot: 'snack', items: [] }), DINNER],
    true,
  ],
  [
    'a day without dinner is not complete',
    [buildMeal({ slot: 'breakfast', checked: true }), LUNCH],
    false,
  ],
  [
    'a skipped meal does not keep a day open',
    [LUNCH, buildMeal({ slot: 'snack', isSkipped: true }), DINNER],
    true,
  ],
  [
    'extras are not one of the day’s meals',
    [DINNER, buildMeal({ slot: 'extras', checked: true })],
    false,
  ],
  ['dinner alone does not complete a day', [DINNER], false],
];

for (const [title, meals, expected] of COMPLETION_CASES) {
  test(title, () => {
    assert.equal(isDayOfMealsComplete(meals), expected);
  });
}

test('counts nothing of a skipped meal', () => {
  assert.equal(sumMealNutrients([DINNER, buildMeal({ isSkipped: true })]).kcal, 824);
});

test('passes over an unchecked breakfast for the next meal once lunch is eaten', () => {
  const meals = [buildMeal({ slot: 'breakfast' }), LUNCH, buildMeal({ slot: 'snack' })];

  assert.equal(findNextMeal(meals).slot, 'snack');
});

test('pairs a swapped-in food with the ingredient that it replaces', () => {
  const items = [...buildMealItems({ egg: 100 }, 'assistant'), ...buildMeal().items.slice(1)];

  const [{ food, item }] = splitRecipeItems(findRecipe('chicken-rice-bowl'), items).substitutions;

  assert.deepEqual([food.name, item.food], ['Chicken breast, cooked', 'Egg']);
});
