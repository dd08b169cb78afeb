import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMeal, buildMealItems } from '@kilomile/test/factories/meals.js';
import { replayOperations } from '../operations/batches.js';
import { createRecordSet, createUpserts } from '../records/records.js';
import { listMenuUndoOperations } from './mealLogging.js';

const LUNCH = buildMeal();
const OTHER_DISH = { recipeId: 'red-lentil-dal', items: buildMealItems({ 'red-lentils-dry': 90 }) };

function undoMenuChange(newLunch) {
  const records = createRecordSet(createUpserts({ meal: [newLunch] }));
  const operations = listMenuUndoOperations({ [LUNCH.id]: LUNCH }, records.meal);
  return replayOperations(operations, records).meal[LUNCH.id];
}

test('restores the dish that a menu request replaced', () => {
  assert.deepEqual(undoMenuChange(buildMeal(OTHER_DISH)), LUNCH);
});

test('keeps a meal that another phone logged during a menu request', () => {
  const loggedLunch = buildMeal({ ...OTHER_DISH, checked: true });

  assert.deepEqual(undoMenuChange(loggedLunch), loggedLunch);
});
