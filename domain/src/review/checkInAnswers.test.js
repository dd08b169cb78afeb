import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRun } from '@kilomile/test/factories/reviewRecords.js';
import {
  checkInFormSchema,
  createCheckInAnswers,
  describeEarlyClose,
  isDraftSuperseded,
} from './checkInAnswers.js';

const TODAY = '2027-01-06';

test('warns of today’s and later sessions, but not of a missed one', () => {
  const sessions = ['2027-01-05', TODAY, '2027-01-07'].map((date) => buildRun({ date }));

  const warning = describeEarlyClose({ sessions, completedSessionIds: [], today: TODAY });

  assert.match(warning, /^You still have 2 sessions ahead\./);
});

test('does not warn of a session that is marked done', () => {
  const session = buildRun({ date: TODAY });

  const warning = describeEarlyClose({
    sessions: [session],
    completedSessionIds: [session.id],
    today: TODAY,
  });

  assert.equal(warning, null);
});

test('warns of a later session although an extra run stands in for it', () => {
  const session = buildRun({ date: '2027-01-09' });
  const standIns = new Map([[session.id, { date: TODAY }]]);

  const warning = describeEarlyClose({
    sessions: [session],
    completedSessionIds: [],
    standIns,
    today: TODAY,
  });

  assert.match(warning, /^You still have 1 session ahead\./);
});

for (const [weightKg, isValid] of [
  [null, true],
  [82.5, true],
  [8, false],
]) {
  test(`${isValid ? 'accepts' : 'rejects'} a check-in with a weight of ${weightKg}`, () => {
    const answers = { ...createCheckInAnswers('2027-01-04'), effort: 6, weightKg };

    assert.equal(checkInFormSchema.isValidSync(answers), isValid);
  });
}

for (const [title, draftChanges, expected] of [
  ['does not supersede the draft that was submitted', {}, false],
  ['supersedes a draft with another pain level', { jointPain: 6 }, true],
  ['does not supersede the draft of another week', { weekId: '2026-12-28', effort: 9 }, false],
]) {
  test(`a check-in ${title}`, () => {
    const draft = { weekId: '2027-01-04', effort: 5, jointPain: 0, ...draftChanges };

    assert.equal(isDraftSuperseded(draft, { id: '2027-01-04', effort: 5, jointPain: 0 }), expected);
  });
}
