import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listExerciseStats } from './exerciseStats.js';

function listStatTexts(exerciseId, sets) {
  const setLogs = sets.map((set) => ({ exerciseId, date: '2027-01-04', ...set }));
  const profile = { weightKg: 80, weightUnit: 'kg' };
  const stats = listExerciseStats(setLogs, { today: '2027-01-04', profile });
  return stats.map(({ value, label }) => `${value} ${label}`);
}

test('lists the maximum, the best set and the gain of a loaded exercise', () => {
  const sets = [
    { date: '2026-12-14', loadKg: 90, reps: 6 },
    { loadKg: 100, reps: 6 },
  ];

  assert.deepEqual(listStatTexts('back-squat', sets), [
    '120 est. max, kg',
    '100 × 6 best set',
    '+12 kg in 4 weeks',
  ]);
});

test('lists only the best set of a bodyweight exercise', () => {
  assert.deepEqual(listStatTexts('push-up', [{ loadKg: null, reps: 20 }]), ['20 reps best set']);
});
