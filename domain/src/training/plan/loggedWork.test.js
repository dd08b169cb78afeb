import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import {
  applyOperation,
  buildLogSetPayload,
  buildPlan,
  buildPlanRecords,
  findSlot,
  readWeekPlan,
  submitCheckIns,
} from '@kilomile/test/factories/plans.js';
import { advancePlan, closeWeek, overrideWeek } from '../../index.js';

const NEXT_WEEK_ID = '2027-01-11';

function findUpperBodyLift(records) {
  return readWeekPlan(records, TODAY).sessions.find(({ focus }) => focus === 'upper');
}

function finishWithBenchPress(records, loadKg) {
  const session = findUpperBodyLift(records);
  const loggedRecords = applyOperation(records, 'logSet', buildLogSetPayload(session, { loadKg }));
  return applyOperation(loggedRecords, 'finishWorkout', {
    session,
    date: session.date,
    effort: 6,
    finishedAt: NOW,
  });
}

function submitEmptyCheckIn(records) {
  const checkIn = { weekId: TODAY, effort: 6, jointPain: 0, completedSessionIds: [] };
  return closeWeek(records, { checkIn, today: '2027-01-10', now: new Date(NOW) });
}

for (const [description, today, weekId] of [
  ['the draft', '2027-01-08', NEXT_WEEK_ID],
  ['the week after an absence', '2027-02-01', '2027-02-01'],
]) {
  test(`carries a changed load into ${description} without a check-in`, () => {
    const records = advancePlan(finishWithBenchPress(buildPlanRecords(), 70), today);

    assert.equal(findSlot(readWeekPlan(records, weekId), 'bench-press').loadKg, 70);
  });
}

test('skips a workout that was started but has no logged set', () => {
  const records = buildPlanRecords();
  const session = findUpperBodyLift(records);

  const closedRecords = submitEmptyCheckIn(
    applyOperation(records, 'startWorkout', { session, date: TODAY, startedAt: NOW }),
  );

  assert.equal(closedRecords.session[session.id].state, 'skipped');
});

test('counts an unfinished workout with a logged set as done', () => {
  const records = buildPlanRecords();
  const session = findUpperBodyLift(records);

  const closedRecords = submitEmptyCheckIn(
    applyOperation(records, 'logSet', buildLogSetPayload(session)),
  );

  assert.equal(closedRecords.session[session.id].state, 'done');
});

test('brings a 62.5 kg squat back at 57.5 kg after knee pain', () => {
  const plan = submitCheckIns(buildPlan(), [{ jointPain: 6, painArea: 'knee' }, {}, {}]);

  assert.equal(findSlot(plan, 'back-squat').loadKg, 57.5);
});

test('offers a lighter restart after a week marked as ill', () => {
  const records = overrideWeek(buildPlanRecords(), {
    weekId: TODAY,
    override: { isIll: true },
    today: TODAY,
  });

  assert.equal(records.week[NEXT_WEEK_ID].canRestartLighter, true);
});

test('says why the first week has far less running than the intake', () => {
  const { week } = buildPlan({ weeklyRunKm: 60, minutesPerDay: 45 });

  assert.deepEqual(
    week.adjustments.map(({ reason }) => reason),
    ['startingFit'],
  );
});
