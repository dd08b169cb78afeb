import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupSlots, moveSlot, toggleSupersetLink } from './supersets.js';

/** "a bc" is the slot a, and then a superset of b and c. */
function parseSlots(layout) {
  return layout
    .split(' ')
    .flatMap((ids) => [...ids].map((id) => ({ id, supersetId: ids.length > 1 ? ids[0] : null })));
}

function formatSlots(slots) {
  return groupSlots(slots)
    .map((group) => group.map((slot) => slot.id).join(''))
    .join(' ');
}

for (const [layout, index, expectedLayout] of [
  ['a b c', 1, 'a bc'],
  ['ab cd', 1, 'abcd'],
  ['abcd', 1, 'ab cd'],
  ['abc', 0, 'a bc'],
]) {
  test(`toggling the link after index ${index} turns "${layout}" into "${expectedLayout}"`, () => {
    assert.equal(formatSlots(toggleSupersetLink(parseSlots(layout), index)), expectedLayout);
  });
}

for (const [description, index, offset, expectedLayout] of [
  ['a slot past a whole superset', 0, 1, 'bc a d'],
  ['a slot within its superset', 1, 1, 'a cb d'],
  ['a superset along with the slot at its edge', 2, 1, 'a d bc'],
  ['nothing past the start', 0, -1, 'a bc d'],
]) {
  test(`moves ${description}`, () => {
    assert.equal(formatSlots(moveSlot(parseSlots('a bc d'), index, offset)), expectedLayout);
  });
}
