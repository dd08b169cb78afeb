import { createDeletion, createKey, createUpsert } from '../records/records.js';
import { runLogSchema } from '../running/runLog.js';
import {
  effortSchema,
  noteSchema,
  sessionSchema,
  setLogSchema,
} from '../training/sessionSchemas.js';
import { getSetLogId, isSessionStarted } from '../training/sessions.js';
import { AppError } from '../validation/AppError.js';
import {
  createObjectSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../validation/fieldSchemas.js';
import { requireSession, resolveLoggedSession } from './sessionLookup.js';

function listShownSessionKeys({ session }) {
  return [createKey('session', session.id)];
}

// A session started early or late moves to the day on which it was done.
function markStarted(session, { date, startedAt }) {
  if (session.kind !== 'lift') throw new AppError('invalid_input', 'That session is not a lift.');
  if (isSessionStarted(session)) return session;
  return { ...session, state: 'inProgress', date, startedAt };
}

function upsertSetLog(fields) {
  return createUpsert('setLog', { id: getSetLogId(fields), ...fields });
}

export const startWorkout = {
  payloadSchema: createObjectSchema({
    session: sessionSchema,
    date: dateSchema,
    startedAt: timestampSchema,
  }),
  listRecordKeys: listShownSessionKeys,
  calculateChanges({ session, date, startedAt }, records) {
    const loggedSession = resolveLoggedSession(records, session);
    return [createUpsert('session', markStarted(loggedSession, { date, startedAt }))];
  },
};

/** Logs the first set of a workout, and starts or restores its session if necessary. */
export const logSet = {
  payloadSchema: createObjectSchema({ session: sessionSchema, setLog: setLogSchema }),
  listRecordKeys: ({ session, setLog }) => [
    createKey('session', session.id),
    createKey('setLog', getSetLogId({ ...setLog, sessionId: session.id })),
  ],
  listReadKeys: listShownSessionKeys,
  calculateChanges({ session, setLog }, records) {
    const startedSession = markStarted(resolveLoggedSession(records, session), {
      date: setLog.date,
      startedAt: setLog.loggedAt,
    });
    // A set logged after midnight, or corrected days later, belongs to the day of its workout.
    const fields = { ...setLog, sessionId: session.id, date: startedSession.date };
    return [createUpsert('session', startedSession), upsertSetLog(fields)];
  },
};

/** Logs or corrects a set of a workout that already has one. It leaves the session alone. */
export const saveSetLog = {
  payloadSchema: setLogSchema.shape({ sessionId: sessionSchema.fields.id }),
  listRecordKeys: (setLog) => [createKey('setLog', getSetLogId(setLog))],
  listReadKeys: () => [],
  calculateChanges: (setLog) => [upsertSetLog(setLog)],
};

export const deleteSetLog = {
  payloadSchema: createObjectSchema({ setLogId: idSchema }),
  listRecordKeys: ({ setLogId }) => [createKey('setLog', setLogId)],
  calculateChanges: ({ setLogId }) => [createDeletion('setLog', setLogId)],
};

/** Finishes a workout, or corrects the effort of a finished one. */
export const finishWorkout = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({
    session: sessionSchema,
    date: dateSchema,
    effort: effortSchema,
    finishedAt: timestampSchema,
  }),
  listRecordKeys: listShownSessionKeys,
  calculateChanges({ session, date, effort, finishedAt }, records) {
    const startedSession = markStarted(resolveLoggedSession(records, session), {
      date,
      startedAt: finishedAt,
    });
    const result = { state: 'done', effort, finishedAt: startedSession.finishedAt ?? finishedAt };
    return [createUpsert('session', { ...startedSession, ...result })];
  },
};

/** Logs or corrects the result of a run that was done on `date`. */
export const logRun = {
  payloadSchema: runLogSchema.shape({ session: sessionSchema, finishedAt: timestampSchema }),
  listRecordKeys: listShownSessionKeys,
  calculateChanges({ session, date, actualKm, actualSec, effort, finishedAt }, records) {
    const loggedSession = resolveLoggedSession(records, session);
    if (loggedSession.kind !== 'run')
      throw new AppError('invalid_input', 'That session is not a run.');

    const runTarget = { ...loggedSession.runTarget, actualKm, actualSec };
    const result = {
      state: 'done',
      date,
      effort,
      finishedAt: loggedSession.finishedAt ?? finishedAt,
    };
    return [createUpsert('session', { ...loggedSession, ...result, runTarget })];
  },
};

export const updateSessionNote = {
  payloadSchema: createObjectSchema({ sessionId: idSchema, note: noteSchema.defined() }),
  listRecordKeys: ({ sessionId }) => [createKey('session', sessionId)],
  calculateChanges: ({ sessionId, note }, records) => [
    createUpsert('session', { ...requireSession(records, sessionId), note }),
  ],
};
