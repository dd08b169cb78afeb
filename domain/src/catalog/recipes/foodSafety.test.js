import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listSafetyNotes } from './foodSafety.js';

const NOTE_CASES = [
  ['chicken-breast-cooked', /74 °C/],
  ['ground-turkey-cooked', /74 °C/],
  ['lean-ground-beef-cooked', /71 °C/],
  ['pork-tenderloin-cooked', /63 °C.*rest/],
  ['salmon-cooked', /63 °C/],
  ['boiled-egg', /firm/],
  ['white-rice-cooked', /within an hour/],
  ['red-lentils-dry', /10 minutes/],
];

for (const [foodId, expectedPattern] of NOTE_CASES) {
  test(`has a safety note for ${foodId}`, () => {
    assert.match(listSafetyNotes([{ foodId }])[0], expectedPattern);
  });
}

test('has no safety note for foods that are ready to eat', () => {
  const items = [{ foodId: 'sliced-turkey' }, { foodId: 'tuna-canned' }, { foodId: null }];

  assert.deepEqual(listSafetyNotes(items), []);
});
