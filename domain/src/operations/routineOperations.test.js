import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRoutine } from '@kilomile/test/factories/ownTraining.js';
import { createRecordSet, createUpserts } from '../records/records.js';
import { replayOperations } from './batches.js';

const MOVE = { op: 'updateRoutine', payload: { routineId: 'routine', changes: { position: 2 } } };

function moveRoutine(storedRoutines) {
  const records = createRecordSet(createUpserts({ routine: storedRoutines }));
  return Object.values(replayOperations([MOVE], records).routine);
}

test('updateRoutine keeps another phone’s edit of the routine', () => {
  assert.deepEqual(moveRoutine([buildRoutine({ name: 'Legs' })]), [
    buildRoutine({ name: 'Legs', position: 2 }),
  ]);
});

test('updateRoutine does not restore a routine that another phone deleted', () => {
  assert.deepEqual(moveRoutine([]), []);
});
