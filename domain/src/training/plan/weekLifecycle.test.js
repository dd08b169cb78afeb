import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeProfile, findSession, submitCheckIn } from '@kilomile/test/factories/planEvents.js';
import {
  applyOperation,
  buildLogSetPayload,
  buildPlanRecords,
  findSlot,
  listSlots,
  readWeekPlan,
  sumTrainingKm,
} from '@kilomile/test/factories/plans.js';
import {
  advancePlan,
  findExercise,
  listPlanChanges,
  listWeeks,
  overrideWeek,
  restartLighter,
} from '../../index.js';

const WEEK_ID = '2027-01-04';
const NEXT_WEEK_ID = '2027-01-11';

function listStates(records) {
  return listWeeks(records).map((week) => week.state);
}

for (const [today, expectedStates] of [
  ['2027-01-10', ['active', 'draft']],
  ['2027-01-11', ['awaitingCheckin', 'active', 'draft']],
  ['2027-01-13', ['awaitingCheckin', 'active', 'draft']],
  ['2027-01-14', ['closed', 'active', 'draft']],
]) {
  test(`has ${expectedStates.join(', ')} weeks on ${today}`, () => {
    assert.deepEqual(listStates(advancePlan(buildPlanRecords(), today)), expectedStates);
  });
}

test('changes nothing when advanced twice to one day', () => {
  const records = advancePlan(buildPlanRecords(), '2027-01-14');

  assert.deepEqual(listPlanChanges(records, advancePlan(records, '2027-01-14')), []);
});

test('says that a week closed without a check-in', () => {
  const { week } = readWeekPlan(advancePlan(buildPlanRecords(), '2027-01-14'), NEXT_WEEK_ID);

  assert.deepEqual(week.adjustments, [{ kind: 'hold', reason: 'noCheckIn' }]);
});

test('gives the draft the same lifts as the active week', () => {
  const records = buildPlanRecords();

  assert.deepEqual(
    listSlots(readWeekPlan(records, NEXT_WEEK_ID)),
    listSlots(readWeekPlan(records, WEEK_ID)),
  );
});

test('starts on Monday, active at once, when no day is left', () => {
  const [{ startDate, state }] = listWeeks(buildPlanRecords({ today: '2027-01-10' }));

  assert.deepEqual([startDate, state], [NEXT_WEEK_ID, 'active']);
});

test('refuses the check-in of a draft week', () => {
  assert.throws(() => submitCheckIn(buildPlanRecords(), { weekId: NEXT_WEEK_ID }), {
    code: 'week_not_started',
  });
});

test('keeps the session ids of the draft on a check-in', () => {
  const records = buildPlanRecords();
  const listIds = (recordSet) => readWeekPlan(recordSet, NEXT_WEEK_ID).sessions.map(({ id }) => id);

  assert.deepEqual(listIds(submitCheckIn(records)), listIds(records));
});

test('keeps a move in the draft on a check-in', () => {
  const records = buildPlanRecords();
  const sessionId = findSession(records, NEXT_WEEK_ID, 'long').id;

  const nextRecords = submitCheckIn(
    applyOperation(records, 'moveSessions', { moves: [{ sessionId, date: '2027-01-17' }] }),
  );

  assert.equal(nextRecords.session[sessionId].date, '2027-01-17');
});

test('keeps a swap in the draft on a check-in', () => {
  const records = buildPlanRecords();
  const { id: sessionId, exerciseSlots } = findSession(records, NEXT_WEEK_ID, 'lower');
  const slot = { ...exerciseSlots[0], exerciseId: 'goblet-squat', loadKg: 24, origin: 'swap' };

  const nextRecords = submitCheckIn(
    applyOperation(records, 'saveExerciseSlot', { sessionId, slot }),
  );

  assert.equal(nextRecords.session[sessionId].exerciseSlots[0].exerciseId, 'goblet-squat');
});

test('leaves a started session of the next week as it is on a late check-in', () => {
  const records = advancePlan(buildPlanRecords(), '2027-01-12');
  const session = findSession(records, NEXT_WEEK_ID, 'upper');
  const startedRecords = applyOperation(records, 'logSet', buildLogSetPayload(session));

  const nextRecords = submitCheckIn(startedRecords, { today: '2027-01-12' });

  assert.deepEqual(nextRecords.session[session.id], startedRecords.session[session.id]);
});

test('generates only the current week and its draft after a long absence', () => {
  const weeks = listWeeks(advancePlan(buildPlanRecords(), '2027-06-09'));

  assert.deepEqual(
    weeks.map((week) => week.id),
    [WEEK_ID, NEXT_WEEK_ID, '2027-06-07', '2027-06-14'],
  );
});

test('takes 10% off the loads on a lighter restart', () => {
  const today = '2027-06-07';

  const records = restartLighter(advancePlan(buildPlanRecords(), today), { today });

  assert.equal(findSlot(readWeekPlan(records, today), 'bench-press').loadKg, 45);
});

test('replans the sessions from today on after an equipment change', () => {
  const { sessions } = readWeekPlan(
    changeProfile(buildPlanRecords(), '2027-01-07', { equipment: [] }),
    WEEK_ID,
  );

  const laterSlots = listSlots({ sessions: sessions.filter(({ date }) => date >= '2027-01-07') });

  assert.deepEqual(
    [...new Set(laterSlots.map((slot) => findExercise(slot.exerciseId).loadType))],
    ['bodyweight'],
  );
});

test('leaves past sessions as they are after a profile change', () => {
  const records = buildPlanRecords();
  const listPastSessions = (recordSet) => readWeekPlan(recordSet, WEEK_ID).sessions.slice(0, 3);

  assert.deepEqual(
    listPastSessions(changeProfile(records, '2027-01-07', { equipment: [] })),
    listPastSessions(records),
  );
});

test('never reuses the id of a removed session', () => {
  const oneDayRecords = changeProfile(buildPlanRecords(), WEEK_ID, { availableDays: [1] });

  const twoDayRecords = changeProfile(oneDayRecords, WEEK_ID, { availableDays: [1, 5] });

  assert.equal(findSession(twoDayRecords, WEEK_ID, 'long').id, '2027-01-04/6');
});

test('uses a standing replacement in the next week', () => {
  const changes = { replacementExerciseId: 'goblet-squat' };

  const records = advancePlan(
    applyOperation(buildPlanRecords(), 'updateExercisePreference', {
      exerciseId: 'back-squat',
      changes,
    }),
    WEEK_ID,
  );

  assert.equal(
    findSession(records, NEXT_WEEK_ID, 'lower').exerciseSlots[0].exerciseId,
    'goblet-squat',
  );
});

test('returns to the usual loads after a week with other equipment', () => {
  const records = overrideWeek(buildPlanRecords(), {
    weekId: WEEK_ID,
    override: { equipment: ['dumbbells'] },
    today: WEEK_ID,
  });

  assert.equal(
    findSlot(readWeekPlan(submitCheckIn(records), NEXT_WEEK_ID), 'bench-press').loadKg,
    50,
  );
});

test('removes the remaining sessions of a week marked as ill', () => {
  const records = overrideWeek(buildPlanRecords(), {
    weekId: WEEK_ID,
    override: { isIll: true },
    today: '2027-01-06',
  });

  assert.deepEqual(
    readWeekPlan(records, WEEK_ID).sessions.map(({ date }) => date),
    ['2027-01-04', '2027-01-05'],
  );
});

for (const [description, override, expectedKm] of [
  ['the 12.7 km of a week with fewer minutes', { minutesPerDay: 30 }, '10.1'],
  ['the usual 20 km after a week without runs', { availableDays: [2] }, '16.0'],
]) {
  test(`cuts running for pain from ${description}`, () => {
    const records = overrideWeek(buildPlanRecords({ weeklyRunKm: 20, longestRunKm: 12 }), {
      weekId: WEEK_ID,
      override,
      today: WEEK_ID,
    });

    const nextRecords = submitCheckIn(records, { jointPain: 6, painArea: 'knee' });

    assert.equal(sumTrainingKm(readWeekPlan(nextRecords, NEXT_WEEK_ID)).toFixed(1), expectedKm);
  });
}
