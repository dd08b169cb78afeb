import { sortBy } from '../collections/collections.js';

// Each function returns the session with its slots changed, and the change stored in `edits`.

const STRUCTURE_FIELDS = ['exerciseId', 'sets', 'supersetId'];
const TARGET_FIELDS = ['reps', 'loadKg', 'restSec'];

function pickChangedFields(storedSlot, slot, fields) {
  const changedFields = fields.filter(
    (field) => (slot[field] ?? null) !== (storedSlot[field] ?? null),
  );
  return Object.fromEntries(changedFields.map((field) => [field, slot[field] ?? null]));
}

// A swap or a new set count brings along the load that was on screen, which the athlete did not choose.
function findEditedFields(storedSlot, slot) {
  const structure = pickChangedFields(storedSlot, slot, STRUCTURE_FIELDS);
  return Object.keys(structure).length > 0
    ? structure
    : pickChangedFields(storedSlot, slot, TARGET_FIELDS);
}

function mergeSlotEdit(edit, fields) {
  const { reps, loadKg, repRange, ...exerciseIndependentEdit } = edit;
  return { ...(fields.exerciseId ? exerciseIndependentEdit : edit), ...fields };
}

function replaceSlot(session, storedSlot, slot) {
  const { id } = slot;
  const previousEdit = session.edits.slots.find((edit) => edit.id === id) ?? { id };
  const slotEdits = [
    ...session.edits.slots.filter((edit) => edit.id !== id),
    mergeSlotEdit(previousEdit, findEditedFields(storedSlot, slot)),
  ];
  const hasAddedSets = slot.sets > storedSlot.sets;
  const savedSlot = hasAddedSets
    ? { ...slot, plannedSets: storedSlot.plannedSets ?? storedSlot.sets }
    : slot;
  return {
    ...session,
    exerciseSlots: session.exerciseSlots.map((entry) => (entry.id === id ? savedSlot : entry)),
    edits: { ...session.edits, slots: slotEdits },
  };
}

function listSlotIds(slots) {
  return slots.map((slot) => slot.id);
}

function insertSlot(session, slot, index = session.exerciseSlots.length) {
  const { edits, exerciseSlots: slots } = session;
  const exerciseSlots = [...slots.slice(0, index), slot, ...slots.slice(index)];
  const removedSlotIds = edits.removedSlotIds.filter((id) => id !== slot.id);
  const slotIds = edits.slotIds && listSlotIds(exerciseSlots);
  return { ...session, exerciseSlots, edits: { ...edits, removedSlotIds, slotIds } };
}

/** Replaces the slot that has the same id, or inserts `slot` at `index` or at the end. */
export function saveSessionSlot(session, slot, index) {
  const storedSlot = session.exerciseSlots.find(({ id }) => id === slot.id);
  return storedSlot ? replaceSlot(session, storedSlot, slot) : insertSlot(session, slot, index);
}

export function removeSessionSlot(session, slotId) {
  const removedSlots = session.exerciseSlots.filter(
    ({ id, origin }) => id === slotId && origin !== 'added',
  );
  const removedSlotIds = [...session.edits.removedSlotIds, ...listSlotIds(removedSlots)];
  return {
    ...session,
    exerciseSlots: session.exerciseSlots.filter(({ id }) => id !== slotId),
    edits: { ...session.edits, removedSlotIds },
  };
}

/** Slots that `slotIds` lacks, such as one that another phone added, go last. */
export function reorderSessionSlots(session, slotIds) {
  const exerciseSlots = sortBy(session.exerciseSlots, ({ id }) =>
    slotIds.includes(id) ? slotIds.indexOf(id) : slotIds.length,
  );
  return {
    ...session,
    exerciseSlots,
    edits: { ...session.edits, slotIds: listSlotIds(exerciseSlots) },
  };
}
