import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRaceGoalSchema, listMonthRows } from './raceDates.js';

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

test('starts a month on its weekday', () => {
  const [firstRow] = listMonthRows('2027-01-01');

  assert.deepEqual(firstRow, [null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

const ROW_CASES = [
  { firstDate: '2027-02-01', rowCount: 4 },
  { firstDate: '2027-05-01', rowCount: 6 },
];

for (const { firstDate, rowCount } of ROW_CASES) {
  test(`gives the month from ${firstDate} ${rowCount} rows`, () => {
    assert.equal(listMonthRows(firstDate).length, rowCount);
  });
}
