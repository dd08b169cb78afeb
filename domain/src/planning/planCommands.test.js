import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY, buildProfile } from '@kilomile/test/factories/athletes.js';
import { buildUnplannedRun } from '@kilomile/test/factories/ownTraining.js';
import { applyOperation } from '@kilomile/test/factories/plans.js';
import { createRecordSet, createUpserts } from '../records/records.js';
import { createRunLog } from '../sessions/logs.js';
import { startPlan } from './planCommands.js';

const RUN_DATES = ['2026-12-22', '2026-12-26', '2026-12-29', '2027-01-02'];

/** Starts a beginner's plan after a 5 km run on each of `runDates`. */
function getFirstTrainingState(answers, runDates = RUN_DATES) {
  const runLog = runDates.map((date) => createRunLog(buildUnplannedRun({ id: date, date })));
  const records = applyOperation(createRecordSet(createUpserts({ runLog })), 'updateProfile', {
    date: TODAY,
    changes: buildProfile({ runLevel: 'beginner', fiveKSeconds: null, ...answers }),
  });
  return startPlan(records, { today: TODAY }).week[TODAY].trainingState;
}

test('starts from the logged 10 km a week when the intake gave no distance', () => {
  assert.equal(getFirstTrainingState({}).runKm, 10);
});

test('starts from the distance of the intake although runs are logged', () => {
  assert.equal(getFirstTrainingState({ weeklyRunKm: 15 }).runKm, 15);
});

test('starts from 7.5 km a week after one 5 km run a week', () => {
  const runDates = ['2026-12-19', '2026-12-26', '2027-01-02'];

  assert.equal(getFirstTrainingState({}, runDates).runKm, 7.5);
});
