import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectWorkoutTypes } from './workoutSelection.js';

for (const [previousType, expectedType] of [
  ['long', 'fastFinish'],
  ['fastFinish', 'long'],
]) {
  test(`follows '${previousType}' with '${expectedType}' in a week that is due a fast finish`, () => {
    const week = { weekIndex: 6, allowsFastFinish: true, previousTypes: [previousType] };

    assert.deepEqual(selectWorkoutTypes([{ focus: 'long', durationMin: 80 }], week), [
      expectedType,
    ]);
  });
}
