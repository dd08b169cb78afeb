import { groupBy, sortBy } from '../collections/collections.js';
import { ADDED_SLOT } from '../lifting/addedExercises.js';
import { isWorkingSet } from '../sessions/logs.js';
import { MAX_SLOT_COUNT } from '../sessions/sessions.js';

// A slot id has at most 40 characters.
function getRestoredSlotId({ exerciseId }) {
  return `log:${exerciseId.slice(-36)}`;
}

export function isRestoredSlot(slot) {
  return slot.id === getRestoredSlotId(slot);
}

/** A set stays with the exercise that was lifted, also if another phone has swapped its slot. */
export function isSlotLog(slot, setLog) {
  if (setLog.exerciseId !== slot.exerciseId) return false;
  return setLog.slotId === slot.id || getRestoredSlotId(setLog) === slot.id;
}

/** Warm-ups come first, whatever their `setIndex`. */
export function sortSets(sets) {
  return sortBy(
    sortBy(sets, (set) => set.setIndex),
    (set) => (set.setType === 'warmUp' ? 0 : 1),
  );
}

/** `setLogs` are the logs of the session of `slot`. */
export function listSlotLogs(slot, setLogs) {
  return sortSets(setLogs.filter((setLog) => isSlotLog(slot, setLog)));
}

function createRestoredSlot(id, slotLogs) {
  const { exerciseId, reps, loadKg } = slotLogs.find(isWorkingSet) ?? slotLogs[0];
  const sets = Math.max(1, slotLogs.filter(isWorkingSet).length);
  return { ...ADDED_SLOT, id, exerciseId, sets, reps: Math.max(1, reps), loadKg };
}

/** Returns `session` with a slot for any of its `setLogs` whose exercise another phone removed or swapped. */
export function restoreLoggedSlots(session, setLogs) {
  const unmatchedLogs = setLogs.filter(
    (setLog) => !session.exerciseSlots.some((slot) => isSlotLog(slot, setLog)),
  );
  if (unmatchedLogs.length === 0) return session;

  const exerciseSlots = [...session.exerciseSlots];
  for (const [id, slotLogs] of groupBy(unmatchedLogs, getRestoredSlotId)) {
    const swappedIndex = exerciseSlots.findIndex((slot) => slot.id === slotLogs[0].slotId);
    const slot = createRestoredSlot(id, slotLogs);
    if (swappedIndex === -1) exerciseSlots.push(slot);
    else
      exerciseSlots.splice(swappedIndex, 0, {
        ...slot,
        supersetId: exerciseSlots[swappedIndex].supersetId,
      });
  }
  return { ...session, exerciseSlots: exerciseSlots.slice(0, MAX_SLOT_COUNT) };
}
