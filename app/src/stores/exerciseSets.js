import { createUpserts, getGainStartDate, mergeChanges } from '@kilomile/domain';
import { selectEarlierBestSets } from '../sync/exerciseQueries.js';
import { selectRecentSetLogs } from '../sync/recentSetQueries.js';

const DAY_COUNT = 6;
const ANY_WORKOUT = { sessionId: '', finishedDate: null, finishedAt: null };

/** Resolves to the records in memory, plus the latest workouts of `exerciseIds`, which can be older. */
export async function loadRecordsWithHistory({ recordStore, syncStore }, exerciseIds) {
  const setLog = await syncStore
    .getState()
    .runQuery((connection) =>
      selectRecentSetLogs(connection, { exerciseIds, dayCount: DAY_COUNT }),
    );
  return mergeChanges(recordStore.getState().records, createUpserts({ setLog }));
}

/** Returns the candidates for a record in `exerciseId`: all `sets`, and the `earlierSets` that a gain is measured from. */
export async function selectBestSetsNowAndBefore(connection, { exerciseId, today }) {
  const selectSetsBefore = (finishedDate) =>
    selectEarlierBestSets(connection, { exerciseId, workout: { ...ANY_WORKOUT, finishedDate } });
  return {
    sets: await selectSetsBefore(null),
    earlierSets: await selectSetsBefore(getGainStartDate(today)),
  };
}
