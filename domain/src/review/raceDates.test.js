import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRaceGoalSchema } from './raceDates.js';

const DATE_CASES = [
  { date: '2027-01-04', isValid: false },
  { date: '2027-01-05', isValid: true },
  { date: '2028-07-04', isValid: true },
  { date: '2028-07-05', isValid: false },
];

for (const { date, isValid } of DATE_CASES) {
  test(`${isValid ? 'accepts' : 'rejects'} a race on ${date} when chosen on 2027-01-04`, () => {
    assert.equal(
      createRaceGoalSchema('2027-01-04').isValidSync({ distance: 'tenK', date }),
      isValid,
    );
  });
}
