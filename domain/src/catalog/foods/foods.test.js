import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isFoodAllowed } from '../../nutrition/exclusions.js';
import { formatPortionCount } from '../../nutrition/portionText.js';
import { DIET_EXCLUSIONS } from '../../profile/profileOptions.js';
import { FOODS, findFood, searchFoods } from './index.js';

function listFoodIds(isMatch) {
  return FOODS.filter(isMatch).map((food) => food.id);
}

test('has at least 1,400 foods', () => {
  assert.ok(FOODS.length >= 1400);
});

for (const field of ['id', 'name']) {
  test(`gives each food its own ${field}`, () => {
    assert.equal(new Set(FOODS.map((food) => food[field])).size, FOODS.length);
  });
}

test('gives each food its own USDA code', () => {
  assert.equal(new Set(FOODS.map((food) => food.ndbNumber ?? food.fnddsCode)).size, FOODS.length);
});

test('gives each food possible figures', () => {
  const isPossible = ({ kcal, proteinG, carbsG, fatG, fibreG }) =>
    kcal <= 902 && proteinG + carbsG + fatG <= 100.5 && fibreG <= carbsG;

  assert.deepEqual(
    listFoodIds((food) => !isPossible(food)),
    [],
  );
});

test('offers no amount of a food twice', () => {
  const hasRepeatedOption = (food) => {
    const labels = food.portions.map((portion) => formatPortionCount(1, portion));
    return new Set(labels).size < labels.length;
  };

  assert.deepEqual(listFoodIds(hasRepeatedOption), []);
});

test('finds a logging food by its id', () => {
  const { name, kcal, tags, portions } = findFood('usda-92101900');

  assert.deepEqual(
    [name, kcal, tags, portions[0]],
    ['Latte', 43, ['dairy'], { label: 'fl oz', unitCount: 16, grams: 480 }],
  );
});

test('allows no food with unknown allergens in a menu', () => {
  assert.equal(isFoodAllowed(searchFoods('pad thai')[0], {}), false);
});

for (const [dislikedFoodId, foodId, expected] of [
  ['firm-tofu', 'super-firm-tofu', false],
  ['chickpeas-canned', 'chickpeas-cooked', false],
  ['boiled-egg', 'egg', false],
  ['firm-tofu', 'tempeh', true],
]) {
  test(`${expected ? 'allows' : 'leaves out'} ${foodId} when ${dislikedFoodId} is disliked`, () => {
    assert.equal(isFoodAllowed(findFood(foodId), { dislikedFoodIds: [dislikedFoodId] }), expected);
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
  ['olvie oil', 'Olive oil'],
  ['tmoato', 'Tomato'],
  ['pesto sauce', 'Pesto'],
  ['feta cheese', 'Feta'],
  ['naan bread', 'Naan'],
  ['coke', 'Cola'],
  ['Red Bull', 'Energy drink'],
  ['berries', 'Strawberries'],
  ['large latte', 'Latte'],
  ['prawn pad thai', 'Shrimp pad thai'],
  ['oatmeal', 'Oatmeal, made with water'],
  ['porridge', 'Oatmeal, made with water'],
  ['rocket', 'Arugula (rocket)'],
  ['dal', 'Dal'],
  ['red onion', 'Onion'],
  ['tomato basil soup', 'Tomato soup'],
  ['kimchi fried rice', 'Fried rice'],
  ['polenta', 'Polenta, cooked'],
  ['protein shake', 'Protein shake'],
  ['poke bowl', 'Poke bowl'],
  ['buddha bowl', 'Grain bowl'],
];

for (const [query, expectedName] of SEARCH_CASES) {
  test(`finds ${expectedName} first for "${query}"`, () => {
    assert.equal(searchFoods(query)[0].name, expectedName);
  });
}

for (const [query, expectedNames] of [
  ['bagel with cream cheese', ['Bagel', 'Cream cheese']],
  ['avocado toast', ['Avocado', 'Whole-wheat bread']],
  ['beans on toast', ['Baked beans', 'White bread']],
  ['burger and fries', ['Hamburger', 'French fries']],
  ['curry chips', ['French fries', 'Curry sauce']],
  ['Fish & chips', ['Battered fish', 'French fries']],
  [
    'full Irish',
    [
      'Back bacon',
      'Pork sausage, cooked',
      'Fried egg',
      'Black pudding',
      'Baked beans',
      'White bread',
    ],
  ],
  ['katsu curry', ['Breaded chicken fillet', 'Curry sauce', 'White rice, cooked']],
  ['roast dinner', ['Roast beef with gravy', 'Roast potatoes', 'Carrots, cooked']],
  ['spice bag', ['Chicken tenders', 'French fries']],
]) {
  test(`offers the parts of "${query}"`, () => {
    assert.deepEqual(
      searchFoods(query).map(({ name }) => name),
      expectedNames,
    );
  });
}

for (const query of ['unicorn steak', 'horse meat', 'fried banana', 'almond flour']) {
  test(`offers no other food for "${query}"`, () => {
    assert.deepEqual(searchFoods(query), []);
  });
}
