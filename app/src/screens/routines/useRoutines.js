import { applyRestPreferences, sortRoutines } from '@kilomile/domain';
import { useMemo } from 'react';
import { useRecordStore } from '../../stores/AppContext.js';

/** Returns the athlete's routines in their order, with the rest times that a workout would use. */
export function useRoutines() {
  const routinesById = useRecordStore((state) => state.records.routine);
  const preferences = useRecordStore((state) => state.records.exercisePreference);
  return useMemo(
    () =>
      sortRoutines(Object.values(routinesById)).map((routine) =>
        applyRestPreferences(routine, preferences),
      ),
    [routinesById, preferences],
  );
}
