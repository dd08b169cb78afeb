import { createUpsert } from '@kilomile/domain';
import { createFakeDatabase } from '@kilomile/test/app/fakes/fakeDatabase.js';
import { buildSetLog } from '@kilomile/test/factories/workouts.js';
import { selectEarlierBestSets, selectEarlierSetLogs } from './exerciseQueries.js';
import { migrateDatabase } from './migrations/index.js';
import { writeChanges } from './recordTable.js';

const OPTIONS = {
  exerciseId: 'bench-press',
  dayCount: 2,
  workout: { sessionId: 'workout', finishedDate: null, finishedAt: null },
};

function buildDatedLog(sessionId, loggedAt, overrides) {
  return buildSetLog({ sessionId, date: loggedAt.slice(0, 10), loggedAt, ...overrides });
}

async function openHistory() {
  const connection = await createFakeDatabase().openDatabase('history.db');
  await migrateDatabase(connection);
  const setLogs = [
    buildDatedLog('first', '2026-12-14T09:00:00.000Z', { loadKg: 55 }),
    buildDatedLog('second', '2026-12-21T09:00:00.000Z', { reps: 10 }),
    buildDatedLog('morning', '2026-12-28T09:00:00.000Z'),
    buildDatedLog('evening', '2026-12-28T19:00:00.000Z'),
    buildDatedLog('other', '2026-12-30T09:00:00.000Z', { exerciseId: 'deadlift' }),
    buildSetLog({ loadKg: 100 }),
  ];
  await writeChanges(
    connection,
    setLogs.map((setLog) => createUpsert('setLog', setLog)),
  );
  return connection;
}

async function listSessionIds(options) {
  const setLogs = await selectEarlierSetLogs(await openHistory(), options);
  return setLogs.map((setLog) => setLog.sessionId).sort();
}

test('selects the last dayCount days of one exercise, without the workout itself', async () => {
  expect(await listSessionIds(OPTIONS)).toEqual(['evening', 'morning', 'second']);
});

test('selects nothing that was logged after a finished workout', async () => {
  const workout = {
    sessionId: 'morning',
    finishedDate: '2026-12-28',
    finishedAt: '2026-12-28T10:00:00.000Z',
  };

  expect(await listSessionIds({ ...OPTIONS, workout })).toEqual(['first', 'second']);
});

test('selects the most reps at each earlier load', async () => {
  expect(await selectEarlierBestSets(await openHistory(), OPTIONS)).toEqual([
    { exerciseId: 'bench-press', loadKg: 55, reps: 8 },
    { exerciseId: 'bench-press', loadKg: 60, reps: 10 },
  ]);
});

test.each([selectEarlierSetLogs, selectEarlierBestSets])(
  '%p reads only the exercise index',
  async (selectRows) => {
    const connection = await openHistory();
    const getAllAsync = jest.fn(async () => []);
    await selectRows({ getAllAsync }, OPTIONS);
    const [sql, parameters] = getAllAsync.mock.lastCall;

    const queryPlan = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);

    const tableReads = queryPlan
      .map((step) => step.detail)
      .filter((detail) => detail.includes('records'));
    expect(tableReads.filter((detail) => !detail.includes('set_logs_by_exercise'))).toEqual([]);
  },
);
