import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { PROFILE_DEFAULTS } from './profileOptions.js';
import { explainSessionLimit } from './sessionAnswers.js';

const LIMIT_CASES = [
  { title: 'the suggested counts', answers: {}, expectedText: null },
  {
    title: 'nine sessions on six days with three doubles',
    answers: { liftsPerWeek: 3, runsPerWeek: 6, doubleSessionDays: [0, 2, 4] },
    expectedText: null,
  },
  {
    title: 'nine sessions on three single days',
    answers: { liftsPerWeek: 3, runsPerWeek: 6, availableDays: [0, 2, 4] },
    expectedText:
      '9 sessions don’t fit in 3 training days with one session each. Add training days for more.',
  },
  {
    title: 'nine sessions on six days with one double',
    answers: { liftsPerWeek: 3, runsPerWeek: 6, doubleSessionDays: [0] },
    expectedText:
      '9 sessions don’t fit in 6 training days with only 1 double day. Allow two sessions on more days to fit them all.',
  },
  {
    title: 'four runs on three double days',
    answers: {
      liftsPerWeek: 1,
      runsPerWeek: 4,
      availableDays: [0, 2, 4],
      doubleSessionDays: [0, 2, 4],
    },
    expectedText: 'A day holds one lift and one run at most, and you have 3 training days.',
  },
  {
    title: 'six sessions for someone new to both',
    answers: { liftsPerWeek: 3, runsPerWeek: 3, liftLevel: 'beginner', runLevel: 'beginner' },
    expectedText:
      'While lifting and running are both new to you, five sessions a week is the most.',
  },
  {
    title: 'no sessions',
    answers: { liftsPerWeek: 0, runsPerWeek: 0 },
    expectedText: 'A week needs at least one session.',
  },
];

for (const { title, answers, expectedText } of LIMIT_CASES) {
  test(`${expectedText ? 'explains the limit on' : 'has room for'} ${title}`, () => {
    const profile = { ...PROFILE_DEFAULTS, ...buildProfile(answers) };

    assert.equal(explainSessionLimit(profile, TODAY), expectedText);
  });
}
