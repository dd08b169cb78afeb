import isDeepEqual from 'fast-deep-equal';
import { createContext, useContext, useRef } from 'react';
import { useStore } from 'zustand';
import { useRecordStore } from '../../stores/AppContext.js';
import { selectWorkout } from './selectWorkout.js';

/** Holds `{ sessionId, workoutStore, setActions }` for the workout on screen. None of them changes. */
export const WorkoutContext = createContext(null);

export function useWorkoutStore(selector) {
  return useStore(useContext(WorkoutContext).workoutStore, selector);
}

export function useSetActions() {
  return useContext(WorkoutContext).setActions;
}

/**
 * Returns `selectValue({ session, setLogs }, records)`, and re-renders only when that changes by
 * value. A logged set therefore renders just the components that show it.
 */
export function useWorkoutValue(selectValue) {
  const { sessionId } = useContext(WorkoutContext);
  const valueRef = useRef();

  return useRecordStore(({ records }) => {
    const workout = selectWorkout(records, sessionId);
    const value = workout ? selectValue(workout, records) : valueRef.current;
    if (!isDeepEqual(value, valueRef.current)) valueRef.current = value;
    return valueRef.current;
  });
}
