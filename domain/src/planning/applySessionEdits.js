import { isExerciseAllowed } from '../lifting/exerciseSelection.js';
import { swapSlotExercise } from '../lifting/exerciseSwaps.js';
import { prescribeSlot } from '../lifting/prescribeLifts.js';
import { getExercise } from '../sessions/exercises.js';
import { MAX_SLOT_COUNT } from '../sessions/sessions.js';
import { applyAdjustment } from './sessionAdjustment.js';

function findById(items, id) {
  return items.find((item) => item.id === id);
}

function isSlotAllowed({ exerciseId }, { lifter, limits }) {
  return isExerciseAllowed(getExercise(exerciseId, lifter.customExercises), limits);
}

function applySlotEdit(slot, edit, liftingContext) {
  const { exerciseId = slot.exerciseId, repRange = null, ...fields } = edit;
  const setCounts = fields.sets ? { sets: fields.sets, plannedSets: slot.sets } : {};
  if (!isSlotAllowed({ exerciseId }, liftingContext)) return { ...slot, ...setCounts };

  const exercise = getExercise(exerciseId, liftingContext.lifter.customExercises);
  const swappedSlot =
    exerciseId === slot.exerciseId ? slot : swapSlotExercise({ slot, exercise, liftingContext });
  const prescribedSlot = repRange
    ? prescribeSlot({ ...swappedSlot, repRange }, liftingContext)
    : swappedSlot;
  return { ...prescribedSlot, ...fields, ...setCounts };
}

/** Returns the planner's slots and the added ones, or those that `edits.slotIds` names. */
function listEditedSlots({ edits, exerciseSlots }, plannedSlots) {
  const addedSlots = exerciseSlots.filter(({ origin }) => origin === 'added');
  const slotIds = edits.slotIds ?? [...plannedSlots, ...addedSlots].map((slot) => slot.id);
  return slotIds
    .filter((id) => !edits.removedSlotIds.includes(id))
    .map((id) => findById(plannedSlots, id) ?? findById(exerciseSlots, id))
    .filter(Boolean);
}

// The athlete's slot wins over the planner's with the same exercise.
function omitPlannedDuplicates(slots) {
  const chosenIds = slots.filter(({ origin }) => origin !== 'plan').map((slot) => slot.exerciseId);
  return slots.filter(
    ({ origin, exerciseId }) => origin !== 'plan' || !chosenIds.includes(exerciseId),
  );
}

function applySlotEdits(session, plannedSlots, liftingContext) {
  const editedSlots = listEditedSlots(session, plannedSlots)
    .map((slot) => {
      const edit = findById(session.edits.slots, slot.id);
      return edit && slot.origin !== 'added' ? applySlotEdit(slot, edit, liftingContext) : slot;
    })
    .filter((slot) => isSlotAllowed(slot, liftingContext));
  const slots = omitPlannedDuplicates(editedSlots).slice(0, MAX_SLOT_COUNT);
  return slots.length > 0 ? slots : plannedSlots;
}

/**
 * Returns `session` with its new `prescription` and the athlete's stored edits. It leaves out a swap
 * or an addition that breaks an equipment, injury or pain limit, and removals that leave nothing.
 */
export function applySessionEdits(session, { prescription, liftingContext }) {
  const exerciseSlots = applySlotEdits(
    { ...session, ...session.edits.unadjusted },
    prescription.exerciseSlots,
    liftingContext,
  );
  const edits = { ...session.edits, unadjusted: null };
  return applyAdjustment({ ...session, ...prescription, exerciseSlots, edits }, edits.adjustment);
}
