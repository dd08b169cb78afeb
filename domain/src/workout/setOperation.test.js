import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSetLog, buildSlot, buildWorkout } from '@kilomile/test/factories/workouts.js';
import { createSetOperation, createSetPayload } from './setOperation.js';

const SET_LOG = { slotId: 'press', setIndex: 1, date: '2027-01-05' };

for (const [description, state, loggedSetCount, expectedOp] of [
  ['the first set of a started workout', 'inProgress', 0, 'logSet'],
  ['a set of a workout whose log another phone deleted', 'planned', 1, 'logSet'],
  ['a later set', 'inProgress', 1, 'saveSetLog'],
]) {
  test(`stores ${description} with ${expectedOp}`, () => {
    const { op } = createSetOperation(SET_LOG, {
      session: buildWorkout({ state }),
      loggedSetCount,
    });

    assert.equal(op, expectedOp);
  });
}

test('dates a set after midnight with its workout', () => {
  const session = buildWorkout({ state: 'inProgress', date: '2027-01-04' });

  const { payload } = createSetOperation(SET_LOG, { session, loggedSetCount: 1 });

  assert.equal(payload.date, '2027-01-04');
});

const ROW = { setIndex: 0, setType: 'working', loadKg: 60, reps: 8, setLog: null };
const LOG_CONTEXT = { slot: buildSlot(), date: '2027-01-05', loggedAt: '2027-01-05T10:00:00.000Z' };

test('stores a set of 0 reps as failed', () => {
  assert.equal(createSetPayload({ ...ROW, reps: 0 }, LOG_CONTEXT).setType, 'failed');
});

test('keeps the reps in reserve of a corrected set', () => {
  const row = { ...ROW, setLog: buildSetLog({ repsInReserve: 1 }) };

  assert.equal(createSetPayload(row, LOG_CONTEXT).repsInReserve, 1);
});

for (const [loggedReps, expectedSetType] of [
  [0, 'working'],
  [5, 'failed'],
]) {
  test(`stores a failed set of ${loggedReps} reps that is corrected to 8 as ${expectedSetType}`, () => {
    const setLog = buildSetLog({ setType: 'failed', reps: loggedReps });

    const { setType } = createSetPayload({ ...ROW, setType: 'failed', setLog }, LOG_CONTEXT);

    assert.equal(setType, expectedSetType);
  });
}
