import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAthlete, getPlanDate } from '@kilomile/test/simulation/createAthlete.js';
import { findSessionToEase, listPauseActivityPlans, proposeSessionMix } from './planOffers.js';

function readContext({ records, today }) {
  return {
    today,
    weeks: Object.values(records.week),
    sessions: Object.values(records.session),
    runLogs: Object.values(records.runLog),
  };
}

for (const [description, feeling, today, expectedDate] of [
  ['offers to ease Monday after a sore Sunday', 'sore', '2027-01-10', '2027-01-11'],
  ['still offers it on Monday', 'sore', '2027-01-11', '2027-01-11'],
  ['offers nothing three days after a sore day', 'sore', '2027-01-13', undefined],
  ['offers nothing after an okay day', 'okay', '2027-01-10', undefined],
]) {
  test(description, () => {
    const recoveryChecks = [{ date: '2027-01-10', feeling }];

    assert.equal(
      findSessionToEase({ ...readContext(createAthlete()), recoveryChecks, today })?.date,
      expectedDate,
    );
  });
}

function proposeMixAfter(missedFocusesByWeek, answers) {
  const athlete = createAthlete();
  for (const [index, missedFocus] of missedFocusesByWeek.entries()) {
    const sessions = athlete
      .getPlan(index + 1)
      .sessions.filter(({ focus }) => focus !== missedFocus);
    athlete.submitCheckIn(index + 1, {
      ...answers,
      completedSessionIds: sessions.map(({ id }) => id),
    });
  }
  athlete.openApp(getPlanDate(3));
  return proposeSessionMix(readContext(athlete));
}

test('proposes two lifts and the same runs after a lift was left out twice', () => {
  assert.deepEqual(proposeMixAfter(['upper', 'full']), {
    skippedKinds: ['lift'],
    changes: { liftsPerWeek: 2, runsPerWeek: 3 },
  });
});

test('proposes to free Saturday after its long run was left out twice', () => {
  assert.deepEqual(proposeMixAfter(['long', 'long']).changes, {
    liftsPerWeek: 3,
    runsPerWeek: 2,
    availableDays: [0, 1, 2, 3, 4],
  });
});

test('proposes no mix after a lift and then a run were left out', () => {
  assert.equal(proposeMixAfter(['upper', 'easy']), null);
});

test('proposes no mix while running is paused', () => {
  assert.equal(proposeMixAfter(['upper', 'full'], { jointPain: 9, painArea: 'knee' }), null);
});

test('proposes 35 minutes on each run day that is left while 16 km a week is paused', () => {
  const athlete = createAthlete();
  athlete.submitCheckIn(1, { jointPain: 9, painArea: 'knee' });

  const plans = listPauseActivityPlans(athlete.getPlan(2).week, getPlanDate(2, 'Tue'));

  assert.deepEqual(
    plans.map(({ firstDate, durationMin }) => [firstDate, durationMin]),
    [
      ['2027-01-13', 35],
      ['2027-01-16', 35],
    ],
  );
});
