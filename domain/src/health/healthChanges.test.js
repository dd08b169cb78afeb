import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { NOW, TODAY } from '@kilomile/test/factories/athletes.js';
import {
  applyHealthChanges,
  applyOperations,
  buildHealthOperations,
  buildHealthWorkout,
} from '@kilomile/test/factories/healthRecords.js';
import { buildUnplannedRun } from '@kilomile/test/factories/ownTraining.js';
import {
  applyOperation,
  buildLogSetPayload,
  buildPlanRecords,
} from '@kilomile/test/factories/plans.js';
import { listActiveDates } from '../streak/activeDates.js';

const PLAN = buildPlanRecords();
const TEMPO_RUN = Object.values(PLAN.session).find(({ date }) => date === TODAY);
const LIFT = Object.values(PLAN.session).find(({ kind }) => kind === 'lift');
const WATCH_RUN = buildHealthWorkout();
const APP_COPY = buildHealthWorkout({
  id: 'app',
  startedAt: `${TODAY}T06:59:50Z`,
  durationSec: 2130,
  distanceKm: 6.1,
  heartRateBpm: undefined,
});
const SECOND_RUN = buildHealthWorkout({ id: 'second', startedAt: `${TODAY}T08:15:00Z` });
const WATCH_LIFT = buildHealthWorkout({ sport: 'lift', distanceKm: undefined });

const readWorkouts = (records, ...workouts) => applyHealthChanges(records, { workouts });
const deleteAtSource = (records, id) => applyHealthChanges(records, { deletedIds: [id] });
const listDistancesKm = ({ runLog }) => Object.values(runLog).map((log) => log.distanceKm);
const typeRun = (records, fields) =>
  applyOperation(records, 'saveRunLog', buildUnplannedRun({ distanceKm: 6.2, ...fields }));
const deleteTempoLog = (records) =>
  applyOperation(records, 'deleteSessionLog', { sessionId: TEMPO_RUN.id, setLogIds: [] });
const logSet = (records) =>
  applyOperation(records, 'logSet', buildLogSetPayload(LIFT, { date: TODAY, loggedAt: NOW }));

function editTempoLog(records, changes) {
  const { id } = TEMPO_RUN;
  const payload = { ...records.runLog[id], ...changes, session: records.session[id] };
  return applyOperation(records, 'saveRunLog', payload);
}

function readTempoLog(records) {
  const { distanceKm, effort, note } = records.runLog[TEMPO_RUN.id];
  return { distanceKm, effort, note };
}

const WITH_RUN = readWorkouts(PLAN, WATCH_RUN);
const WITH_RATED_RUN = editTempoLog(WITH_RUN, { effort: 7, note: 'Windy' });

test('fills the planned run with the figures and heart rate, and no effort', () => {
  const { distanceKm, durationSec, effort, source, recording } = WITH_RUN.runLog[TEMPO_RUN.id];

  assert.equal(WITH_RUN.session[TEMPO_RUN.id].state, 'done');
  assert.deepEqual(
    [distanceKm, durationSec, effort, source, recording],
    [6, 2100, null, 'health', { averageHeartRateBpm: 152 }],
  );
});

describe('one run from two sources', () => {
  test('keeps the longer of two apps’ copies', () => {
    assert.deepEqual(listDistancesKm(readWorkouts(PLAN, WATCH_RUN, APP_COPY)), [6.1]);
  });

  test('keeps the heart rate when a copy without one arrives later', () => {
    const { runLog } = readWorkouts(WITH_RUN, APP_COPY);

    assert.deepEqual(
      Object.values(runLog).map(({ recording }) => recording),
      [{ averageHeartRateBpm: 152 }],
    );
  });

  test('falls back to the other copy when one is deleted', () => {
    const records = deleteAtSource(readWorkouts(WITH_RUN, APP_COPY), 'app');

    assert.deepEqual(listDistancesKm(records), [6]);
  });

  test('keeps a run that was typed first', () => {
    assert.deepEqual(listDistancesKm(readWorkouts(typeRun(PLAN), WATCH_RUN)), [6.2]);
  });

  test('adds only the heart rate to a run that was recorded here', () => {
    const fields = { source: 'recording', startedAt: `${TODAY}T07:01:00.000Z` };
    const records = typeRun(PLAN, { ...fields, recording: { measuredKm: 6.2 } });

    assert.deepEqual(Object.values(readWorkouts(records, WATCH_RUN).runLog), [
      { ...records.runLog['own-run'], recording: { measuredKm: 6.2, averageHeartRateBpm: 152 } },
    ]);
  });

  test('withdraws the watch’s run when it is typed afterwards', () => {
    assert.deepEqual(listDistancesKm(readWorkouts(typeRun(WITH_RUN))), [6.2]);
  });

  test('passes the note of a rated watch run on to the run that is typed afterwards', () => {
    const { runLog } = readWorkouts(typeRun(WITH_RATED_RUN, { effort: 5 }));

    assert.deepEqual(
      Object.values(runLog).map(({ distanceKm, effort, note }) => [distanceKm, effort, note]),
      [[6.2, 5, 'Windy']],
    );
  });
});

describe('a lift on the watch', () => {
  test('is an activity if nothing was logged here', () => {
    const [{ type, durationMin }] = Object.values(readWorkouts(PLAN, WATCH_LIFT).activityLog);

    assert.deepEqual({ type, durationMin }, { type: 'other', durationMin: 35 });
  });

  test('adds nothing to a workout that was logged here', () => {
    assert.deepEqual(Object.keys(readWorkouts(logSet(PLAN), WATCH_LIFT).activityLog), []);
  });

  test('gives way to sets that are typed afterwards', () => {
    const records = readWorkouts(logSet(readWorkouts(PLAN, WATCH_LIFT)));

    assert.deepEqual(Object.keys(records.activityLog), []);
  });
});

describe('two runs on one day', () => {
  test('stay two, also with equal figures', () => {
    assert.deepEqual(listDistancesKm(readWorkouts(PLAN, WATCH_RUN, SECOND_RUN)), [6, 6]);
  });

  test('stay two when the athlete says that a similar typed run is another one', () => {
    const noticeId = 'separate-run:own-run';
    const records = typeRun(applyOperation(WITH_RUN, 'dismissNotice', { noticeId }));

    assert.deepEqual(listDistancesKm(readWorkouts(records)), [6, 6.2]);
  });

  test('stay two when only the first was typed', () => {
    const records = readWorkouts(readWorkouts(typeRun(PLAN), WATCH_RUN), SECOND_RUN);

    assert.deepEqual(listDistancesKm(readWorkouts(records)), [6.2, 6]);
  });
});

describe('a change at the source', () => {
  test('is followed, keeping the effort and note', () => {
    const records = readWorkouts(WITH_RATED_RUN, { ...WATCH_RUN, distanceKm: 7 });

    assert.deepEqual(readTempoLog(records), { distanceKm: 7, effort: 7, note: 'Windy' });
  });

  test('is followed when a new record replaces the old one', () => {
    const workouts = [buildHealthWorkout({ id: 'corrected', distanceKm: 7 })];

    const records = applyHealthChanges(WITH_RATED_RUN, { workouts, deletedIds: ['watch'] });

    assert.deepEqual(readTempoLog(records), { distanceKm: 7, effort: 7, note: 'Windy' });
  });

  test('doubles nothing when the replacement comes later, with another start', () => {
    const records = readWorkouts(deleteAtSource(WITH_RATED_RUN, 'watch'), SECOND_RUN);

    assert.deepEqual(listDistancesKm(records), [6]);
  });

  test('to another sport reopens the planned run', () => {
    const records = readWorkouts(WITH_RUN, { ...WATCH_RUN, sport: 'ride' });

    assert.equal(records.session[TEMPO_RUN.id].state, 'planned');
    assert.deepEqual(listDistancesKm(records), []);
    assert.equal(records.activityLog['health-watch'].type, 'ride');
  });

  test('leaves figures that the athlete corrected', () => {
    const records = editTempoLog(WITH_RUN, { distanceKm: 5.5 });

    assert.deepEqual(
      listDistancesKm(readWorkouts(records, { ...WATCH_RUN, distanceKm: 7 })),
      [5.5],
    );
  });
});

describe('a deletion at the source', () => {
  test('removes the run and reopens the planned one', () => {
    const records = deleteAtSource(WITH_RUN, 'watch');

    assert.deepEqual(listDistancesKm(records), []);
    assert.equal(records.session[TEMPO_RUN.id].state, 'planned');
  });

  test('leaves a run that has the athlete’s effort or note', () => {
    const records = deleteAtSource(WITH_RATED_RUN, 'watch');

    assert.deepEqual(readTempoLog(records), { distanceKm: 6, effort: 7, note: 'Windy' });
  });

  test('leaves the typed run that it duplicated', () => {
    const records = deleteAtSource(readWorkouts(typeRun(PLAN), WATCH_RUN), 'watch');

    assert.deepEqual(listDistancesKm(records), [6.2]);
  });
});

describe('a run that the athlete deleted', () => {
  const records = deleteTempoLog(WITH_RUN);

  for (const [reason, workout] of [
    ['it is read again', WATCH_RUN],
    ['it is updated', { ...WATCH_RUN, distanceKm: 7 }],
    ['another app copies it', APP_COPY],
  ]) {
    test(`does not come back when ${reason}`, () => {
      assert.deepEqual(listDistancesKm(readWorkouts(records, workout)), []);
    });
  }
});

describe('two phones', () => {
  const offlineOperations = buildHealthOperations(PLAN, { workouts: [WATCH_RUN] });

  test('a repeated backfill queues nothing', () => {
    const changes = { workouts: [WATCH_RUN] };

    assert.deepEqual(buildHealthOperations(WITH_RUN, changes, { isBackfill: true }), []);
  });

  test('a late copy of the operation keeps the effort and note', () => {
    const records = applyOperations(WITH_RATED_RUN, offlineOperations);

    assert.deepEqual(readTempoLog(records), { distanceKm: 6, effort: 7, note: 'Windy' });
  });

  test('a late copy of the operation does not restore a deleted run', () => {
    const records = applyOperations(deleteTempoLog(WITH_RUN), offlineOperations);

    assert.deepEqual(listDistancesKm(records), []);
  });

  test('an offline read does not replace a planned run that was typed meanwhile', () => {
    const records = typeRun(PLAN, { id: TEMPO_RUN.id, focus: 'tempo', session: TEMPO_RUN });

    assert.deepEqual(listDistancesKm(applyOperations(records, offlineOperations)), [6.2]);
  });

  test('their own copies of one ride become one at the next read', () => {
    const operations = [WATCH_RUN, APP_COPY].flatMap((workout) =>
      buildHealthOperations(PLAN, { workouts: [{ ...workout, sport: 'ride' }] }),
    );

    const records = readWorkouts(applyOperations(PLAN, operations));

    assert.deepEqual(Object.keys(readWorkouts(records).activityLog), ['health-app']);
  });
});

for (const [isBackfill, expectedDates] of [
  [true, [TODAY]],
  [false, ['2026-12-28', TODAY]],
]) {
  test(`counts an earlier day for the streak: ${!isBackfill}, with isBackfill ${isBackfill}`, () => {
    const oldRun = buildHealthWorkout({ id: 'old', startedAt: '2026-12-28T07:00:00Z' });

    const records = applyHealthChanges(PLAN, { workouts: [oldRun, WATCH_RUN] }, { isBackfill });

    assert.deepEqual(
      listActiveDates(records, { fromDate: '2026-12-21', toDate: TODAY }),
      expectedDates,
    );
  });
}
