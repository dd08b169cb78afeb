import { convertLoadKg } from '../lifting/loads.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { getExercise } from '../sessions/exercises.js';
import { restoreLoggedSlots } from './loggedSlots.js';

export const MAX_WORKOUT_DURATION_MS = 4 * 3_600_000;

export function isWorkoutAbandoned({ startedAt }, now) {
  return now - new Date(startedAt) >= MAX_WORKOUT_DURATION_MS;
}

function convertSlotLoad(slot, records) {
  if (!slot.loadKg) return slot;
  const { loadType } = getExercise(slot.exerciseId, records.customExercise);
  const loadKg = convertLoadKg(slot.loadKg, { loadType, profile: records.profile[PROFILE_ID] });
  return loadKg === slot.loadKg ? slot : { ...slot, loadKg };
}

/**
 * Returns `{ session, setLogs }` as the athlete sees the stored `session`: with a slot for every
 * logged set, and with loads in their present unit.
 */
export function readWorkout(records, session) {
  const setLogs = Object.values(records.setLog).filter(({ sessionId }) => sessionId === session.id);
  const exerciseSlots = session.exerciseSlots.map((slot) => convertSlotLoad(slot, records));
  return { session: restoreLoggedSlots({ ...session, exerciseSlots }, setLogs), setLogs };
}
