import {
  PROFILE_ID,
  listLiftProgress,
  summarizeBodyWeight,
  summarizeThresholdPace,
  summarizeWeeklyTraining,
} from '@kilomile/domain';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  selectNearbyWeighIns,
  selectTrainingHistory,
  selectWeighIns,
} from '../sync/progressQueries.js';
import { useClockStore, useRecordStore, useSyncStore } from './AppContext.js';
import { useQueryOutcome } from './useQueryOutcome.js';

/** Returns the outcome of `query`, which runs again whenever a record of `recordTypes` changes. */
function useHistoryQuery(query, recordTypes) {
  const runQuery = useSyncStore((state) => state.runQuery);
  const records = useRecordStore(
    useShallow((state) => recordTypes.map((type) => state.records[type])),
  );
  const loadResult = useCallback(() => runQuery(query), [runQuery, query]);
  return useQueryOutcome(loadResult, records);
}

export function useTrainingProgress({ weightUnit, distanceUnit }) {
  const today = useClockStore((state) => state.today);
  const weightKg = useRecordStore((state) => state.records.profile[PROFILE_ID]?.weightKg);
  const customExercises = useRecordStore((state) => state.records.customExercise);
  const query = useCallback(
    async (connection) => {
      const history = await selectTrainingHistory(connection, today);
      return {
        lifts: listLiftProgress(history.bestSets, {
          today,
          profile: { weightKg, weightUnit },
          customExercises,
        }),
        weeksByPeriod: summarizeWeeklyTraining(history.weekTotals, { today, distanceUnit }),
        paceByPeriod: summarizeThresholdPace(history.thresholdPaces, { today, distanceUnit }),
        longestRun: history.longestRun,
        fastestRun: history.fastestRun,
      };
    },
    [today, weightKg, weightUnit, distanceUnit, customExercises],
  );
  return useHistoryQuery(query, ['session', 'setLog', 'runZones']);
}

/** Separate from `useTrainingProgress`, so that a logged set does not read the weigh-ins. */
export function useWeightProgress({ weightUnit }) {
  const today = useClockStore((state) => state.today);
  const query = useCallback(
    async (connection) =>
      summarizeBodyWeight(await selectWeighIns(connection), { today, weightUnit }),
    [today, weightUnit],
  );
  return useHistoryQuery(query, ['weighIn']);
}

export function useWeighIns() {
  return useHistoryQuery(selectWeighIns, ['weighIn']);
}

export function useNearbyWeighIns(date) {
  const query = useCallback((connection) => selectNearbyWeighIns(connection, date), [date]);
  return useHistoryQuery(query, ['weighIn']).result ?? [];
}
