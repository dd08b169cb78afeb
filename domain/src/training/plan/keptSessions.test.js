import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TODAY } from '@kilomile/test/factories/athletes.js';
import { changeProfile, findSession, submitCheckIn } from '@kilomile/test/factories/planEvents.js';
import { applyOperation, buildPlanRecords } from '@kilomile/test/factories/plans.js';
import { advancePlan } from '../../index.js';

const DRAFT_ID = '2027-01-11';
const SUNDAY = '2027-01-10';

function findSlot(records, slotId, weekId = DRAFT_ID) {
  return findSession(records, weekId, 'lower').exerciseSlots.find(({ id }) => id === slotId);
}

function shortenDays(records) {
  return changeProfile(records, SUNDAY, { minutesPerDay: 30 });
}

/** Skips the draft's session of `focus`, calls `replanRecords` and puts the session back. */
function skipDuringReplan(records, focus, replanRecords) {
  const payload = { sessionId: findSession(records, DRAFT_ID, focus).id };
  const replannedRecords = replanRecords(applyOperation(records, 'skipSession', payload));
  return advancePlan(applyOperation(replannedRecords, 'unskipSession', payload), SUNDAY);
}

test('gives a workout that is put back the set counts of the replan that it missed', () => {
  const records = skipDuringReplan(buildPlanRecords(), 'lower', shortenDays);

  assert.equal(findSlot(records, 'hinge').sets, 2);
});

test('keeps the edited set count of a workout that is put back', () => {
  const records = buildPlanRecords();
  const editedRecords = applyOperation(records, 'saveExerciseSlot', {
    sessionId: findSession(records, DRAFT_ID, 'lower').id,
    slot: { ...findSlot(records, 'squat'), sets: 6 },
  });

  const nextRecords = skipDuringReplan(editedRecords, 'lower', shortenDays);

  assert.equal(findSlot(nextRecords, 'squat').sets, 6);
});

test('applies the cut for pain to a run that is put back', () => {
  const reportPain = (records) => submitCheckIn(records, { jointPain: 6, painArea: 'knee' });
  const expectedRun = findSession(reportPain(buildPlanRecords()), DRAFT_ID, 'long');

  const records = skipDuringReplan(buildPlanRecords(), 'long', reportPain);

  assert.deepEqual(findSession(records, DRAFT_ID, 'long').runTarget, expectedRun.runTarget);
});

test('fits a missed workout to the new equipment once it moves to today', () => {
  const records = changeProfile(buildPlanRecords(), SUNDAY, { equipment: ['dumbbells'] });
  const moves = [{ sessionId: findSession(records, TODAY, 'lower').id, date: SUNDAY }];

  const nextRecords = advancePlan(applyOperation(records, 'moveSessions', { moves }), SUNDAY);

  assert.equal(findSlot(records, 'squat', TODAY).exerciseId, 'back-squat');
  assert.equal(findSlot(nextRecords, 'squat', TODAY).exerciseId, 'goblet-squat');
});
