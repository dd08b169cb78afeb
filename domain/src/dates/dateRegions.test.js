import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatLongDate, formatWeekRange, setDateRegion } from './dateFormats.js';

for (const [regionCode, expected] of [
  ['US', ['Monday, January 4', 'Jan 4 – 10', 'Dec 28 – Jan 3']],
  ['GB', ['Monday 4 January', '4 – 10 Jan', '28 Dec – 3 Jan']],
]) {
  test(`orders the day and the month for the region ${regionCode}`, (context) => {
    context.after(() => setDateRegion(null));

    setDateRegion(regionCode);

    assert.deepEqual(
      [formatLongDate('2027-01-04'), formatWeekRange('2027-01-04'), formatWeekRange('2026-12-28')],
      expected,
    );
  });
}
