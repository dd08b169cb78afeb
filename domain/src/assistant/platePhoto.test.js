import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePhotoItems } from './platePhoto.js';

const SAUCE = { food: 'herb sauce', grams: 25, kcal: 85, proteinG: 0.5, carbsG: 2, fatG: 8.5 };

test('replaces the model’s figures with the catalog’s for a known food', () => {
  const [item] = parsePhotoItems({
    items: [{ ...SAUCE, food: 'steamed white rice', grams: 200, kcal: 300 }],
  });

  assert.deepEqual([item.food, item.kcal], ['White rice, cooked', 260]);
});

for (const food of ['oats', 'oatmeal', 'dal', 'polenta', 'protein shake']) {
  test(`does not give 250 g of ${food} the figures of its dry ingredient`, () => {
    const [item] = parsePhotoItems({ items: [{ ...SAUCE, food, grams: 250, kcal: 200 }] });

    assert.ok(item.kcal <= 270, `received ${item.kcal} kcal of ${item.food}`);
  });
}

test('keeps the model’s figures when the catalog’s are far from them', () => {
  const [item] = parsePhotoItems({
    items: [{ ...SAUCE, food: 'broccoli', grams: 200, kcal: 250 }],
  });

  assert.deepEqual([item.foodId, item.kcal], [null, 250]);
});

test('keeps the model’s figures for a food that the catalog lacks', () => {
  assert.deepEqual(parsePhotoItems({ items: [SAUCE] }), [
    { ...SAUCE, foodId: null, food: 'Herb sauce', source: 'photo' },
  ]);
});

for (const fields of [
  { grams: 7500 },
  { grams: 0 },
  { kcal: 900 },
  { fatG: -1 },
  { proteinG: 30 },
]) {
  test(`drops a photo item with ${JSON.stringify(fields)}`, () => {
    assert.deepEqual(parsePhotoItems({ items: [{ ...SAUCE, ...fields }] }), []);
  });
}

test('rejects a photo result that is off-schema', () => {
  assert.equal(parsePhotoItems({ foods: ['rice'] }), null);
});
