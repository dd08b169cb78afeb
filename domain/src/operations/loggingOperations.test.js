import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import {
  applyToWorkouts,
  buildEasyRun,
  buildSetLog,
  buildSlot,
  buildWorkout,
} from '@kilomile/test/factories/workouts.js';

const LATER = '2027-01-04T10:00:00.000Z';
const PLANNED = buildWorkout();
const STARTED = buildWorkout({ state: 'inProgress', startedAt: NOW });
const DONE = { ...STARTED, state: 'done', effort: 6, finishedAt: LATER };
const SET = {
  slotId: 'press',
  setIndex: 0,
  exerciseId: 'bench-press',
  reps: 8,
  loadKg: 60,
  date: TODAY,
  loggedAt: NOW,
};
const RUN_RESULT = { date: TODAY, actualKm: 5.2, actualSec: 1750, effort: 4, finishedAt: LATER };

test('startWorkout moves a session that is started early to that day', () => {
  const session = buildWorkout({ date: '2027-01-07' });

  const records = applyToWorkouts({ sessions: [session] }, 'startWorkout', {
    session,
    date: TODAY,
    startedAt: NOW,
  });

  assert.deepEqual(records.session.workout, STARTED);
});

test('startWorkout leaves a finished workout as it is', () => {
  const records = applyToWorkouts({ sessions: [DONE] }, 'startWorkout', {
    session: PLANNED,
    date: TODAY,
    startedAt: LATER,
  });

  assert.deepEqual(records.session.workout, DONE);
});

test('logSet starts an unstarted workout', () => {
  const records = applyToWorkouts({ sessions: [PLANNED] }, 'logSet', {
    session: PLANNED,
    setLog: SET,
  });

  assert.deepEqual(records.session.workout, STARTED);
});

test('logSet replaces the earlier log of the same set', () => {
  const stored = { sessions: [STARTED], setLogs: [buildSetLog({ reps: 5 })] };

  const records = applyToWorkouts(stored, 'logSet', { session: STARTED, setLog: SET });

  assert.deepEqual(Object.values(records.setLog), [buildSetLog({ reps: 8 })]);
});

test('logSet restores the shown prescription after a replan', () => {
  const replannedSession = buildWorkout({ exerciseSlots: [buildSlot({ loadKg: 70 })] });

  const records = applyToWorkouts({ sessions: [replannedSession] }, 'logSet', {
    session: PLANNED,
    setLog: SET,
  });

  assert.deepEqual(records.session.workout.exerciseSlots, PLANNED.exerciseSlots);
});

test('logSet restores a session that a replan deleted', () => {
  const records = applyToWorkouts({}, 'logSet', { session: PLANNED, setLog: SET });

  assert.deepEqual(records.session.workout, STARTED);
});

test('logSet resumes a started workout that a check-in has skipped meanwhile', () => {
  const sessions = [{ ...STARTED, state: 'skipped' }];

  const records = applyToWorkouts({ sessions }, 'logSet', { session: STARTED, setLog: SET });

  assert.deepEqual(records.session.workout, STARTED);
});

test('logSet dates a late correction with its workout', () => {
  const setLog = { ...SET, date: '2027-01-09' };

  const records = applyToWorkouts({ sessions: [DONE] }, 'logSet', { session: DONE, setLog });

  assert.equal(records.setLog['workout:press:0'].date, '2027-01-04');
});

test('saveSetLog stores a set under the id that logSet gives it', () => {
  const records = applyToWorkouts({}, 'saveSetLog', { ...SET, sessionId: 'workout' });

  assert.deepEqual(Object.values(records.setLog), [buildSetLog()]);
});

test('deleteSetLog deletes only that set', () => {
  const setLogs = [buildSetLog(), buildSetLog({ setIndex: 1 })];

  const records = applyToWorkouts({ setLogs }, 'deleteSetLog', { setLogId: 'workout:press:0' });

  assert.deepEqual(Object.keys(records.setLog), ['workout:press:1']);
});

test('finishWorkout stores the effort and the time', () => {
  const payload = { session: STARTED, date: TODAY, effort: 6, finishedAt: LATER };

  assert.deepEqual(
    applyToWorkouts({ sessions: [STARTED] }, 'finishWorkout', payload).session.workout,
    DONE,
  );
});

test('finishWorkout changes only the effort of a finished workout', () => {
  const payload = {
    session: DONE,
    date: '2027-01-09',
    effort: 9,
    finishedAt: '2027-01-09T08:00:00.000Z',
  };

  const records = applyToWorkouts({ sessions: [DONE] }, 'finishWorkout', payload);

  assert.deepEqual(records.session.workout, { ...DONE, effort: 9 });
});

test('logRun marks a run done with its result', () => {
  const { state, runTarget } = applyToWorkouts({}, 'logRun', {
    session: buildEasyRun(),
    ...RUN_RESULT,
  }).session.run;

  assert.deepEqual([state, runTarget.actualKm, runTarget.actualSec], ['done', 5.2, 1750]);
});

test('updateSessionNote clears a note with null', () => {
  const sessions = [buildWorkout({ note: 'Tired' })];

  const records = applyToWorkouts({ sessions }, 'updateSessionNote', {
    sessionId: 'workout',
    note: null,
  });

  assert.equal(records.session.workout.note, null);
});

for (const [op, description, payload] of [
  ['startWorkout', 'a run', { session: buildEasyRun(), date: TODAY, startedAt: NOW }],
  ['logSet', 'a run', { session: buildEasyRun(), setLog: SET }],
  ['logSet', 'zero reps', { session: PLANNED, setLog: { ...SET, reps: 0 } }],
  ['logSet', 'a negative load', { session: PLANNED, setLog: { ...SET, loadKg: -5 } }],
  ['logSet', 'a load of 1e9', { session: PLANNED, setLog: { ...SET, loadKg: 1e9 } }],
  ['finishWorkout', 'a run', { session: buildEasyRun(), date: TODAY, effort: 6, finishedAt: NOW }],
  ['finishWorkout', 'effort 11', { session: PLANNED, date: TODAY, effort: 11, finishedAt: NOW }],
  ['logRun', 'a lift', { session: PLANNED, ...RUN_RESULT }],
  ['logRun', 'an impossible pace', { session: buildEasyRun(), ...RUN_RESULT, actualKm: 52 }],
]) {
  test(`${op} refuses ${description}`, () => {
    assert.throws(() => applyToWorkouts({}, op, payload), { code: 'invalid_input' });
  });
}
