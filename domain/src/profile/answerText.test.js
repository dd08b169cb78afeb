import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  summarizeDiet,
  summarizeLifting,
  summarizeRunning,
  summarizeSchedule,
} from './answerText.js';

test('summarizes a schedule with its range of minutes', () => {
  const summary = summarizeSchedule({
    availableDays: [0, 2, 5],
    minutesPerDay: 45,
    minutesByDay: { 5: 120 },
  });

  assert.equal(summary, 'Mon, Wed, Sat · 45–120 min');
});

test('summarizes no equipment as bodyweight', () => {
  assert.equal(
    summarizeLifting({ liftLevel: 'beginner', equipment: [] }),
    'Beginner · Bodyweight only',
  );
});

test('summarizes weekly running in the athlete’s unit', () => {
  const summary = summarizeRunning({
    runLevel: 'advanced',
    weeklyRunKm: 48.28,
    distanceUnit: 'mi',
  });

  assert.equal(summary, 'Advanced · 30 mi a week');
});

test('summarizes a diet as its preset and the own exclusions', () => {
  assert.equal(
    summarizeDiet({ dietPreset: 'pescatarian', ownExclusions: ['treeNut'] }),
    'Pescatarian · No tree nuts',
  );
});
