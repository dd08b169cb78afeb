import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCatalogSearch } from './catalogSearch.js';

const searchCatalog = createCatalogSearch(
  [
    { name: 'Incline bench press', aliases: [] },
    { name: 'Bench press', aliases: ['chest press'] },
    { name: 'Pull-up', aliases: ['chin-up'] },
    { name: 'Farmer’s carry' },
    { name: 'Борщ' },
    { name: 'Dumbbell deadlift', aliases: ['suitcase raise', 'floor pull'] },
  ],
  { synonymGroups: [['db', 'dumbbell']], optionalWords: ['heavy'] },
);

const FIRST_RESULT_CASES = [
  ['an exact name before a longer one', 'bench press', 'Bench press'],
  ['an alias', 'chest press', 'Bench press'],
  ['the starts of words in any order', 'pre inc', 'Incline bench press'],
  ['a plural without its hyphen', 'pull ups', 'Pull-up'],
  ['a name without its apostrophe', 'farmers carry', 'Farmer’s carry'],
  ['a name in another script', 'борщ', 'Борщ'],
  ['a name without its space', 'benchpress', 'Bench press'],
  ['a name with an extra space', 'dead lifts dumbbell', 'Dumbbell deadlift'],
  ['a synonym', 'db deadlift', 'Dumbbell deadlift'],
  ['a name with a number and an optional word', '3 heavy pull ups', 'Pull-up'],
  ['a name with stop words', 'deadlift with a dumbbell', 'Dumbbell deadlift'],
  ['one word of a name with transposed letters', 'crary', 'Farmer’s carry'],
  ['a name with two mistakes', 'bnech pres', 'Bench press'],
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

for (const query of [
  '',
  '  ',
  '()',
  'zzzzzz',
  'leg press',
  'decline bench press',
  'suitcase pull',
]) {
  test(`finds nothing for "${query}"`, () => {
    assert.deepEqual(searchCatalog(query), []);
  });
}

for (const [description, query, expectedNames] of [
  ['a kind of the food before a dish made of it', 'rice', ['Brown rice', 'Rice cakes']],
  ['compounds that end in the kind', 'berries', ['Strawberries']],
  ['the words in their order first', 'milk chocolate', ['Milk chocolate', 'Chocolate milk']],
]) {
  test(`lists ${description}`, () => {
    const names = [
      'Rice cakes',
      'Licorice',
      'Brown rice',
      'Strawberries',
      'Chocolate milk',
      'Milk chocolate',
    ];

    const matches = createCatalogSearch(names.map((name) => ({ name })))(query);

    assert.deepEqual(
      matches.map(({ name }) => name),
      expectedNames,
    );
  });
}

test('reads no entry until the first search', (context) => {
  const getName = context.mock.fn(() => 'Row');

  createCatalogSearch([Object.defineProperty({}, 'name', { get: getName })]);

  assert.equal(getName.mock.callCount(), 0);
});
