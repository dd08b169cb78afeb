import { findMaxBy } from '../collections/collections.js';
import { getExercise } from '../sessions/exercises.js';
import { estimateLiftMinutes } from '../sessions/sessionDuration.js';
import { countPrescribedSets } from '../sessions/sessions.js';
import { MAX_VOLUME_FACTOR } from '../sessions/volumeLimits.js';
import { isPull } from './movementPatterns.js';

/** Takes sets from the slots that have the most, later slots first, until `slots` fit `minutes`. */
export function removeExcessSets(slots, minutes) {
  const largestSlot = findMaxBy([...slots].reverse(), (slot) => slot.sets);
  if (estimateLiftMinutes(slots) <= minutes || !(largestSlot?.sets > 1)) return slots;
  const fewerSets = slots.map((slot) =>
    slot === largestSlot ? { ...slot, sets: slot.sets - 1 } : slot,
  );
  return removeExcessSets(fewerSets, minutes);
}

/** Drops the last of `slots` until the others fit `minutes` with up to `setCount` sets each. */
export function removeExcessSlots(slots, { minutes, setCount }) {
  const smallestSlots = slots.map((slot) => ({ ...slot, sets: Math.min(slot.sets, setCount) }));
  if (slots.length <= 1 || estimateLiftMinutes(smallestSlots) <= minutes) return slots;
  return removeExcessSlots(slots.slice(0, -1), { minutes, setCount });
}

// Slots gain sets in the order in which a rising volume factor would round them up.
function listSetAdditions(lifts) {
  const additions = lifts.flatMap(({ exerciseSlots }, liftIndex) =>
    exerciseSlots.flatMap((slot, slotIndex) => {
      // Pulls come first, so that they never fall behind the pushes.
      const tieBreak = isPull(getExercise(slot.exerciseId)) ? -1 : slotIndex;
      return Array.from({ length: Math.ceil(slot.sets * MAX_VOLUME_FACTOR) - 1 }, (_, index) => {
        const factor = (index + 1.5) / slot.sets;
        return { liftIndex, slotIndex, tieBreak, factor };
      });
    }),
  );
  return additions.sort(
    (first, second) => first.factor - second.factor || first.tieBreak - second.tieBreak,
  );
}

/**
 * Scales the total sets of `startingLifts` by `volumeFactor`, and shares them among the slots in
 * proportion, as far as each lift's `minutes` allow. Every slot keeps at least one set.
 */
export function distributeSets(startingLifts, volumeFactor) {
  const lifts = startingLifts.map((lift) => ({
    ...lift,
    exerciseSlots: lift.exerciseSlots.map((slot) => ({ ...slot, sets: 1 })),
  }));
  let remainingCount =
    Math.round(countPrescribedSets(startingLifts) * volumeFactor) - countPrescribedSets(lifts);

  for (const { liftIndex, slotIndex } of listSetAdditions(startingLifts)) {
    if (remainingCount <= 0) break;
    const { exerciseSlots, minutes } = lifts[liftIndex];
    exerciseSlots[slotIndex].sets += 1;
    if (estimateLiftMinutes(exerciseSlots) > minutes) exerciseSlots[slotIndex].sets -= 1;
    else remainingCount -= 1;
  }
  return lifts;
}
