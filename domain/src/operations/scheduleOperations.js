import { array } from 'yup';
import { getRestoredDate } from '../calendar/restoredDate.js';
import { adjustmentSchema, applyAdjustment } from '../planning/sessionAdjustment.js';
import { createDeletion, createKey, createUpsert } from '../records/records.js';
import { sessionSchema, setLogIdsSchema } from '../sessions/sessionSchemas.js';
import { LIFT_FOCUSES } from '../sessions/sessionTypes.js';
import { UNSTARTED_RESULT, isSessionStarted } from '../sessions/sessions.js';
import { AppError } from '../validation/AppError.js';
import {
  createEnumSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
} from '../validation/fieldSchemas.js';
import { parsePayloadSession, requireKind, requireSession } from './sessionLookup.js';

const MAX_MOVE_COUNT = 14;

const sessionIdPayloadSchema = createObjectSchema({ sessionId: idSchema });

function listSessionKeys({ sessionId }) {
  return [createKey('session', sessionId)];
}

// Logged work wins: a session that another phone has started meanwhile stays as it is.
function updateUnstartedSession(records, sessionId, updateSession) {
  const session = requireSession(records, sessionId);
  return isSessionStarted(session) ? [] : [createUpsert('session', updateSession(session))];
}

function setSkipped(session, isSkipped) {
  return {
    ...session,
    state: isSkipped ? 'skipped' : 'planned',
    edits: { ...session.edits, isSkipped },
  };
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
    moves.flatMap(({ sessionId, date }) =>
      updateUnstartedSession(records, sessionId, (session) => ({ ...session, date })),
    ),
};

export const skipSession = {
  affectsPlan: true,
  payloadSchema: sessionIdPayloadSchema,
  listRecordKeys: listSessionKeys,
  calculateChanges: ({ sessionId }, records) =>
    updateUnstartedSession(records, sessionId, (session) => setSkipped(session, true)),
};

export const unskipSession = {
  affectsPlan: true,
  payloadSchema: sessionIdPayloadSchema,
  listRecordKeys: listSessionKeys,
  calculateChanges: ({ sessionId }, records) =>
    updateUnstartedSession(records, sessionId, (session) => setSkipped(session, false)),
};

/** Makes an unstarted session shorter, easier, or a walk or ride. A null `adjustment` restores it. */
export const adjustSession = {
  affectsPlan: true,
  payloadSchema: sessionIdPayloadSchema.shape({ adjustment: adjustmentSchema.nullable() }),
  listRecordKeys: listSessionKeys,
  calculateChanges: ({ sessionId, adjustment }, records) =>
    updateUnstartedSession(records, sessionId, (session) => applyAdjustment(session, adjustment)),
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
    return records.session[session.id]
      ? []
      : [createUpsert('session', parsePayloadSession(session))];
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
  return setSkipped({ ...session, ...UNSTARTED_RESULT, date: getRestoredDate(session) }, false);
}

/** Deletes what was logged. A planned session returns to the plan; an added one is removed. */
export const deleteSessionLog = {
  affectsPlan: true,
  payloadSchema: sessionIdPayloadSchema.shape({
    setLogIds: setLogIdsSchema,
  }),
  listRecordKeys: ({ sessionId, setLogIds }) => [
    createKey('session', sessionId),
    createKey('runLog', sessionId),
    createKey('activityLog', sessionId),
    ...setLogIds.map((id) => createKey('setLog', id)),
  ],
  calculateChanges({ sessionId, setLogIds }, records) {
    const session = records.session[sessionId];
    const sessionChange = session?.weekId
      ? createUpsert('session', clearResult(session))
      : createDeletion('session', sessionId);
    return [
      sessionChange,
      createDeletion('runLog', sessionId),
      createDeletion('activityLog', sessionId),
      ...setLogIds.map((id) => createDeletion('setLog', id)),
    ];
  },
};

/** Changes the name or focus of a workout that was added by hand. */
export const updateWorkout = {
  affectsPlan: ({ changes }) => 'focus' in changes,
  payloadSchema: sessionIdPayloadSchema.shape({
    changes: createObjectSchema({
      name: sessionSchema.fields.name,
      focus: createEnumSchema(LIFT_FOCUSES).optional(),
    }),
  }),
  listRecordKeys: listSessionKeys,
  calculateChanges({ sessionId, changes }, records) {
    const session = requireKind(requireSession(records, sessionId), 'lift');
    requireUnplanned(session);
    return [createUpsert('session', { ...session, ...changes })];
  },
};
