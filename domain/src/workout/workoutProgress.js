import { sortBy, sumBy } from '../collections/collections.js';

// `setLogs` are always the logs of one session.

export function listSlotLogs(slot, setLogs) {
  const slotLogs = setLogs.filter((setLog) => setLog.slotId === slot.id);
  return sortBy(slotLogs, (setLog) => setLog.setIndex);
}

/** Returns the fewest sets that `slot` can have without hiding a logged one. */
export function getMinSetCount(slot, setLogs) {
  return (listSlotLogs(slot, setLogs).at(-1)?.setIndex ?? 0) + 1;
}

export function getSlotCompletion(slot, setLogs) {
  const loggedCount = listSlotLogs(slot, setLogs).length;
  // Another phone may have removed a set that this one has logged.
  const setCount = Math.max(slot.sets, getMinSetCount(slot, setLogs));
  return { loggedCount, setCount, isComplete: loggedCount === setCount };
}

export function getWorkoutCompletion(session, setLogs) {
  const completions = session.exerciseSlots.map((slot) => getSlotCompletion(slot, setLogs));
  const loggedCount = sumBy(completions, (completion) => completion.loggedCount);
  const setCount = sumBy(completions, (completion) => completion.setCount);
  return {
    loggedCount,
    setCount,
    remainingCount: setCount - loggedCount,
    fraction: setCount === 0 ? 0 : loggedCount / setCount,
  };
}

/** Returns the slot of the next set: the first incomplete one, counting from the last one logged. */
export function findCurrentSlot({ exerciseSlots }, setLogs) {
  const latestLog = sortBy(setLogs, (setLog) => setLog.loggedAt).at(-1);
  const latestIndex = exerciseSlots.findIndex((slot) => slot.id === latestLog?.slotId);
  const slotsFromLatest = [...exerciseSlots.slice(Math.max(latestIndex, 0)), ...exerciseSlots];
  return slotsFromLatest.find((slot) => !getSlotCompletion(slot, setLogs).isComplete);
}
