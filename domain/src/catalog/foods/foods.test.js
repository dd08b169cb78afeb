import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DIET_EXCLUSIONS } from '../../profile/profileOptions.js';
import { FOODS, findFood, searchFoods } from './index.js';

function listFoodIds(isMatch) {
  return FOODS.filter(isMatch).map((food) => food.id);
}

test('has at least 400 foods', () => {
  assert.ok(FOODS.length >= 400);
});

for (const field of ['id', 'name', 'ndbNumber']) {
  test(`gives each food its own ${field}`, () => {
    assert.equal(new Set(FOODS.map((food) => food[field])).size, FOODS.length);
  });
}

test('uses only diet exclusions as tags', () => {
  const hasUnknownTag = (food) => food.tags.some((tag) => !DIET_EXCLUSIONS.includes(tag));

  assert.deepEqual(listFoodIds(hasUnknownTag), []);
});

test('tags all pork as meat', () => {
  const lacksMeatTag = (food) => food.tags.includes('pork') && !food.tags.includes('meat');

  assert.deepEqual(listFoodIds(lacksMeatTag), []);
});

test('names a catalog food as the one to buy', () => {
  const hasUnknownPurchase = (food) => food.purchaseFoodId && !findFood(food.purchaseFoodId);

  assert.deepEqual(listFoodIds(hasUnknownPurchase), []);
});

const HIDDEN_ALLERGEN_CASES = [
  ['soy-sauce', 'gluten'],
  ['hummus', 'sesame'],
  ['pesto', 'treeNut'],
  ['mayonnaise', 'egg'],
  ['worcestershire-sauce', 'fish'],
];

for (const [foodId, tag] of HIDDEN_ALLERGEN_CASES) {
  test(`tags ${foodId} with ${tag}`, () => {
    assert.ok(findFood(foodId).tags.includes(tag));
  });
}

const SEARCH_CASES = [
  ['apple', 'Apple'],
  ['jalapeno', 'Jalapeño'],
  ['yoghurt', 'Yogurt, plain'],
  ['eggs', 'Egg'],
  ['chicken', 'Chicken breast, cooked'],
  ['rice', 'White rice, cooked'],
  ['tofu', 'Firm tofu'],
  ['courgette', 'Zucchini'],
  ['brocolli', 'Broccoli'],
  ['bananna', 'Banana'],
  ['white rcie', 'White rice, cooked'],
  ['olivr oil', 'Olive oil'],
  ['tmoato', 'Tomato'],
  ['pesto sauce', 'Pesto'],
  ['feta cheese', 'Feta'],
  ['naan bread', 'Naan'],
];

for (const [query, expectedName] of SEARCH_CASES) {
  test(`finds ${expectedName} first for "${query}"`, () => {
    assert.equal(searchFoods(query)[0].name, expectedName);
  });
}

for (const query of ['paneer', 'latte', 'oat milk', 'udon', 'unicorn steak']) {
  test(`offers no other food for "${query}"`, () => {
    assert.deepEqual(searchFoods(query), []);
  });
}
