import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';

/** Returns `updatePreference(changes)`, which applies to `exerciseId` in every workout. */
export function useUpdateExercisePreference(exerciseId) {
  const dispatchOperation = useDispatchOperation();
  return (changes) => dispatchOperation('updateExercisePreference', { exerciseId, changes });
}
