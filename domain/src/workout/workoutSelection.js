const MAX_WORKOUT_DURATION_MS = 4 * 3_600_000;

export function isWorkoutAbandoned({ startedAt }, now) {
  return now - new Date(startedAt) >= MAX_WORKOUT_DURATION_MS;
}
