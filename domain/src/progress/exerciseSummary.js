import { groupBy } from '../collections/collections.js';
import { listExerciseHistory } from '../workout/exerciseHistory.js';
import { listLiftProgress } from './liftProgress.js';
import { listLiftRecords, listRecordSessionIds } from './liftRecords.js';
import { EARLIEST_DATE } from './periods.js';

/**
 * Returns `{ lift, repRecords, workouts, months }` for all `setLogs` (oldest first) of one exercise.
 * A month is an array of workouts. `lift` is undefined if no set can be a record.
 */
export function summarizeExercise(setLogs, { profile, customExercises }) {
  const [lift] = listLiftProgress(setLogs, { startDate: EARLIEST_DATE, profile, customExercises });
  const [records] = listLiftRecords(setLogs, { profile, customExercises });
  const recordIds = listRecordSessionIds(setLogs, { exercise: lift?.exercise, profile });
  const workouts = listExerciseHistory(setLogs).map((workout) => ({
    ...workout,
    isRecord: recordIds.includes(workout.sessionId),
    isAssumed: workout.sets.every((set) => set.isAssumed),
  }));
  const months = [...groupBy(workouts, ({ date }) => date.slice(0, 7)).values()];
  return { lift, repRecords: records?.repRecords ?? [], workouts, months };
}
