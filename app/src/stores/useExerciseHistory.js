import { PROFILE_ID, listExerciseHistory, summarizeExercise } from '@kilomile/domain';
import {
  selectEarlierBestSets,
  selectEarlierSetLogs,
  selectExerciseSetLogs,
} from '../sync/exerciseQueries.js';
import { useRecordStore } from './AppContext.js';
import { useHistoryQuery } from './useHistoryQuery.js';
import { useReportedResult } from './useQueryOutcome.js';

const NO_SETS = [];
const NO_HISTORIES = {};

async function readHistories(connection, { joinedExerciseIds, ...workout }) {
  async function readHistory(exerciseId) {
    const lastDayLogs = await selectEarlierSetLogs(connection, {
      exerciseId,
      dayCount: 1,
      workout,
    });
    const earlierSets = await selectEarlierBestSets(connection, { exerciseId, workout });
    const previousSets = listExerciseHistory(lastDayLogs)[0]?.sets ?? [];
    return [exerciseId, { previousSets, earlierSets }];
  }

  return Object.fromEntries(await Promise.all(joinedExerciseIds.split(',').map(readHistory)));
}

/**
 * Returns, by the id of each exercise of `session` once it has loaded, last time's `previousSets` and
 * the `earlierSets` to beat for a record. Logging a set of `session` reads nothing again.
 */
export function useWorkoutHistories({ id: sessionId, state, date, finishedAt, exerciseSlots }) {
  // A string stays equal between renders, and an array would not.
  const joinedExerciseIds = exerciseSlots.map((slot) => slot.exerciseId).join();
  const finishedDate = state === 'done' ? date : null;
  const outcome = useHistoryQuery(
    readHistories,
    { joinedExerciseIds, sessionId, finishedDate, finishedAt },
    (records) => Object.values(records.setLog).filter((setLog) => setLog.sessionId !== sessionId),
  );
  return useReportedResult(outcome) ?? NO_HISTORIES;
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
