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

const MESSAGE_CASES = [
  { title: 'a past date', changes: { date: '2026-12-20' }, message: /^That day has passed/ },
  {
    title: '1:50 typed as minutes and seconds',
    changes: { goalTimeSec: 110 },
    message: /^1:50 would beat the world record/,
  },
  {
    title: '25 minutes typed as hours',
    changes: { distance: 'fiveK', goalTimeSec: 25 * 3600 },
    message: /^25:00:00 is slower than walking/,
  },
  { title: 'text for a goal time', changes: { goalTimeSec: NaN }, message: /in numbers/ },
];

for (const { title, changes, message } of MESSAGE_CASES) {
  test(`names the cause for ${title}`, () => {
    const raceGoal = { distance: 'halfMarathon', date: '2027-04-11', ...changes };

    assert.throws(() => createRaceGoalSchema('2027-01-04').validateSync(raceGoal), { message });
  });
}
