import { createRecordSet, createUpserts } from '@kilomile/domain';
import { openHistoryDatabase } from '@kilomile/test/app/historyDatabase.js';
import { applyHealthChanges, buildHealthWorkout } from '@kilomile/test/factories/healthRecords.js';
import {
  buildActivityChanges,
  buildRunChanges,
  buildWorkoutChanges,
} from '@kilomile/test/factories/progressHistory.js';
import { selectHistoryEntries } from './historyQueries.js';

const SET = { loadKg: 100, reps: 5 };
const HISTORY = [
  buildWorkoutChanges({ date: '2022-03-07', sets: [{ ...SET, setType: 'warmUp' }, SET, SET] }),
  buildRunChanges({ date: '2026-12-30', distanceKm: 5, durationSec: 1500 }),
  buildActivityChanges({ date: '2024-06-01' }),
  buildWorkoutChanges({ date: '2027-01-02', state: 'skipped' }),
  buildWorkoutChanges({ date: '2027-01-04', state: 'planned' }),
];

test.each([
  ['all', 3, ['run', 'activity', 'lift'], false],
  ['all', 2, ['run', 'activity'], true],
  ['lift', 2, ['lift'], false],
])(
  'lists the latest of %s entries up to a limit of %d',
  async (kind, limit, expectedKinds, hasMore) => {
    const page = await selectHistoryEntries(await openHistoryDatabase(...HISTORY), { kind, limit });

    expect([page.entries.map((entry) => entry.kind), page.hasMore]).toEqual([
      expectedKinds,
      hasMore,
    ]);
  },
);

test('counts a workout’s sets without its warm-up', async () => {
  const connection = await openHistoryDatabase(...HISTORY);

  const { entries } = await selectHistoryEntries(connection, { kind: 'lift', limit: 1 });

  expect(entries).toMatchObject([{ setCount: 2, exerciseCount: 1 }]);
});

test('gives an earlier activity from a watch the sport of its source', async () => {
  const workouts = [buildHealthWorkout({ sport: 'lift', startedAt: '2026-12-28T07:00:00Z' })];
  const records = applyHealthChanges(createRecordSet(), { workouts }, { isBackfill: true });
  const connection = await openHistoryDatabase(
    createUpserts({
      activityLog: Object.values(records.activityLog),
      healthLink: Object.values(records.healthLink),
    }),
  );

  const { entries } = await selectHistoryEntries(connection, { kind: 'activity', limit: 1 });

  expect(entries).toMatchObject([{ record: { sourceSport: 'lift' } }]);
});
