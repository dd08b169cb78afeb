import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { COACHING_PROFILES } from '@kilomile/test/factories/coachingAthletes.js';
import { buildPlan } from '@kilomile/test/factories/plans.js';
import { listSessionReminders } from '../reminders/reminders.js';
import { describeSessionOrder } from './doubleDays.js';

function listDoubleDaySessions(profile) {
  const { sessions } = buildPlan(profile);
  const { date } = sessions.find((session, index) => session.date === sessions[index + 1].date);
  return sessions.filter((session) => session.date === date);
}

for (const [liftFocus, liftTitle] of [
  ['upper', 'Upper body'],
  ['full', 'Full body'],
]) {
  test(`advises a tempo run before ${liftTitle}, and a gap of six hours`, () => {
    const { sessions } = buildPlan();
    const daySessions = [liftFocus, 'tempo'].map((focus) => ({
      ...sessions.find((session) => session.focus === focus),
      date: TODAY,
      order: 0,
    }));

    assert.equal(
      describeSessionOrder(daySessions),
      `Tempo run first, then ${liftTitle} at least six hours later.`,
    );
  });
}

test('advises no gap between two sessions that share 30 minutes', () => {
  const daySessions = listDoubleDaySessions(COACHING_PROFILES.beginner);

  assert.match(describeSessionOrder(daySessions), /straight after\.$/);
});

test('names both sessions of a day in its reminder', () => {
  const daySessions = listDoubleDaySessions({
    ...COACHING_PROFILES.beginner,
    weeklyRunKm: 0,
    longestRunKm: 0,
  });

  const [{ text }] = listSessionReminders({
    sessions: daySessions,
    today: TODAY,
    minuteOfDay: 420,
    distanceUnit: 'km',
  });

  assert.equal(text.title, 'Today: Full body and Brisk walk');
});
