import { findExercise } from '../../catalog/exercises/index.js';
import { isExerciseAllowed } from '../lifting/exerciseSelection.js';
import { MAX_SLOT_COUNT } from '../sessions.js';

// An edit is a difference between a workout's `currentSlots` and the `baseSlots` that the planner
// last prescribed for it. `plannedSlots` are its new prescription.

function findSlot(slots, { id }) {
  return slots.find((slot) => slot.id === id);
}

/** Returns `plannedSlot` with the athlete's swap and set count, or null if they removed it. */
function applySlotEdits(plannedSlot, { baseSlot, currentSlot, isAllowed }) {
  if (!currentSlot) return baseSlot ? null : plannedSlot;

  const isSwapped =
    currentSlot.origin === 'swap' &&
    currentSlot.exerciseId !== plannedSlot.exerciseId &&
    isAllowed(currentSlot);
  const hasEditedSets = baseSlot !== undefined && currentSlot.sets !== baseSlot.sets;
  return {
    ...(isSwapped ? currentSlot : plannedSlot),
    sets: hasEditedSets ? currentSlot.sets : plannedSlot.sets,
  };
}

// A workout has each exercise once, and the athlete's slot wins over the planner's.
function omitPlannedDuplicates(slots) {
  const chosenIds = slots.filter(({ origin }) => origin !== 'plan').map((slot) => slot.exerciseId);
  return slots.filter(
    ({ origin, exerciseId }) => origin !== 'plan' || !chosenIds.includes(exerciseId),
  );
}

/**
 * Returns `plannedSlots` with the athlete's swaps, set counts, removals and additions. It leaves
 * out a swap or an addition that breaks `limits`, and removals that would leave no exercise.
 */
export function applyWorkoutEdits(plannedSlots, { baseSlots, currentSlots, limits }) {
  const isAllowed = (slot) => isExerciseAllowed(findExercise(slot.exerciseId), limits);
  const addedSlots = currentSlots.filter((slot) => slot.origin === 'added' && isAllowed(slot));
  const editedSlots = plannedSlots
    .map((slot) =>
      applySlotEdits(slot, {
        baseSlot: findSlot(baseSlots, slot),
        currentSlot: findSlot(currentSlots, slot),
        isAllowed,
      }),
    )
    .filter(Boolean)
    .slice(0, MAX_SLOT_COUNT - addedSlots.length);

  const slots = omitPlannedDuplicates([...editedSlots, ...addedSlots]);
  return slots.length > 0 ? slots : plannedSlots;
}
