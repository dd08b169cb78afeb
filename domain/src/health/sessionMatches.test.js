import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import {
  applyHealthChanges,
  applyOperations,
  buildHealthOperations,
  buildHealthWorkout,
} from '@kilomile/test/factories/healthRecords.js';
import { applyOperation, buildPlanRecords } from '@kilomile/test/factories/plans.js';
import { mergeChanges } from '../records/records.js';
import { markSessionDone } from '../sessions/logs.js';
import { findUnratedRun, getEffortNoticeId } from './healthEntries.js';
import { createWorkoutOperation } from './healthLinks.js';
import { listMatchOptions } from './sessionMatches.js';

const PLAN = buildPlanRecords();
const findRun = (focus) => Object.values(PLAN.session).find((session) => session.focus === focus);
const TEMPO_RUN = findRun('tempo');
const LONG_RUN = findRun('long');

const readWorkouts = (records, ...overridesList) =>
  applyHealthChanges(records, { workouts: overridesList.map(buildHealthWorkout) });
const WITH_RUN = readWorkouts(PLAN, {});

function changeMatch(records, logId) {
  const link = records.healthLink['health-watch'];
  const { op, payload } = createWorkoutOperation(link, records, { logId });
  return applyOperation(records, op, payload);
}

test('gives the planned run to the closer of two runs', () => {
  const durationSec = TEMPO_RUN.runTarget.durationMin * 60;
  const jog = { id: 'jog', startedAt: `${TODAY}T05:00:00Z`, durationSec: 1200, distanceKm: 3 };

  assert.equal(readWorkouts(PLAN, jog, { durationSec }).runLog[TEMPO_RUN.id].distanceKm, 6);
});

for (const [title, overrides] of [
  ['a warm-up of five minutes', { durationSec: 300, distanceKm: 0.8 }],
  ['a ride', { sport: 'ride' }],
  ['a run of the day before', { startedAt: '2027-01-03T07:00:00Z' }],
]) {
  test(`leaves the planned run open after ${title}`, () => {
    assert.equal(readWorkouts(PLAN, overrides).session[TEMPO_RUN.id].state, 'planned');
  });
}

test('replaces the assumed figures of a run that was only marked done', () => {
  const records = readWorkouts(mergeChanges(PLAN, markSessionDone(TEMPO_RUN, NOW)), {});

  assert.deepEqual(
    Object.values(records.runLog).map(({ id, distanceKm, isAssumed }) => [
      id,
      distanceKm,
      isAssumed,
    ]),
    [[TEMPO_RUN.id, 6, false]],
  );
});

test('fills the ride that replaces a run', () => {
  const session = {
    ...PLAN.session,
    [TEMPO_RUN.id]: { ...TEMPO_RUN, focus: 'easy', workoutType: 'ride' },
  };

  const records = readWorkouts({ ...PLAN, session }, { sport: 'ride' });

  assert.equal(records.activityLog[TEMPO_RUN.id].sessionId, TEMPO_RUN.id);
});

test('offers the runs of the same week as matches', () => {
  const options = listMatchOptions(WITH_RUN.runLog[TEMPO_RUN.id], Object.values(WITH_RUN.session));

  assert.deepEqual(
    options.map(({ focus }) => focus),
    ['tempo', 'easy', 'long'],
  );
});

test('reopens the first run when the match changes', () => {
  const { session, runLog } = changeMatch(WITH_RUN, LONG_RUN.id);

  assert.deepEqual([session[TEMPO_RUN.id].state, session[LONG_RUN.id].state], ['planned', 'done']);
  assert.deepEqual(Object.keys(runLog), [LONG_RUN.id]);
});

test('returns a run to its planned day when the match changes back', () => {
  const { session } = changeMatch(changeMatch(WITH_RUN, LONG_RUN.id), TEMPO_RUN.id);

  assert.equal(session[LONG_RUN.id].date, '2027-01-09');
});

test('keeps a changed match when a second phone sends the same run late', () => {
  const lateOperations = buildHealthOperations(PLAN, { workouts: [buildHealthWorkout()] });

  const { runLog } = applyOperations(changeMatch(WITH_RUN, LONG_RUN.id), lateOperations);

  assert.deepEqual(Object.keys(runLog), [LONG_RUN.id]);
});

test('keeps an extra run unmatched when its source updates it', () => {
  const records = readWorkouts(changeMatch(WITH_RUN, 'health-watch'), { distanceKm: 7 });

  assert.deepEqual(
    Object.values(records.runLog).map(({ sessionId, distanceKm }) => [sessionId, distanceKm]),
    [[null, 7]],
  );
});

for (const [today, expectedId] of [
  ['2027-01-06', TEMPO_RUN.id],
  ['2027-01-07', undefined],
]) {
  test(`${expectedId ? 'asks' : 'no longer asks'} on ${today} for the effort of Monday’s run`, () => {
    assert.equal(findUnratedRun(WITH_RUN, today)?.id, expectedId);
  });
}

test('does not ask again for a dismissed run after its match changes', () => {
  const noticeId = getEffortNoticeId(WITH_RUN.runLog[TEMPO_RUN.id]);
  const records = applyOperation(WITH_RUN, 'dismissNotice', { noticeId });

  assert.equal(findUnratedRun(changeMatch(records, LONG_RUN.id), TODAY), undefined);
});
