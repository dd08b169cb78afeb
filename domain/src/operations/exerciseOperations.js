import { array } from 'yup';
import { createDeletion, createKey, createUpsert } from '../records/records.js';
import { restSecSchema } from '../sessions/rest.js';
import { exerciseIdSchema, exerciseSlotSchema, noteSchema } from '../sessions/sessionSchemas.js';
import { MAX_SET_COUNT, MAX_SLOT_COUNT } from '../sessions/sessions.js';
import { removeSessionSlot, reorderSessionSlots, saveSessionSlot } from '../sessions/slotEdits.js';
import { AppError } from '../validation/AppError.js';
import { createIntegerSchema, createObjectSchema, idSchema } from '../validation/fieldSchemas.js';
import { requireKind, requireSession } from './sessionLookup.js';

const EMPTY_PREFERENCE = { restSec: null, replacementExerciseId: null, note: null };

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

    const editedSession = saveSessionSlot(session, slot, index);
    if (editedSession.exerciseSlots.length > MAX_SLOT_COUNT) {
      throw new AppError('invalid_input', `A workout can have up to ${MAX_SLOT_COUNT} exercises.`);
    }
    return [createUpsert('session', editedSession)];
  },
};

export const removeExerciseSlot = {
  affectsPlan: ({ setLogIds }) => setLogIds.length > 0,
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
    return [
      createUpsert('session', removeSessionSlot(requireSession(records, sessionId), slotId)),
      ...setLogIds.map((id) => createDeletion('setLog', id)),
    ];
  },
};

export const reorderExerciseSlots = {
  payloadSchema: createObjectSchema({
    sessionId: idSchema,
    slotIds: array(idSchema).max(MAX_SLOT_COUNT).required(),
  }),
  listRecordKeys: ({ sessionId }) => [createKey('session', sessionId)],
  calculateChanges({ sessionId, slotIds }, records) {
    const session = requireKind(requireSession(records, sessionId), 'lift');
    return [createUpsert('session', reorderSessionSlots(session, slotIds))];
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
