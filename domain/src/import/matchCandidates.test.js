import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMatchCandidates } from './matchCandidates.js';

const MATCH = { sourceName: 'Leg Press by the window', repUnit: 'rep', exerciseId: null };

function listCandidateIds(match, query = '') {
  return listMatchCandidates(match, { query, customExercises: {} }).map(({ id }) => id);
}

test('offers the name that shares the most words first', () => {
  assert.equal(listCandidateIds(MATCH)[0], 'leg-press');
});

test('offers the current match before similar names', () => {
  assert.equal(listCandidateIds({ ...MATCH, exerciseId: 'hack-squat' })[0], 'hack-squat');
});

test('offers no timed exercise for sets of reps', () => {
  assert.equal(listCandidateIds(MATCH, 'plank').includes('plank'), false);
});
