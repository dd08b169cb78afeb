import { readWorkout } from '@kilomile/domain';

const workoutsByRecords = new WeakMap();

/** Returns `readWorkout` of `sessionId`, or null if it is gone. All its subscribers share one result. */
export function selectWorkout(records, sessionId) {
  const session = records.session[sessionId];
  if (!session) return null;
  if (workoutsByRecords.get(records)?.session.id !== sessionId)
    workoutsByRecords.set(records, readWorkout(records, session));
  return workoutsByRecords.get(records);
}
