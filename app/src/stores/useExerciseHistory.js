import { listExerciseHistory } from '@kilomile/domain';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { selectEarlierBestSets, selectEarlierSetLogs } from '../sync/exerciseQueries.js';
import { useErrorStore, useRecordStore, useSyncStore } from './AppContext.js';

const HISTORY_DAY_COUNT = 6;

/** The fields of `session` that the queries need. Logging a set changes none of them. */
function useQueriedWorkout({ id, state, date, finishedAt }) {
  const finishedDate = state === 'done' ? date : null;
  return useMemo(
    () => ({ sessionId: id, finishedDate, finishedAt }),
    [id, finishedDate, finishedAt],
  );
}

/** Returns the result of `loadResult`, or null at first. Reloads when other workouts' logs change. */
function useLoadedResult(loadResult, sessionId) {
  const runBackgroundTask = useErrorStore((state) => state.runBackgroundTask);
  const otherSetLogs = useRecordStore(
    useShallow((state) =>
      Object.values(state.records.setLog).filter((setLog) => setLog.sessionId !== sessionId),
    ),
  );
  const [result, setResult] = useState(null);

  useEffect(() => {
    runBackgroundTask(async () => setResult(await loadResult()));
  }, [loadResult, otherSetLogs, runBackgroundTask]);

  return result;
}

/** Returns `loadHistory(exerciseId)`, which resolves to its recent workouts before `session`. */
export function useLoadExerciseHistory(session) {
  const runQuery = useSyncStore((state) => state.runQuery);
  const workout = useQueriedWorkout(session);

  return useCallback(
    async (exerciseId) => {
      const setLogs = await runQuery((connection) =>
        selectEarlierSetLogs(connection, { exerciseId, dayCount: HISTORY_DAY_COUNT, workout }),
      );
      return listExerciseHistory(setLogs);
    },
    [runQuery, workout],
  );
}

/** Returns the recent workouts of `exerciseId` before `session`, or null while they load. */
export function useExerciseHistory(session, exerciseId) {
  const loadHistory = useLoadExerciseHistory(session);
  const loadResult = useCallback(() => loadHistory(exerciseId), [loadHistory, exerciseId]);
  return useLoadedResult(loadResult, session.id);
}

/** Returns the sets that the exercises of `session` must beat for a record. */
export function useEarlierBestSets(session) {
  const runQuery = useSyncStore((state) => state.runQuery);
  const workout = useQueriedWorkout(session);
  // A string stays equal between renders, and an array would not.
  const joinedExerciseIds = session.exerciseSlots.map((slot) => slot.exerciseId).join();

  const loadResult = useCallback(async () => {
    const loadBestSets = (exerciseId) =>
      runQuery((connection) => selectEarlierBestSets(connection, { exerciseId, workout }));
    return (await Promise.all(joinedExerciseIds.split(',').map(loadBestSets))).flat();
  }, [runQuery, joinedExerciseIds, workout]);
  return useLoadedResult(loadResult, session.id) ?? [];
}
