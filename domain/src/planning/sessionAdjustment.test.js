import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertBetween } from '@kilomile/test/simulation/assertBetween.js';
import { createAthlete } from '@kilomile/test/simulation/createAthlete.js';
import { estimateSessionMinutes } from '../sessions/sessionDuration.js';
import { NO_ADJUSTMENT, createAdjustment } from './sessionAdjustment.js';

function adjustSession(athlete, focus, changes) {
  const session = athlete.findSession(1, focus);
  athlete.sendOperation('adjustSession', {
    sessionId: session.id,
    adjustment: createAdjustment(session, changes, 318),
  });
  return { session, adjustedSession: athlete.records.session[session.id] };
}

for (const focus of ['lower', 'tempo', 'long']) {
  test(`trims a ${focus} session to 25 minutes`, () => {
    const { adjustedSession } = adjustSession(createAthlete(), focus, { maxMinutes: 25 });

    assertBetween(estimateSessionMinutes(adjustedSession), 21, 25);
  });
}

test('keeps the main lift and its load in a trimmed workout', () => {
  const { session, adjustedSession } = adjustSession(createAthlete(), 'lower', { maxMinutes: 15 });

  assert.deepEqual(
    { ...adjustedSession.exerciseSlots[0], sets: 0 },
    { ...session.exerciseSlots[0], sets: 0 },
  );
});

test('turns an easier tempo run into an easy run', () => {
  assert.equal(
    adjustSession(createAthlete(), 'tempo', { isEasier: true }).adjustedSession.focus,
    'easy',
  );
});

test('turns an easy run into a ride of the same length', () => {
  const { session, adjustedSession } = adjustSession(createAthlete(), 'easy', {
    workoutType: 'ride',
  });

  assert.deepEqual(
    [adjustedSession.workoutType, adjustedSession.runTarget.durationMin],
    ['ride', session.runTarget.durationMin],
  );
});

test('keeps an easier tempo run as one easy run through a replan', () => {
  const athlete = createAthlete();
  const { session } = adjustSession(athlete, 'tempo', { isEasier: true });

  athlete.updateProfile({ minutesPerDay: 80 });

  assert.deepEqual(
    [athlete.records.session[session.id].focus, athlete.findSession(1, 'tempo')],
    ['easy', undefined],
  );
});

test('restores the full session after two adjustments', () => {
  const athlete = createAthlete();
  const { session } = adjustSession(athlete, 'lower', { maxMinutes: 15 });
  adjustSession(athlete, 'lower', { isEasier: true });

  const { adjustedSession } = adjustSession(athlete, 'lower', NO_ADJUSTMENT);

  assert.deepEqual(adjustedSession, session);
});
