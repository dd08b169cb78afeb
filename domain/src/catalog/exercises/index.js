export const EXERCISES = [];

const EXERCISES_BY_ID = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

export function findExercise(exerciseId) {
  return EXERCISES_BY_ID.get(exerciseId);
}
