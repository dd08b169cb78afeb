import {
  listLiftProgress,
  summarizeBodyWeight,
  summarizeThresholdPace,
  summarizeWeeklyTraining,
} from '@kilomile/domain';
import { useCallback, useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { selectTrainingHistory, selectWeighIns } from '../sync/progressQueries.js';
import { useClockStore, useRecordStore, useSyncStore } from './AppContext.js';

/**
 * Runs `query`, and again whenever a record of `recordTypes` changes. Returns
 * `{ result, error, retryQuery }`, where `result` is null until the first run ends.
 */
function useHistoryQuery(query, recordTypes) {
  const runQuery = useSyncStore((state) => state.runQuery);
  const records = useRecordStore(
    useShallow((state) => recordTypes.map((type) => state.records[type])),
  );
  const [outcome, setOutcome] = useState({ result: null, error: null });
  const [retryCount, setRetryCount] = useState(0);

  // The local store runs queries in order, so a later result never arrives before an earlier one.
  useEffect(() => {
    runQuery(query).then(
      (result) => setOutcome({ result, error: null }),
      (error) => setOutcome({ result: null, error }),
    );
  }, [runQuery, query, records, retryCount]);

  return { ...outcome, retryQuery: () => setRetryCount(retryCount + 1) };
}

export function useTrainingProgress({ weightUnit, distanceUnit }) {
  const today = useClockStore((state) => state.today);
  const query = useCallback(
    async (connection) => {
      const history = await selectTrainingHistory(connection, today);
      return {
        lifts: listLiftProgress(history.bestSets, { today, weightUnit }),
        weeksByPeriod: summarizeWeeklyTraining(history.weekTotals, { today, distanceUnit }),
        paceByPeriod: summarizeThresholdPace(history.thresholdPaces, { today, distanceUnit }),
        longestRun: history.longestRun,
        fastestRun: history.fastestRun,
      };
    },
    [today, weightUnit, distanceUnit],
  );
  return useHistoryQuery(query, ['session', 'setLog', 'runZones']);
}

/** Separate from `useTrainingProgress`, so that a weigh-in does not read the training history. */
export function useWeightProgress({ weightUnit }) {
  const today = useClockStore((state) => state.today);
  const query = useCallback(
    async (connection) =>
      summarizeBodyWeight(await selectWeighIns(connection), { today, weightUnit }),
    [today, weightUnit],
  );
  return useHistoryQuery(query, ['weighIn']);
}
