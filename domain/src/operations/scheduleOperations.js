import { array } from 'yup';
import { createDeletion, createKey, createUpsert } from '../records/records.js';
import { getRestoredDate } from '../training/calendar/restoredDate.js';
import { sessionSchema } from '../training/sessionSchemas.js';
import {
  MAX_SET_COUNT,
  MAX_SLOT_COUNT,
  UNSTARTED_RESULT,
  isSessionStarted,
} from '../training/sessions.js';
import { AppError } from '../validation/AppError.js';
import { createObjectSchema, dateSchema, idSchema } from '../validation/fieldSchemas.js';
import { requireSession } from './sessionLookup.js';

const MAX_MOVE_COUNT = 14;

const sessionIdPayloadSchema = createObjectSchema({ sessionId: idSchema });

function listSessionKeys({ sessionId }) {
  return [createKey('session', sessionId)];
}

// Logged work wins: a session that another phone has started meanwhile stays as it is.
function updateUnstartedSession(records, sessionId, changes) {
  const session = requireSession(records, sessionId);
  return isSessionStarted(session) ? [] : [createUpsert('session', { ...session, ...changes })];
}

export const moveSessions = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({
    moves: array(createObjectSchema({ sessionId: idSchema, date: dateSchema }))
      .max(MAX_MOVE_COUNT)
      .required(),
  }),
  listRecordKeys: ({ moves }) => moves.flatMap(listSessionKeys),
  calculateChanges: ({ moves }, records) =>
    moves.flatMap(({ sessionId, date }) => updateUnstartedSession(records, sessionId, { date })),
};

export const skipSession = {
  affectsPlan: true,
  payloadSchema: sessionIdPayloadSchema,
  listRecordKeys: listSessionKeys,
  calculateChanges: ({ sessionId }, records) =>
    updateUnstartedSession(records, sessionId, { state: 'skipped' }),
};

export const unskipSession = {
  affectsPlan: true,
  payloadSchema: sessionIdPayloadSchema,
  listRecordKeys: listSessionKeys,
  calculateChanges: ({ sessionId }, records) =>
    updateUnstartedSession(records, sessionId, { state: 'planned' }),
};

function requireUnplanned({ weekId }) {
  if (weekId !== null)
    throw new AppError('invalid_input', `session.weekId must be null, received ${weekId}`);
}

export const addSession = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({ session: sessionSchema }),
  listRecordKeys: ({ session }) => [createKey('session', session.id)],
  calculateChanges({ session }, records) {
    requireUnplanned(session);
    return records.session[session.id] ? [] : [createUpsert('session', session)];
  },
};

/** Removes a session that was added by hand, unless it has been started meanwhile. */
export const removeSession = {
  affectsPlan: true,
  payloadSchema: sessionIdPayloadSchema,
  listRecordKeys: listSessionKeys,
  calculateChanges({ sessionId }, records) {
    const session = records.session[sessionId];
    if (!session || isSessionStarted(session)) return [];
    requireUnplanned(session);
    return [createDeletion('session', sessionId)];
  },
};

function clearResult(session) {
  const runTarget = session.runTarget && { ...session.runTarget, actualKm: null, actualSec: null };
  return { ...session, ...UNSTARTED_RESULT, date: getRestoredDate(session), runTarget };
}

/** Deletes what was logged. A planned session returns to the plan; an added one is removed. */
export const deleteSessionLog = {
  affectsPlan: true,
  payloadSchema: sessionIdPayloadSchema.shape({
    setLogIds: array(idSchema)
      .max(MAX_SLOT_COUNT * MAX_SET_COUNT)
      .required(),
  }),
  listRecordKeys: ({ sessionId, setLogIds }) => [
    createKey('session', sessionId),
    ...setLogIds.map((id) => createKey('setLog', id)),
  ],
  calculateChanges({ sessionId, setLogIds }, records) {
    const session = records.session[sessionId];
    const sessionChange = session?.weekId
      ? createUpsert('session', clearResult(session))
      : createDeletion('session', sessionId);
    return [sessionChange, ...setLogIds.map((id) => createDeletion('setLog', id))];
  },
};
