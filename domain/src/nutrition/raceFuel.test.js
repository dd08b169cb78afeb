import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { buildMarathonSession, buildMeal, buildMealItems } from '@kilomile/test/factories/meals.js';
import { findRaceFuel, sumPlannedNutrients } from './raceFuel.js';

const RACE = buildMarathonSession(TODAY);
const TARGETS = { raceFuel: findRaceFuel([RACE], TODAY) };

function buildExtras(gramsByFoodId) {
  return buildMeal({ slot: 'extras', checked: true, items: buildMealItems(gramsByFoodId) });
}

test('takes ten gels of 32 g on a four-hour race', () => {
  const { food, grams, kcal } = findRaceFuel([RACE], TODAY);

  assert.deepEqual([food, grams, kcal], ['Energy gel', 320, 906]);
});

for (const [description, changes] of [
  ['a skipped race', { state: 'skipped' }],
  ['a race of an hour', { runTarget: { durationMin: 60 } }],
  ['a race on another day', { date: '2027-01-05' }],
]) {
  test(`plans no gels for ${description}`, () => {
    assert.equal(findRaceFuel([{ ...RACE, ...changes }], TODAY), null);
  });
}

for (const [title, gramsByFoodId, expectedKcal] of [
  ['plans the gels beside an extra banana', { banana: 100 }, 995],
  ['counts the logged gels in place of the planned ones', { 'usda-19350': 100 }, 283],
]) {
  test(title, () => {
    assert.equal(sumPlannedNutrients([buildExtras(gramsByFoodId)], TARGETS).kcal, expectedKcal);
  });
}
