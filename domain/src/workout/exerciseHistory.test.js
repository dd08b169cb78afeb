import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSetLog } from '@kilomile/test/factories/workouts.js';
import { listExerciseHistory } from './exerciseHistory.js';

const HISTORY = listExerciseHistory([
  buildSetLog({ sessionId: 'newer', date: '2026-12-28', setIndex: 1, reps: 7 }),
  buildSetLog({ sessionId: 'older', date: '2026-12-21', loadKg: 57.5 }),
  buildSetLog({ sessionId: 'newer', date: '2026-12-28', setIndex: 0, reps: 8 }),
]);

test('lists the latest workout first', () => {
  assert.deepEqual(
    HISTORY.map((workout) => workout.sessionId),
    ['newer', 'older'],
  );
});

test('orders the sets of a workout by index', () => {
  assert.deepEqual(
    HISTORY[0].sets.map((set) => set.reps),
    [8, 7],
  );
});
