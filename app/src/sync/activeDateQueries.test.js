import { createRecordSet, createUpserts, listActiveDates } from '@kilomile/domain';
import { createFakeDatabase } from '@kilomile/test/app/fakes/fakeDatabase.js';
import {
  buildMealChanges,
  buildRecoveryChanges,
  buildSessionChanges,
} from '@kilomile/test/factories/activity.js';
import { buildMeal } from '@kilomile/test/factories/meals.js';
import { selectActiveDates } from './activeDateQueries.js';
import { migrateDatabase } from './migrations/index.js';
import { writeChanges } from './recordTable.js';

const date = '2027-01-07';

const EATEN = { checked: true };
const SKIPPED = { isSkipped: true };

function buildSlotChanges(fieldsBySlot) {
  const meals = Object.entries(fieldsBySlot).map(([slot, fields]) =>
    buildMeal({ date, slot, ...fields }),
  );
  return createUpserts({ meal: meals });
}

describe.each([
  ['a finished session', buildSessionChanges({ date, state: 'done' }), [date]],
  ['an unfinished session', buildSessionChanges({ date, state: 'inProgress' }), []],
  ['a skipped session', buildSessionChanges({ date, state: 'skipped' }), []],
  [
    'an imported workout',
    createUpserts({ session: [{ id: 'import-1', date, state: 'done' }] }),
    [],
  ],
  ['an imported run', createUpserts({ runLog: [{ id: 'import-1-run', date }] }), []],
  ['a recovery check', buildRecoveryChanges([date]), [date]],
  ['four checked meals', buildMealChanges({ date }), [date]],
  ['three checked meals and no dinner', buildMealChanges({ date, mealCount: 3 }), []],
  ['a checked snack and dinner', buildMealChanges({ date }).slice(-2), [date]],
  ['three of four meals checked', buildMealChanges({ date, checkedCount: 3 }), []],
  ['dinner and extras', buildSlotChanges({ dinner: EATEN, extras: EATEN }), []],
  [
    'two meals and a skipped dinner',
    buildSlotChanges({ breakfast: EATEN, lunch: EATEN, dinner: { ...SKIPPED, items: [] } }),
    [date],
  ],
  ['one meal and a skipped dinner', buildSlotChanges({ lunch: EATEN, dinner: SKIPPED }), []],
  [
    'one meal and three skipped',
    buildSlotChanges({ breakfast: SKIPPED, lunch: SKIPPED, snack: SKIPPED, dinner: EATEN }),
    [date],
  ],
  ['only dinner', buildMealChanges({ date }).slice(-1), []],
  [
    'meals and a recovery check',
    [...buildMealChanges({ date }), ...buildRecoveryChanges([date])],
    [date],
  ],
])('a day with %s', (_title, changes, expectedDates) => {
  test('has the expected active dates in SQL', async () => {
    const connection = await createFakeDatabase().openDatabase('history.db');
    await migrateDatabase(connection);
    await writeChanges(connection, changes);

    expect(await selectActiveDates(connection)).toEqual(expectedDates);
  });

  test('has the expected active dates in memory', () => {
    const range = { fromDate: '2027-01-06', toDate: '2027-01-08' };

    expect(listActiveDates(createRecordSet(changes), range)).toEqual(expectedDates);
  });
});
