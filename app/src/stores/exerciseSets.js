import { createUpserts, mergeChanges, readLiftingContext } from '@kilomile/domain';
import { selectRecentSetLogs } from '../sync/recentSetQueries.js';

const DAY_COUNT = 6;

/** Resolves to the records in memory, plus the latest workouts of `exerciseIds`, which can be older. */
export async function loadRecordsWithHistory({ recordStore, syncStore }, exerciseIds) {
  const setLog = await syncStore
    .getState()
    .runQuery((connection) =>
      selectRecentSetLogs(connection, { exerciseIds, dayCount: DAY_COUNT }),
    );
  return mergeChanges(recordStore.getState().records, createUpserts({ setLog }));
}

/** Resolves to the context that prescribes the loads of `exerciseIds` on `date`. */
export async function loadLiftingContext(stores, exerciseIds, date) {
  return readLiftingContext(await loadRecordsWithHistory(stores, exerciseIds), date);
}
