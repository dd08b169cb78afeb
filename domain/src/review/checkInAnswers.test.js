import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLift, buildRun } from '@kilomile/test/factories/reviewRecords.js';
import { createCheckInRequest, describeEarlyClose } from './checkInAnswers.js';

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

test('sends no area without pain', () => {
  assert.equal(createCheckInRequest({ jointPain: 0, painArea: 'knee' }).painArea, null);
});
