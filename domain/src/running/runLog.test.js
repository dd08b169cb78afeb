import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildDatedSession, buildLoggedRun } from '@kilomile/test/factories/calendar.js';
import { getRunLogDefaults, runLogFormSchema } from './runLog.js';

function validateResult(actualKm, actualSec, distanceUnit = 'km') {
  const values = { actualKm, actualSec, effort: 5, date: DATES.monday, focus: 'easy' };
  return runLogFormSchema.validateSync(values, { context: { distanceUnit } });
}

for (const [actualKm, actualSec, distanceUnit, expectedMessage] of [
  [50, 1500, 'km', /^0:30 \/km is faster than the world record/],
  [5, 9000, 'km', /^30:00 \/km is slower than a stroll/],
  [16.09344, 600, 'mi', /^1:00 \/mi is faster than the world record/],
  [0, 1500, 'km', /^Distance can be 0.1 km to 250 km/],
]) {
  test(`rejects ${actualKm} km in ${actualSec} s with a message in ${distanceUnit}`, () => {
    assert.throws(() => validateResult(actualKm, actualSec, distanceUnit), {
      message: expectedMessage,
    });
  });
}

for (const [actualKm, actualSec] of [
  [42.195, 7300],
  [2, 2400],
]) {
  test(`accepts ${actualKm} km in ${actualSec} s`, () => {
    assert.doesNotThrow(() => validateResult(actualKm, actualSec));
  });
}

for (const [title, date, expectedDate] of [
  ['a missed run on its own day', DATES.monday, '2027-01-04'],
  ['a future run today', DATES.friday, '2027-01-05'],
]) {
  test(`dates ${title}`, () => {
    assert.equal(
      getRunLogDefaults({ session: buildDatedSession('easy', date) }, { today: DATES.tuesday })
        .date,
      expectedDate,
    );
  });
}

test('prefills a correction with the logged result', () => {
  const run = buildLoggedRun({ distanceKm: 5, durationSec: 1700 });

  assert.deepEqual(getRunLogDefaults(run, { today: DATES.tuesday }), {
    actualKm: 5,
    actualSec: 1700,
    effort: 4,
    date: '2027-01-04',
    focus: 'easy',
    note: null,
  });
});

for (const [focus, distanceKm, expectedKm] of [
  ['long', 23.69, 23.7],
  ['tempo', 2.04, 2.04],
  ['race', 21.0975, 21.0975],
]) {
  test(`prefills a ${focus} target of ${distanceKm} km as ${expectedKm} km`, () => {
    const session = { focus, runTarget: { distanceKm } };

    assert.equal(getRunLogDefaults({ session }, { distanceUnit: 'km' }).actualKm, expectedKm);
  });
}
