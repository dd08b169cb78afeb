import {
  EARLIEST_DATE,
  PROFILE_ID,
  getAveragedRange,
  getPeriodStart,
  listLiftRecords,
  listMuscleSets,
  summarizePeriod,
} from '@kilomile/domain';
import { selectHeaviestSets, selectRecordRuns } from '../sync/personalRecordQueries.js';
import {
  selectExerciseSetCounts,
  selectNearbyWeighIns,
  selectPeriodHistory,
  selectWeighIns,
} from '../sync/progressQueries.js';
import { useClockStore, useRecordStore } from './AppContext.js';
import { useHistoryQuery } from './useHistoryQuery.js';

async function readProgress(connection, { periodId, ...context }) {
  const options = { ...context, startDate: getPeriodStart(periodId, context.today) };
  const period = summarizePeriod(await selectPeriodHistory(connection, options), options);
  const { average } = period.weeks;
  const exerciseCounts = await selectExerciseSetCounts(connection, getAveragedRange(average));
  return {
    ...period,
    muscleSets: listMuscleSets(exerciseCounts, { ...context, weekCount: average.weekCount }),
    liftRecords: listLiftRecords(await selectHeaviestSets(connection), context),
    recordRuns: await selectRecordRuns(connection),
  };
}

export function useProgress(periodId) {
  const today = useClockStore((state) => state.today);
  const profile = useRecordStore((state) => state.records.profile[PROFILE_ID]);
  const customExercises = useRecordStore((state) => state.records.customExercise);
  return useHistoryQuery(
    readProgress,
    { periodId, today, profile, customExercises },
    ({ session, setLog, runLog, runZones, weighIn }) => [
      session,
      setLog,
      runLog,
      runZones,
      weighIn,
    ],
  );
}

const selectWeighInSources = (records) => [records.weighIn];

export function useWeighIns() {
  return useHistoryQuery(selectWeighIns, EARLIEST_DATE, selectWeighInSources);
}

export function useNearbyWeighIns(date) {
  return useHistoryQuery(selectNearbyWeighIns, date, selectWeighInSources).result ?? [];
}
