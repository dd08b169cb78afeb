import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EXERCISES, searchExercises } from './index.js';

for (const [query, expectedId] of [
  ['squat', 'back-squat'],
  ['deadlift', 'deadlift'],
  ['RDL', 'romanian-deadlift'],
  ['db rdls', 'dumbbell-romanian-deadlift'],
  ['seated OHP', 'seated-barbell-press'],
  ['db hammer curl', 'hammer-curl'],
  ['barbell bicep curl', 'barbell-curl'],
  ['curl dumbbell', 'dumbbell-curl'],
  ['single arm pulldown', 'one-arm-lat-pulldown'],
  ['diamond pushups', 'diamond-push-up'],
  ['press-up', 'push-up'],
  ['weighted chin up', 'chin-up'],
  ['romainian deadlift', 'romanian-deadlift'],
  ['decline db press', 'decline-dumbbell-press'],
  ['incline db press', 'incline-dumbbell-press'],
  ['adduction', 'machine-hip-adduction'],
  ['abduction', 'machine-hip-abduction'],
  ['high pull', 'high-pull'],
  ['seated leg raise', 'seated-leg-raise'],
  ['smith rdl', 'smith-machine-romanian-deadlift'],
]) {
  test(`ranks ${expectedId} first for "${query}"`, () => {
    assert.equal(searchExercises(query)[0].id, expectedId);
  });
}

for (const query of ['decline fly', 'band adduction', 'internal rotation', 'reverse nordic', '']) {
  test(`finds no exercise for "${query}"`, () => {
    assert.deepEqual(searchExercises(query), []);
  });
}

test('ranks every exercise first for its own name and aliases', () => {
  const misrankedPhrases = EXERCISES.flatMap(({ id, name, aliases }) =>
    [name, ...aliases].filter((phrase) => searchExercises(phrase)[0]?.id !== id),
  );

  assert.deepEqual(misrankedPhrases, []);
});
