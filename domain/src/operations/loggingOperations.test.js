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
const STARTED = buildWorkout({ state: 'inProgress', logState: 'recorded', startedAt: NOW });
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

test('startWorkout leaves a session that is started early on its day', () => {
  const session = buildWorkout({ date: '2027-01-07' });

  const records = applyToWorkouts({ sessions: [session] }, 'startWorkout', {
    session,
    startedAt: NOW,
  });

  assert.deepEqual(records.session.workout, { ...session, state: 'inProgress', startedAt: NOW });
});

test('logSet gives a workout the date of its first set', () => {
  const session = buildWorkout({
    date: '2027-01-07',
    state: 'inProgress',
    startedAt: '2027-01-02T09:00:00.000Z',
  });

  const records = applyToWorkouts({ sessions: [session] }, 'logSet', { session, setLog: SET });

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

  assert.deepEqual(
    Object.values(records.setLog).map((setLog) => setLog.reps),
    [8],
  );
});

test('logSet stores the target of its slot', () => {
  const records = applyToWorkouts({}, 'logSet', { session: PLANNED, setLog: { ...SET, reps: 5 } });

  assert.deepEqual(records.setLog['workout:press:0'].target, {
    sets: 3,
    reps: 8,
    loadKg: 60,
    repsInReserve: null,
  });
});

test('changeWorkoutDate moves a workout together with its sets', () => {
  const payload = { sessionId: 'workout', date: '2027-01-03', setLogIds: ['workout:press:0'] };

  const records = applyToWorkouts(
    { sessions: [DONE], setLogs: [buildSetLog()] },
    'changeWorkoutDate',
    payload,
  );

  assert.deepEqual(
    [records.session.workout.date, records.setLog['workout:press:0'].date],
    ['2027-01-03', '2027-01-03'],
  );
});

test('finishWorkout writes assumed logs for a workout without a set', () => {
  const payload = { session: PLANNED, date: TODAY, effort: 6, finishedAt: LATER };

  const { setLog } = applyToWorkouts({ sessions: [PLANNED] }, 'finishWorkout', payload);

  assert.deepEqual(
    Object.values(setLog).map(({ isAssumed }) => isAssumed),
    [true, true, true, true, true],
  );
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

test('logSet completes a workout that a check-in has skipped meanwhile', () => {
  const sessions = [{ ...PLANNED, state: 'skipped' }];

  const records = applyToWorkouts({ sessions }, 'logSet', { session: PLANNED, setLog: SET });

  assert.equal(records.session.workout.state, 'done');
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

test('saveSetLog keeps the set that the slot had before a swap', () => {
  const stored = { sessions: [STARTED], setLogs: [buildSetLog({ exerciseId: 'push-up' })] };

  const { setLog } = applyToWorkouts(stored, 'saveSetLog', { ...SET, sessionId: 'workout' });

  assert.deepEqual(
    Object.values(setLog).map(({ exerciseId }) => exerciseId),
    ['push-up', 'bench-press'],
  );
});

test('deleteSetLog deletes only that set', () => {
  const setLogs = [buildSetLog(), buildSetLog({ setIndex: 1 })];

  const records = applyToWorkouts({ setLogs }, 'deleteSetLog', { setLogId: 'workout:press:0' });

  assert.deepEqual(Object.keys(records.setLog), ['workout:press:1']);
});

const EARLY_WORKOUT = { ...STARTED, plannedDate: '2027-01-07' };

test('resetEmptyWorkout undoes the date and the start that a set gave a workout', () => {
  const payload = { sessionId: 'workout', loggedAt: NOW };

  const records = applyToWorkouts({ sessions: [EARLY_WORKOUT] }, 'resetEmptyWorkout', payload);

  assert.deepEqual(
    records.session.workout,
    buildWorkout({ date: '2027-01-07', plannedDate: '2027-01-07' }),
  );
});

test('resetEmptyWorkout keeps a workout running that was started before its set', () => {
  const payload = { sessionId: 'workout', loggedAt: LATER };

  const records = applyToWorkouts({ sessions: [EARLY_WORKOUT] }, 'resetEmptyWorkout', payload);

  assert.equal(records.session.workout.state, 'inProgress');
});

test('finishWorkout keeps the set of another phone in a workout that this one reset', () => {
  const session = { ...STARTED, logState: 'none' };
  const setLogs = [buildSetLog({ reps: 5 })];
  const payload = { session, date: TODAY, effort: 6, finishedAt: LATER };

  const records = applyToWorkouts({ sessions: [session], setLogs }, 'finishWorkout', payload);

  assert.deepEqual(Object.values(records.setLog), setLogs);
});

test('finishWorkout invents no set for a finished workout whose only exercise was removed', () => {
  const payload = { session: DONE, date: TODAY, effort: 9, finishedAt: LATER };

  assert.deepEqual(
    Object.keys(applyToWorkouts({ sessions: [DONE] }, 'finishWorkout', payload).setLog),
    [],
  );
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
  const { session, runLog } = applyToWorkouts({}, 'logRun', {
    session: buildEasyRun(),
    ...RUN_RESULT,
  });

  assert.deepEqual(
    [session.run.state, runLog.run.distanceKm, runLog.run.durationSec],
    ['done', 5.2, 1750],
  );
});

test('saveRunLog creates no session for an unplanned run', () => {
  const result = { distanceKm: 5, durationSec: 1800, effort: 4, loggedAt: NOW };

  const records = applyToWorkouts({}, 'saveRunLog', {
    id: 'own',
    date: TODAY,
    focus: 'easy',
    ...result,
  });

  assert.deepEqual([Object.keys(records.runLog), Object.keys(records.session)], [['own'], []]);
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
  ['logSet', 'negative reps', { session: PLANNED, setLog: { ...SET, reps: -1 } }],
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
