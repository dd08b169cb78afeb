import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCatalogSearch } from './catalogSearch.js';

const searchCatalog = createCatalogSearch([
  { name: 'Incline bench press', aliases: [] },
  { name: 'Bench press', aliases: ['chest press'] },
  { name: 'Pull-up', aliases: ['chin-up'] },
  { name: 'Farmer’s carry' },
  { name: 'Борщ' },
]);

const FIRST_RESULT_CASES = [
  ['an exact name before a longer one', 'bench press', 'Bench press'],
  ['an alias', 'chest press', 'Bench press'],
  ['the starts of words in any order', 'pre inc', 'Incline bench press'],
  ['a plural without its hyphen', 'pull ups', 'Pull-up'],
  ['a name without its apostrophe', 'farmers carry', 'Farmer’s carry'],
  ['a name in another script', 'борщ', 'Борщ'],
  ['a name without its space', 'benchpress', 'Bench press'],
  ['a name with a misspelled short word', 'pull ap', 'Pull-up'],
  ['one word of a name with transposed letters', 'crary', 'Farmer’s carry'],
  ['a name with two mistakes', 'bensh pres', 'Bench press'],
];

for (const [description, query, expectedName] of FIRST_RESULT_CASES) {
  test(`finds ${description}`, () => {
    assert.equal(searchCatalog(query)[0].name, expectedName);
  });
}

test('finds for a misspelled query all that the correct one finds', () => {
  assert.deepEqual(
    searchCatalog('bnech press').map(({ name }) => name),
    ['Bench press', 'Incline bench press'],
  );
});

for (const query of ['', '  ', '()', 'zzzzzz', 'leg press']) {
  test(`finds nothing for "${query}"`, () => {
    assert.deepEqual(searchCatalog(query), []);
  });
}

test('reads no entry until the first search', (context) => {
  const getName = context.mock.fn(() => 'Row');

  createCatalogSearch([Object.defineProperty({}, 'name', { get: getName })]);

  assert.equal(getName.mock.callCount(), 0);
});
