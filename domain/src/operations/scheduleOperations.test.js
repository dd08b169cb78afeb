import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, buildDatedSession, buildLoggedRun } from '@kilomile/test/factories/calendar.js';
import { applyOperation, buildLogSetPayload } from '@kilomile/test/factories/plans.js';
import { buildWorkout } from '../../../test/factories/workouts.js';
import { createRecordSet, createUpsert, createUpserts } from '../records/records.js';

const PLANNED_RUN = buildDatedSession('easy', DATES.monday);
const UNPLANNED_FIELDS = { weekId: null, plannedDate: null };
const ADDED_RUN = { ...PLANNED_RUN, ...UNPLANNED_FIELDS };
const MOVE_TO_FRIDAY = { moves: [{ sessionId: 'easy', date: DATES.friday }] };
const RUN_LOG = { sessionId: 'easy', setLogIds: [] };

function applyToSession(session, op, payload = { sessionId: session.id }) {
  const records = createRecordSet([createUpsert('session', session)]);
  return applyOperation(records, op, payload).session[session.id];
}

test('moveSessions changes only the date', () => {
  const session = applyToSession(PLANNED_RUN, 'moveSessions', MOVE_TO_FRIDAY);

  assert.deepEqual(session, { ...PLANNED_RUN, date: '2027-01-08' });
});

test('moveSessions refuses a session that is no longer in the plan', () => {
  assert.throws(() => applyOperation(createRecordSet(), 'moveSessions', MOVE_TO_FRIDAY), {
    code: 'session_not_found',
  });
});

test('skipSession marks the session skipped', () => {
  assert.equal(applyToSession(PLANNED_RUN, 'skipSession').state, 'skipped');
});

test('unskipSession restores the planned session', () => {
  assert.deepEqual(
    applyToSession({ ...PLANNED_RUN, state: 'skipped' }, 'unskipSession'),
    PLANNED_RUN,
  );
});

for (const [op, payload] of [
  ['moveSessions', MOVE_TO_FRIDAY],
  ['skipSession', { sessionId: 'easy' }],
  ['unskipSession', { sessionId: 'easy' }],
  ['addSession', { session: ADDED_RUN }],
  ['removeSession', { sessionId: 'easy' }],
]) {
  test(`${op} leaves a session that another phone has logged`, () => {
    const { session: loggedRun } = buildLoggedRun(UNPLANNED_FIELDS);

    assert.deepEqual(applyToSession(loggedRun, op, payload), loggedRun);
  });
}

test('addSession stores a session without a week', () => {
  const records = applyOperation(createRecordSet(), 'addSession', { session: ADDED_RUN });

  assert.deepEqual(records.session.easy, ADDED_RUN);
});

test('addSession refuses a session with a weekId', () => {
  assert.throws(() => applyOperation(createRecordSet(), 'addSession', { session: PLANNED_RUN }), {
    code: 'invalid_input',
  });
});

test('removeSession deletes an added session', () => {
  assert.equal(applyToSession(ADDED_RUN, 'removeSession'), undefined);
});

test('removeSession refuses a session of the plan', () => {
  assert.throws(() => applyToSession(PLANNED_RUN, 'removeSession'), { code: 'invalid_input' });
});

test('deleteSessionLog clears the result of a planned run', () => {
  const { session, runLog } = buildLoggedRun();
  const storedRecords = createRecordSet(createUpserts({ session: [session], runLog: [runLog] }));

  const records = applyOperation(storedRecords, 'deleteSessionLog', RUN_LOG);

  assert.deepEqual([records.session.easy.state, records.runLog.easy], ['planned', undefined]);
});

for (const [title, date, expectedDate] of [
  ['returns a session done early to its planned day', DATES.monday, '2027-01-06'],
  ['leaves a postponed session on its new day', DATES.friday, '2027-01-08'],
  ['returns a session done in the next week to its own week', DATES.nextMonday, '2027-01-06'],
]) {
  test(`deleteSessionLog ${title}`, () => {
    const { session: loggedRun } = buildLoggedRun({ plannedDate: DATES.wednesday, date });

    assert.equal(applyToSession(loggedRun, 'deleteSessionLog', RUN_LOG).date, expectedDate);
  });
}

test('deleteSessionLog removes an unplanned run', () => {
  const { session: loggedRun } = buildLoggedRun(UNPLANNED_FIELDS);

  assert.equal(applyToSession(loggedRun, 'deleteSessionLog', RUN_LOG), undefined);
});

test('deleteSessionLog deletes the set logs of a workout', () => {
  const lift = buildDatedSession('upper', DATES.monday);
  const records = applyOperation(createRecordSet(), 'logSet', buildLogSetPayload(lift));

  const { setLog } = applyOperation(records, 'deleteSessionLog', {
    sessionId: 'upper',
    setLogIds: ['upper:slot:0'],
  });

  assert.deepEqual(Object.keys(setLog), []);
});

test('updateWorkout refuses a workout of the plan', () => {
  const payload = { sessionId: 'workout', changes: { focus: 'lower' } };

  assert.throws(() => applyToSession(buildWorkout(), 'updateWorkout', payload), {
    code: 'invalid_input',
  });
});
