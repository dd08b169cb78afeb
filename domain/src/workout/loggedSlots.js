import { groupBy } from '../collections/collections.js';
import { ADDED_SLOT } from '../lifting/addedExercises.js';
import { MAX_SLOT_COUNT } from '../sessions/sessions.js';

/** Returns `session` with a slot for any of its `setLogs` whose exercise another phone removed. */
export function restoreLoggedSlots(session, setLogs) {
  const slotIds = session.exerciseSlots.map((slot) => slot.id);
  const unmatchedLogs = setLogs.filter((setLog) => !slotIds.includes(setLog.slotId));
  if (unmatchedLogs.length === 0) return session;

  const logsBySlotId = groupBy(unmatchedLogs, (setLog) => setLog.slotId);
  const restoredSlots = [...logsBySlotId].map(([id, slotLogs]) => {
    const [{ exerciseId, reps, loadKg }] = slotLogs;
    return { ...ADDED_SLOT, id, exerciseId, sets: slotLogs.length, reps, loadKg };
  });
  const exerciseSlots = [...session.exerciseSlots, ...restoredSlots].slice(0, MAX_SLOT_COUNT);
  return { ...session, exerciseSlots };
}
