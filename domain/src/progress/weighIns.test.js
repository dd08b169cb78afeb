import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findContradictingWeighIn, listWeighInMonths } from './weighIns.js';

const MONDAY_WEIGH_IN = { date: '2027-01-04', weightKg: 80 };

for (const [description, date, weightKg, expected] of [
  ['accepts 3 kg more after a day', '2027-01-05', 83, null],
  ['questions 8 kg more after a day', '2027-01-05', 88, MONDAY_WEIGH_IN],
  ['questions 10 kg less a week earlier', '2026-12-28', 70, MONDAY_WEIGH_IN],
  ['accepts 10 kg less after three months', '2027-04-04', 70, null],
  ['questions pounds typed as kilograms after five years', '2032-01-04', 176, MONDAY_WEIGH_IN],
  ['accepts a correction of the only weigh-in by 8 kg', '2027-01-04', 72, null],
  ['questions a jump from the only weigh-in on its own day', '2027-01-04', 180, MONDAY_WEIGH_IN],
]) {
  test(description, () => {
    assert.equal(findContradictingWeighIn({ date, weightKg }, [MONDAY_WEIGH_IN]), expected);
  });
}

test('accepts the correction of a mistyped weigh-in', () => {
  const weighIns = [MONDAY_WEIGH_IN, { date: '2027-01-05', weightKg: 180 }];

  assert.equal(findContradictingWeighIn({ date: '2027-01-05', weightKg: 80.4 }, weighIns), null);
});

test('lists months newest first, with the change across their boundary', () => {
  const months = listWeighInMonths([{ date: '2026-12-28', weightKg: 81.5 }, MONDAY_WEIGH_IN]);

  assert.deepEqual(months, [
    { startDate: '2027-01-01', weighIns: [{ date: '2027-01-04', weightKg: 80, changeKg: -1.5 }] },
    { startDate: '2026-12-01', weighIns: [{ date: '2026-12-28', weightKg: 81.5, changeKg: null }] },
  ]);
});
