import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import {
  buildGuidedSession,
  buildRecordedRunPayload,
} from '@kilomile/test/factories/recordedRuns.js';
import { createRecordSet } from '../records/records.js';
import { replayOperations } from './batches.js';

test('keeps the route of a recorded run that logRun corrects', () => {
  const session = buildGuidedSession();
  const result = { date: TODAY, actualKm: 3, actualSec: 900, effort: 6, finishedAt: NOW };
  const operations = [
    { op: 'saveRunLog', payload: buildRecordedRunPayload({ session }) },
    { op: 'logRun', payload: { session, ...result } },
  ];

  const { distanceKm, recording } = replayOperations(operations, createRecordSet()).runLog[
    session.id
  ];

  assert.deepEqual([distanceKm, recording.routeId], [3, 'recorded-run']);
});
