import {
  applyRestPreferences,
  completeRoutineSlots,
  createRoutine,
  routineFormSchema,
} from '@kilomile/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { createResolver } from '../../components/fields/createResolver.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useCustomExercises } from '../../hooks/useExercise.js';
import { useRecordStore, useServices } from '../../stores/AppContext.js';
import { useRoutines } from './useRoutines.js';

const EMPTY_TEMPLATE = { name: '', exerciseSlots: [] };

/**
 * Returns the `form` of the routine with `routineId`, or of a new one, and `saveRoutine(values)`.
 * A `template` replaces its first values.
 */
export function useRoutineDraft({ routineId, template }) {
  const { device } = useServices();
  const dispatchOperation = useDispatchOperation();
  const customExercises = useCustomExercises();
  const preferences = useRecordStore((state) => state.records.exercisePreference);
  const routines = useRoutines();
  const [id] = useState(() => routineId ?? device.createId());
  const storedRoutine = routines.find((routine) => routine.id === id);
  const { name, exerciseSlots } = applyRestPreferences(
    template ?? storedRoutine ?? EMPTY_TEMPLATE,
    preferences,
  );
  const form = useForm({
    resolver: createResolver(routineFormSchema),
    defaultValues: { name, exerciseSlots: completeRoutineSlots(exerciseSlots, customExercises) },
  });

  async function saveRoutine(values) {
    const slots = completeRoutineSlots(values.exerciseSlots, customExercises);
    // An exercise's own rest time wins over a slot's, so a change here has to change that too.
    for (const { exerciseId, restSec } of slots) {
      if ((preferences[exerciseId]?.restSec ?? restSec) !== restSec)
        await dispatchOperation('updateExercisePreference', { exerciseId, changes: { restSec } });
    }
    const routine = storedRoutine ?? createRoutine({ id }, routines);
    return dispatchOperation('saveRoutine', {
      ...routine,
      name: values.name.trim(),
      exerciseSlots: slots,
    });
  }

  return { form, saveRoutine };
}
