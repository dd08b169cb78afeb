import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDateInTimeZone, isTimeZone } from './timeZones.js';

const OFFSET_CASES = [
  ['GMT+05:30', '2027-01-04T18:29:00Z', '2027-01-04'],
  ['GMT+05:30', '2027-01-04T18:30:00Z', '2027-01-05'],
  ['GMT+0200', '2027-01-04T22:00:00Z', '2027-01-05'],
  ['UTC+3', '2027-01-04T21:00:00Z', '2027-01-05'],
  ['-03:30', '2027-01-04T03:29:00Z', '2027-01-03'],
  ['Etc/GMT+5', '2027-01-04T04:59:00Z', '2027-01-03'],
];

for (const [timeZone, time, expectedDate] of OFFSET_CASES) {
  test(`${time} is on ${expectedDate} in ${timeZone}`, () => {
    assert.equal(getDateInTimeZone(new Date(time), timeZone), expectedDate);
  });
}

const VALIDITY_CASES = [
  ['GMT+05:30', true],
  ['+14:00', true],
  ['GMT+25:00', false],
  ['GMT+05:60', false],
  ['Mars/Olympus', false],
];

for (const [timeZone, isValid] of VALIDITY_CASES) {
  test(`${isValid ? 'accepts' : 'rejects'} the time zone ${timeZone}`, () => {
    assert.equal(isTimeZone(timeZone), isValid);
  });
}
