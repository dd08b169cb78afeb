import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCustomFood, buildMeal, buildMealItems } from '@kilomile/test/factories/meals.js';
import { createFoodChoices } from './foodChoices.js';

const choices = createFoodChoices({
  recentMeals: [
    buildMeal({ date: '2027-01-03', items: buildMealItems({ 'apple-pie': 90 }, 'manual') }),
    buildMeal({
      date: '2027-01-01',
      items: buildMealItems({ 'apple-pie': 200, kiwi: 70 }, 'manual'),
    }),
    buildMeal(),
  ],
  customFoods: [buildCustomFood()],
});

function describeChoices(list) {
  return list.map(({ food, grams }) => `${food.name} ${grams}`);
}

test('lists foods added by hand, newest first, with their last amount', () => {
  assert.deepEqual(describeChoices(choices.recent), ['Apple pie 90', 'Kiwi 70']);
});

test('ranks a recent food first', () => {
  assert.equal(choices.searchChoices('app')[0].food.name, 'Apple pie');
});

test('ranks the exact name above a recent food', () => {
  assert.deepEqual(describeChoices(choices.searchChoices('apple').slice(0, 2)), [
    'Apple 180',
    'Apple pie 90',
  ]);
});

test('finds a custom food with its serving', () => {
  assert.deepEqual(describeChoices(choices.searchChoices('stroop')), ['Stroopwafel 30']);
});
