import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildCustomFood,
  buildCustomRecipe,
  buildMeal,
  buildMealItems,
} from '@kilomile/test/factories/meals.js';
import { createFoodChoices } from './foodChoices.js';
import { createQuickItem } from './mealItems.js';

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
  customRecipes: [buildCustomRecipe()],
});

function describeChoices(list) {
  return list.map(({ food, grams }) => `${food} ${grams}`);
}

function listRecentNames(items) {
  const recentMeals = [buildMeal({ items })];
  const { recent } = createFoodChoices({ recentMeals, customFoods: [], customRecipes: [] });
  return recent.map((choice) => choice.food);
}

test('lists foods added by hand, newest first, with their last amount', () => {
  assert.deepEqual(describeChoices(choices.recent), ['Apple pie 90', 'Kiwi 70']);
});

test('lists a repeated quick entry once', () => {
  const item = createQuickItem({ name: 'Canteen lunch', kcal: 700 });

  assert.deepEqual(listRecentNames([item, item]), ['Canteen lunch']);
});

test('leaves a deleted custom food out of the recent ones', () => {
  const [item] = buildMealItems({ kiwi: 70 }, 'manual');

  assert.deepEqual(listRecentNames([{ ...item, foodId: 'deleted' }]), []);
});

test('ranks a recent food first', () => {
  assert.equal(choices.searchChoices('app')[0].food, 'Apple pie');
});

test('ranks the exact name above a recent food', () => {
  assert.deepEqual(describeChoices(choices.searchChoices('apple').slice(0, 2)), [
    'Apple 180',
    'Apple pie 90',
  ]);
});

test('finds a custom food with its serving', () => {
  assert.equal(describeChoices(choices.searchChoices('stroop'))[0], 'Stroopwafel 30');
});

test('finds a custom recipe as one serving', () => {
  const [{ food, servingCount, kcal }] = choices.searchChoices('pilaf');

  assert.deepEqual([food, servingCount, kcal], ['My pilaf', 1, 425]);
});
