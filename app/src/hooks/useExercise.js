import { getExercise } from '@kilomile/domain';
import { useMemo } from 'react';
import { useRecordStore } from '../stores/AppContext.js';

/** Returns the athlete's `customExercise` records by id, as `getExercise` takes them. */
export function useCustomExercises() {
  return useRecordStore((state) => state.records.customExercise);
}

/** Returns the catalog or custom exercise with `exerciseId`. */
export function useExercise(exerciseId) {
  const customExercises = useCustomExercises();
  return useMemo(() => getExercise(exerciseId, customExercises), [exerciseId, customExercises]);
}
