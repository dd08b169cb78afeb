import { createDeletion, listRunBests } from '@kilomile/domain';
import { openHistoryDatabase } from '@kilomile/test/app/historyDatabase.js';
import { buildRunChanges, buildWorkoutChanges } from '@kilomile/test/factories/progressHistory.js';
import { selectHeaviestSets, selectRecordRuns } from './personalRecordQueries.js';

const FIRST_WORKOUT = buildWorkoutChanges({ date: '2022-03-07', sets: [{ loadKg: 100, reps: 5 }] });

function buildLaterWorkout(set, exerciseId) {
  return buildWorkoutChanges({
    date: '2027-01-04',
    exerciseId,
    sets: [{ loadKg: 120, reps: 5, ...set }],
  });
}

async function listHeaviestSets(...changeLists) {
  const sets = await selectHeaviestSets(await openHistoryDatabase(...changeLists));
  return sets.map(
    ({ exerciseId, loadKg, reps, sessionId }) =>
      `${exerciseId} ${loadKg} × ${reps} in ${sessionId}`,
  );
}

test('finds the heaviest set of each exercise and rep count', async () => {
  const sets = await listHeaviestSets(
    FIRST_WORKOUT,
    buildWorkoutChanges({
      date: '2024-05-06',
      sets: [
        { loadKg: 105, reps: 5 },
        { loadKg: 90, reps: 10 },
      ],
    }),
    buildLaterWorkout({ loadKg: 60 }, 'bench-press'),
  );

  expect(sets).toEqual([
    'back-squat 105 × 5 in lift-2024-05-06',
    'back-squat 90 × 10 in lift-2024-05-06',
    'bench-press 60 × 5 in lift-2027-01-04',
  ]);
});

test('ranks no load above assistance', async () => {
  const sets = [
    { loadKg: -20, reps: 8 },
    { loadKg: null, reps: 8 },
  ];

  const heaviestSets = await listHeaviestSets(
    buildWorkoutChanges({ date: '2027-01-04', exerciseId: 'pull-up', sets }),
  );

  expect(heaviestSets).toEqual(['pull-up null × 8 in lift-2027-01-04']);
});

test.each([
  ['an equal set', [buildLaterWorkout({ loadKg: 100 })]],
  ['a heavier warm-up', [buildLaterWorkout({ setType: 'warmUp' })]],
  ['a heavier assumed set', [buildLaterWorkout({ isAssumed: true })]],
  ['a corrected typo', [buildLaterWorkout(), buildLaterWorkout({ loadKg: 20 })]],
  ['a deleted record', [buildLaterWorkout(), [createDeletion('setLog', 'lift-2027-01-04:slot:0')]]],
])('keeps the earlier record after %s', async (_title, changeLists) => {
  const sets = await listHeaviestSets(FIRST_WORKOUT, ...changeLists);

  expect(sets).toEqual(['back-squat 100 × 5 in lift-2022-03-07']);
});

test('finds the longest and the fastest run that was not assumed', async () => {
  const connection = await openHistoryDatabase(
    buildRunChanges({ date: '2027-01-03', distanceKm: 12, durationSec: 4400 }),
    buildRunChanges({ date: '2027-01-05', distanceKm: 4, durationSec: 1202 }),
    buildRunChanges({ date: '2027-01-06', distanceKm: 20, durationSec: 5000, isAssumed: true }),
  );

  expect(await selectRecordRuns(connection)).toMatchObject({
    longest: { date: '2027-01-03' },
    fastest: { date: '2027-01-05' },
  });
});

const RECORDING = { measuredKm: 8, bestEfforts: [{ distance: 'fiveK', durationSec: 1440 }] };

test.each([
  [
    'a stretch inside a recorded run',
    { distanceKm: 8, durationSec: 2600, recording: RECORDING },
    '24:00',
  ],
  ['a run measured a little long', { distanceKm: 5.1, durationSec: 1479 }, '24:10'],
  [
    'a recording whose distance was corrected',
    { distanceKm: 7, durationSec: 2600, recording: RECORDING },
    '25:00',
  ],
  ['a run that is too short', { distanceKm: 4.9, durationSec: 1200 }, '25:00'],
  ['an assumed run', { distanceKm: 5, durationSec: 1200, isAssumed: true }, '25:00'],
])('ranks %s against a 25:00 5K', async (_title, run, expectedTime) => {
  const connection = await openHistoryDatabase(
    buildRunChanges({ date: '2022-03-07', distanceKm: 5, durationSec: 1500 }),
    buildRunChanges({ date: '2027-01-04', ...run }),
  );

  const [best] = listRunBests(await selectRecordRuns(connection), 'km');

  expect(best).toMatchObject({ title: '5K', value: expectedTime });
});
