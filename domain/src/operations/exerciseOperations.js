import { array } from 'yup';
import { createDeletion, createKey, createUpsert } from '../records/records.js';
import { restSecSchema } from '../training/rest.js';
import { exerciseIdSchema, exerciseSlotSchema, noteSchema } from '../training/sessionSchemas.js';
import { MAX_SET_COUNT, MAX_SLOT_COUNT } from '../training/sessions.js';
import { AppError } from '../validation/AppError.js';
import { createIntegerSchema, createObjectSchema, idSchema } from '../validation/fieldSchemas.js';
import { requireSession } from './sessionLookup.js';

const EMPTY_PREFERENCE = { restSec: null, replacementExerciseId: null, note: null };

function upsertSlot(slots, slot, index = slots.length) {
  if (slots.some(({ id }) => id === slot.id)) {
    return slots.map((entry) => (entry.id === slot.id ? slot : entry));
  }
  return [...slots.slice(0, index), slot, ...slots.slice(index)];
}

/** Replaces the session's slot that has the same id, or inserts `slot` at `index` or at the end. */
export const saveExerciseSlot = {
  payloadSchema: createObjectSchema({
    sessionId: idSchema,
    slot: exerciseSlotSchema,
    index: createIntegerSchema({ min: 0, max: MAX_SLOT_COUNT }).optional(),
  }),
  listRecordKeys: ({ sessionId }) => [createKey('session', sessionId)],
  calculateChanges({ sessionId, slot, index }, records) {
    const session = requireSession(records, sessionId);
    if (session.kind !== 'lift') throw new AppError('invalid_input', 'A run can’t have exercises.');

    const exerciseSlots = upsertSlot(session.exerciseSlots, slot, index);
    if (exerciseSlots.length > MAX_SLOT_COUNT) {
      throw new AppError('invalid_input', `A workout can have up to ${MAX_SLOT_COUNT} exercises.`);
    }
    return [createUpsert('session', { ...session, exerciseSlots })];
  },
};

export const removeExerciseSlot = {
  payloadSchema: createObjectSchema({
    sessionId: idSchema,
    slotId: idSchema,
    setLogIds: array(idSchema).max(MAX_SET_COUNT).required(),
  }),
  listRecordKeys: ({ sessionId, setLogIds }) => [
    createKey('session', sessionId),
    ...setLogIds.map((id) => createKey('setLog', id)),
  ],
  calculateChanges({ sessionId, slotId, setLogIds }, records) {
    const session = requireSession(records, sessionId);
    const exerciseSlots = session.exerciseSlots.filter((slot) => slot.id !== slotId);
    return [
      createUpsert('session', { ...session, exerciseSlots }),
      ...setLogIds.map((id) => createDeletion('setLog', id)),
    ];
  },
};

/** `replacementExerciseId` makes the planner use that exercise in place of `exerciseId`. */
export const updateExercisePreference = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({
    exerciseId: exerciseIdSchema,
    changes: createObjectSchema({
      restSec: restSecSchema.notRequired(),
      replacementExerciseId: exerciseIdSchema.notRequired(),
      note: noteSchema,
    }),
  }),
  listRecordKeys: ({ exerciseId }) => [createKey('exercisePreference', exerciseId)],
  calculateChanges({ exerciseId, changes }, records) {
    const preference = records.exercisePreference[exerciseId] ?? {
      id: exerciseId,
      ...EMPTY_PREFERENCE,
    };
    return [createUpsert('exercisePreference', { ...preference, ...changes })];
  },
};
