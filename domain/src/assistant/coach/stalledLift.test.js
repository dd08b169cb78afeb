import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { addChatExchange, buildChatRecords } from '@kilomile/test/factories/chats.js';
import { buildCustomExercise } from '@kilomile/test/factories/ownTraining.js';
import { buildSetLog } from '@kilomile/test/factories/workouts.js';
import { assignChanges, createUpserts } from '../../index.js';

function explainLift(name, { adjustments = [], ...valuesByType } = {}) {
  const records = assignChanges(buildChatRecords({ meals: [] }), createUpserts(valuesByType));
  records.week[TODAY].adjustments = adjustments;
  const intent = { type: 'explainStalledLift', exercises: [{ name }] };
  return addChatExchange(records, { assistant: 'coach', intent }).text;
}

test('quotes the last workout of the lift', () => {
  const setLog = [
    buildSetLog({ sessionId: 'latest', date: '2027-01-03', loadKg: 62.5, reps: 6 }),
    buildSetLog({ sessionId: 'earlier', date: '2026-12-27' }),
  ];

  assert.match(
    explainLift('bench', { setLog }),
    /^Bench press:\n• Last \(Yesterday\): 62.5 kg × 6\n/,
  );
});

test('gives the planner’s reason for holding that lift, and no other lift’s', () => {
  const adjustments = [
    { kind: 'heldLoads', reason: 'lowReserve', exerciseIds: ['deadlift'] },
    { kind: 'heldLoads', reason: 'missedReps', exerciseIds: ['back-squat', 'bench-press'] },
  ];

  assert.deepEqual(explainLift('bench', { adjustments }).match(/^Because.*\n.*/gm), [
    'Because some sets or reps were missed:\n• Same as last week: Bench press',
  ]);
});

test('explains a custom exercise', () => {
  const text = explainLift('viking press', {
    customExercise: [buildCustomExercise()],
    setLog: [buildSetLog({ exerciseId: 'custom-press' })],
  });

  assert.match(text, /^Viking press:\n• Last \(Today\): 60 kg × 8/);
});

test('says when the athlete does not train the lift', () => {
  assert.equal(
    explainLift('power snatch'),
    'I can’t find “power snatch” in your plan or your recent workouts.',
  );
});
