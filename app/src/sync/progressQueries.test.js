import { createUpsert } from '@kilomile/domain';
import { openHistoryDatabase } from '@kilomile/test/app/historyDatabase.js';
import { buildRunChanges, buildWorkoutChanges } from '@kilomile/test/factories/progressHistory.js';
import { buildRun } from '@kilomile/test/factories/reviewRecords.js';
import { selectPeriodHistory } from './progressQueries.js';

const TODAY = '2027-01-07';
const SET = { loadKg: 100, reps: 5 };

async function readHistory(...changeLists) {
  const connection = await openHistoryDatabase(...changeLists);
  return selectPeriodHistory(connection, { startDate: '2026-12-07', today: TODAY });
}

test('keeps the most reps at each load of a day', async () => {
  const { bestSets } = await readHistory(
    buildWorkoutChanges({ date: TODAY, sets: [SET, { loadKg: 100, reps: 12 }] }),
  );

  expect(bestSets).toEqual([{ date: TODAY, exerciseId: 'back-squat', loadKg: 100, reps: 12 }]);
});

test.each([
  ['the logged sets of a workout', { sets: [SET, SET] }, 2],
  ['an assumed set', { sets: [{ ...SET, isAssumed: true }] }, 1],
  ['no warm-up set', { sets: [{ ...SET, setType: 'warmUp' }] }, 0],
  ['no sets for a skipped workout', { state: 'skipped' }, 0],
])('counts %s', async (_title, workout, expectedCount) => {
  const { weekTotals } = await readHistory(buildWorkoutChanges({ date: TODAY, ...workout }));

  expect(weekTotals[0].setCount).toBe(expectedCount);
});

test('ends a week on Sunday', async () => {
  const { weekTotals } = await readHistory(
    buildRunChanges({ date: '2027-01-03', distanceKm: 12, durationSec: 4400 }),
    buildRunChanges({ date: '2027-01-04', distanceKm: 4.5, durationSec: 1700 }),
  );

  expect(weekTotals).toMatchObject([
    { startDate: '2026-12-28', runKm: 12 },
    { startDate: '2027-01-04', runKm: 4.5 },
  ]);
});

test.each([
  ['a missed session', buildWorkoutChanges({ date: '2027-01-05', state: 'planned' }), 1, 0],
  ['today’s open session', buildWorkoutChanges({ date: TODAY, state: 'planned' }), 0, 0],
  ['today’s finished session', buildWorkoutChanges({ date: TODAY }), 1, 1],
  ['an unplanned run', buildRunChanges({ date: TODAY, distanceKm: 5, durationSec: 1800 }), 0, 0],
])('scores the completion of %s', async (_title, changes, dueCount, doneCount) => {
  const { weekTotals } = await readHistory(changes);

  expect(weekTotals).toMatchObject([{ dueCount, doneCount }]);
});

test.each([
  ['workout', buildWorkoutChanges({ date: TODAY, weekId: null }), 1],
  ['run', buildRunChanges({ date: TODAY, distanceKm: 5, durationSec: 1800 }), 0],
])(
  'scores a missed workout with an unplanned %s in its week',
  async (_title, changes, doneCount) => {
    const missedWorkout = buildWorkoutChanges({ date: '2027-01-05', state: 'planned' });

    const { weekTotals } = await readHistory(missedWorkout, changes);

    expect(weekTotals).toMatchObject([{ dueCount: 1, doneCount }]);
  },
);

test.each([
  [4, 1],
  [3.9, 0],
])('scores a missed run of 8 km with an unplanned one of %s km', async (distanceKm, doneCount) => {
  const missedRun = buildRun({ date: '2027-01-05', weekId: '2027-01-04', state: 'planned' });

  const { weekTotals } = await readHistory(
    [createUpsert('session', missedRun)],
    buildRunChanges({ date: TODAY, distanceKm, durationSec: 1500 }),
  );

  expect(weekTotals).toMatchObject([{ dueCount: 1, doneCount }]);
});
