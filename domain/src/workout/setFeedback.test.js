import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { buildLifterRecords, buildSetLog, buildSlot } from '@kilomile/test/factories/workouts.js';
import { findExercise } from '../catalog/exercises/index.js';
import {
  applyChosenReps,
  findRaisedLoadKg,
  listReserveOptions,
  needsConfirmation,
} from './setFeedback.js';

const TARGET = { sets: 3, reps: 8, loadKg: 50, repsInReserve: 2 };
const SLOT = buildSlot(TARGET);

for (const [description, fields, expectedLoadKg] of [
  // 50 kg for 14 possible reps is a maximum of 73.3 kg, and 55 kg for 8 reps with 2 in reserve.
  ['6 reps in reserve', { repsInReserve: 6 }, 55],
  ['10 reps in reserve', { repsInReserve: 10 }, 60],
  ['18 reps', { reps: 18 }, 60],
  ['the target reserve', { repsInReserve: 2 }, null],
  ['no answer', {}, null],
]) {
  test(`the raised load after a first set of 50 kg with ${description} is ${expectedLoadKg}`, () => {
    const slotLogs = [buildSetLog({ loadKg: 50, target: TARGET, ...fields })];
    const records = buildLifterRecords({ setLogs: slotLogs });

    assert.equal(findRaisedLoadKg(SLOT, { slotLogs, records }), expectedLoadKg);
  });
}

for (const [earlierLoadKg, set, expected] of [
  [50, { loadKg: 500, reps: 8 }, true],
  [50, { loadKg: 50, reps: 88 }, true],
  [50, { loadKg: 80, reps: 8 }, false],
  [180, { loadKg: 185, reps: 8 }, false],
]) {
  test(`needsConfirmation is ${expected} for ${set.loadKg} × ${set.reps} after ${earlierLoadKg} × 8`, () => {
    const records = buildLifterRecords({ setLogs: [buildSetLog({ loadKg: earlierLoadKg })] });
    const exercise = findExercise('bench-press');

    assert.equal(needsConfirmation(set, { exercise, records, date: TODAY }), expected);
  });
}

for (const [description, origin, loadKg, expectedReps] of [
  ['a heavier set of an added exercise', 'added', 80, 5],
  ['missed reps at the suggested load', 'added', 50, undefined],
  ['a heavier set of a planned exercise', 'plan', 80, undefined],
]) {
  test(`the target reps after ${description} are ${expectedReps}`, () => {
    const set = { setType: 'working', loadKg, reps: 5 };

    assert.equal(applyChosenReps({ ...SLOT, origin }, set)?.reps, expectedReps);
  });
}

test('corrects the target reps together with the mistyped set that chose them', () => {
  const slot = { ...SLOT, origin: 'added', reps: 1 };
  const set = { setType: 'working', loadKg: 80, reps: 10, setLog: buildSetLog({ reps: 1 }) };

  assert.equal(applyChosenReps(slot, set).reps, 10);
});

test('counts "4+" as on target in a lighter week that leaves 5 in reserve', () => {
  const options = listReserveOptions({ ...SLOT, repsInReserve: 5 }, { isFirstTime: false });

  assert.deepEqual(options.at(-1), { value: 5, label: '4+' });
});
