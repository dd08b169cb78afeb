import { LOAD_TOLERANCE_KG } from '../lifting/loads.js';
import { prescribeSlot } from '../lifting/prescribeLifts.js';
import { STANDARD_RESERVE } from '../lifting/strength.js';
import { isSetImplausible } from '../lifting/workoutResults.js';
import { isSetUnusual, readLiftingContext } from '../planning/liftingContext.js';
import { isWorkingSet } from '../sessions/logs.js';
import { calculateProvenMaxKg } from './workoutRecords.js';

// How a logged set changes the rest of its workout.

const MIN_SURPLUS_REPS = 2;
const MAX_LISTED_RESERVE = 4;
const MAX_RESERVE = 10;

function getSlotReserve(slot) {
  return slot.repsInReserve ?? STANDARD_RESERVE;
}

/**
 * Returns the `{ value, label }` answers to how many reps a set had left. A first load can be far
 * too light, so `isFirstTime` asks in words that reach further.
 */
export function listReserveOptions(slot, { isFirstTime }) {
  const reserve = getSlotReserve(slot);
  if (!isFirstTime) {
    const counts = [...Array(MAX_LISTED_RESERVE).keys()];
    // "4+" must not read as harder than a lighter week's target of 5.
    const lastOption = {
      value: Math.max(MAX_LISTED_RESERVE, reserve),
      label: `${MAX_LISTED_RESERVE}+`,
    };
    return [...counts.map((value) => ({ value, label: String(value) })), lastOption];
  }
  return [
    { value: 0, label: 'Hard' },
    { value: reserve, label: 'Right' },
    { value: reserve + MAX_LISTED_RESERVE, label: 'Easy' },
    { value: MAX_RESERVE, label: 'Very easy' },
  ];
}

/** Returns a heavier load for the remaining sets of `slot` if its last working set was easy, or null. */
export function findRaisedLoadKg(slot, { slotLogs, records }) {
  const lastLog = slotLogs.findLast(isWorkingSet);
  if (!lastLog?.loadKg) return null;
  const surplusReps =
    lastLog.reps + (lastLog.repsInReserve ?? 0) - slot.reps - getSlotReserve(slot);
  if (slot.repsInReserve === null || surplusReps < MIN_SURPLUS_REPS) return null;

  const { loadKg } = prescribeSlot(
    { ...slot, repRange: [slot.reps, slot.reps] },
    readLiftingContext(records, lastLog.date),
  );
  return loadKg > lastLog.loadKg + LOAD_TOLERANCE_KG ? loadKg : null;
}

/**
 * Returns `slot` with the reps of its first `set`, if the athlete added the exercise and chose a
 * heavier load for fewer reps. Those are then their target, and not missed reps. Otherwise null.
 */
export function applyChosenReps(slot, set) {
  const isHeavierSet = set.setType === 'working' && set.reps > 0 && set.loadKg > slot.loadKg;
  if (slot.origin !== 'added' || !isHeavierSet) return null;
  const correctsTarget = set.setLog?.reps === slot.reps && set.reps > slot.reps;
  if (set.reps >= slot.reps && !correctsTarget) return null;
  return { ...slot, reps: set.reps, repRange: [set.reps, set.reps] };
}

/** Returns whether `set` is far beyond each of `otherSets`. `context` is `{ exercise, profile }`. */
export function exceedsEverySet(set, otherSets, context) {
  return otherSets.every((otherSet) =>
    isSetImplausible(set, { ...context, maxKg: calculateProvenMaxKg(otherSet, context) }),
  );
}

/** Returns whether `set` is far beyond both the estimate of `exercise` and all its logs in `records`. */
export function needsConfirmation(set, { exercise, records, date }) {
  const { lifter } = readLiftingContext(records, date);
  const setLogs = Object.values(records.setLog).filter((log) => log.exerciseId === exercise.id);
  return (
    isSetUnusual(set, { exercise, lifter }) &&
    exceedsEverySet(set, setLogs, { exercise, profile: lifter.profile })
  );
}
