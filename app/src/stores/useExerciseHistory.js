import { PROFILE_ID, listExerciseHistory, summarizeExercise } from '@kilomile/domain';
import {
  selectEarlierBestSets,
  selectEarlierSetLogs,
  selectExerciseSetLogs,
} from '../sync/exerciseQueries.js';
import { useRecordStore } from './AppContext.js';
import { useHistoryQuery } from './useHistoryQuery.js';
import { useReportedResult } from './useQueryOutcome.js';

const RECENT_DAY_COUNT = 6;
const NO_SETS = [];

/** Returns the result of `query` on the workouts before `session`. Logging one of its sets reads nothing again. */
function useEarlierWorkouts(query, session, parameters) {
  const { id: sessionId, state, date, finishedAt } = session;
  const finishedDate = state === 'done' ? date : null;
  return useReportedResult(
    useHistoryQuery(query, { ...parameters, sessionId, finishedDate, finishedAt }, (records) =>
      Object.values(records.setLog).filter((setLog) => setLog.sessionId !== sessionId),
    ),
  );
}

async function readRecentWorkouts(connection, { exerciseId, ...workout }) {
  return listExerciseHistory(
    await selectEarlierSetLogs(connection, { exerciseId, dayCount: RECENT_DAY_COUNT, workout }),
  );
}

/** Returns the recent workouts of `exerciseId` before `session`, or null while they load. */
export function useExerciseHistory(session, exerciseId) {
  return useEarlierWorkouts(readRecentWorkouts, session, { exerciseId });
}

async function readBestSets(connection, { joinedExerciseIds, ...workout }) {
  const selectSets = (exerciseId) => selectEarlierBestSets(connection, { exerciseId, workout });
  return (await Promise.all(joinedExerciseIds.split(',').map(selectSets))).flat();
}

/** Returns the sets that the exercises of `session` must beat for a record. */
export function useEarlierBestSets(session) {
  // A string stays equal between renders, and an array would not.
  const joinedExerciseIds = session.exerciseSlots.map((slot) => slot.exerciseId).join();
  return useEarlierWorkouts(readBestSets, session, { joinedExerciseIds }) ?? NO_SETS;
}

/** Returns every set log of `exerciseId`, oldest first, or none while they load. */
export function useExerciseSetLogs(exerciseId) {
  return useReportedResult(useHistoryQuery(selectExerciseSetLogs, exerciseId)) ?? NO_SETS;
}

async function readExerciseSummary(connection, { exerciseId, ...context }) {
  return summarizeExercise(await selectExerciseSetLogs(connection, exerciseId), context);
}

/** Returns the outcome of `summarizeExercise` over all history. */
export function useExerciseSummary(exerciseId) {
  const profile = useRecordStore((state) => state.records.profile[PROFILE_ID]);
  const customExercises = useRecordStore((state) => state.records.customExercise);
  const parameters = { exerciseId, profile, customExercises };
  return useHistoryQuery(readExerciseSummary, parameters, (records) => [records.setLog]);
}
