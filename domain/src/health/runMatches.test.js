import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyOperations } from '@kilomile/test/factories/healthRecords.js';
import { buildUnplannedRun } from '@kilomile/test/factories/ownTraining.js';
import { applyOperation, buildPlanRecords } from '@kilomile/test/factories/plans.js';
import { listMatchOperations } from './runMatches.js';

const PLAN = buildPlanRecords();
const TEMPO_RUN = Object.values(PLAN.session).find(({ focus }) => focus === 'tempo');
const FREE_RUN = buildUnplannedRun({ source: 'recording', recording: { measuredKm: 5 } });

function changeMatch(records, session) {
  const [runLog] = Object.values(records.runLog);
  return applyOperations(
    records,
    listMatchOperations(runLog, { session, extraId: 'extra' }, records),
  );
}

const MATCHED = changeMatch(applyOperation(PLAN, 'saveRunLog', FREE_RUN), TEMPO_RUN);

test('moves a free run with its recording to the planned run', () => {
  assert.deepEqual(
    Object.values(MATCHED.runLog).map(({ sessionId, focus, recording }) => [
      sessionId,
      focus,
      recording,
    ]),
    [[TEMPO_RUN.id, 'tempo', { measuredKm: 5 }]],
  );
});

test('reopens the planned run when its log becomes an extra run', () => {
  assert.equal(changeMatch(MATCHED, undefined).session[TEMPO_RUN.id].state, 'planned');
});

test('leaves an extra run without a session', () => {
  assert.deepEqual(
    Object.values(changeMatch(MATCHED, undefined).runLog).map(({ id, sessionId }) => [
      id,
      sessionId,
    ]),
    [['extra', null]],
  );
});
