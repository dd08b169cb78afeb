import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMonthRows } from './dates.js';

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
