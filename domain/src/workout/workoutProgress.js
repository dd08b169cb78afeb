import { findMinBy, sortBy, sumBy } from '../collections/collections.js';
import { isWorkingSet } from '../sessions/logs.js';
import { isRestoredSlot, isSlotLog } from './loggedSlots.js';
import { findSlotGroup, groupSlots } from './supersets.js';

// `setLogs` are always the logs of one session. Warm-up and drop sets are extras, and not counted.

export function getSlotCompletion(slot, setLogs) {
  const loggedCount = setLogs.filter((log) => isSlotLog(slot, log) && isWorkingSet(log)).length;
  // A set that was logged can have been removed or swapped away meanwhile.
  const setCount = isRestoredSlot(slot) ? loggedCount : Math.max(slot.sets, loggedCount);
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

export function findLatestLog(setLogs) {
  return sortBy(setLogs, (setLog) => setLog.loggedAt).at(-1);
}

/** An exercise that was swapped in continues the rounds of the one that it replaced. */
function countRounds(slot, setLogs) {
  return (slot.earlierSetCount ?? 0) + getSlotCompletion(slot, setLogs).loggedCount;
}

/** The exercises of a superset alternate, so the next one is the one with the fewest rounds done. */
function findNextInGroup(group, setLogs) {
  const openSlots = group.filter((slot) => !getSlotCompletion(slot, setLogs).isComplete);
  return findMinBy(openSlots, (slot) => countRounds(slot, setLogs));
}

/** Returns the slot of the next set: the first incomplete one, counting from the last one logged. */
export function findCurrentSlot({ exerciseSlots }, setLogs) {
  const latestLog = findLatestLog(setLogs);
  const groups = groupSlots(exerciseSlots);
  const latestIndex = groups.findIndex(
    (group) => latestLog && group.some((slot) => isSlotLog(slot, latestLog)),
  );
  return [...groups.slice(Math.max(latestIndex, 0)), ...groups]
    .map((group) => findNextInGroup(group, setLogs))
    .find(Boolean);
}

/**
 * Returns the slot whose rest follows the set just logged in `slot`: in a superset, its last one.
 * Returns null in the middle of a superset's round, and after the workout's last set.
 */
export function findRestSlot(session, slot, setLogs) {
  if (getWorkoutCompletion(session, setLogs).remainingCount === 0) return null;

  const group = findSlotGroup(session.exerciseSlots, slot.id) ?? [slot];
  const nextSlot = findNextInGroup(group, setLogs);
  const isRoundOpen = nextSlot && countRounds(nextSlot, setLogs) < countRounds(slot, setLogs);
  return isRoundOpen ? null : group.at(-1);
}
