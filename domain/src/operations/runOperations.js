import { runRouteSchema } from '../recording/route.js';
import { createKey, createUpsert } from '../records/records.js';
import { runEntrySchema, runLogSchema } from '../running/runLog.js';
import { createActivityLog } from '../sessions/activities.js';
import { createRunLog } from '../sessions/logs.js';
import {
  activityLogSchema,
  activityPlanSchema,
  sessionSchema,
} from '../sessions/sessionSchemas.js';
import { timestampSchema } from '../validation/fieldSchemas.js';
import { requireKind, resolveLoggedSession } from './sessionLookup.js';
import { createDeleteOperation, createSaveOperation } from './wholeRecordOperations.js';

// The log of a planned session has that session's id, and its payload carries the `session`.

function listLogKeys(type, { id, session }) {
  return session
    ? [createKey('session', session.id), createKey(type, session.id)]
    : [createKey(type, id)];
}

function completeRunSession(records, { session, date, effort, loggedAt }) {
  const run = requireKind(resolveLoggedSession(records, session), 'run');
  return {
    ...run,
    state: 'done',
    logState: 'recorded',
    date,
    effort,
    finishedAt: run.finishedAt ?? loggedAt,
  };
}

function listRunChanges({ session: shownSession, route, ...fields }, records) {
  if (!shownSession) return [createUpsert('runLog', createRunLog({ ...fields, isAssumed: false }))];
  const session = completeRunSession(records, { ...fields, session: shownSession });
  const { id, focus, workoutType } = session;
  const runLog = createRunLog({
    focus,
    workoutType,

    ...fields,
    id,
    sessionId: id,
    isAssumed: false,
  });
  return [createUpsert('session', session), createUpsert('runLog', runLog)];
}

/** Logs or corrects the distance, time and effort of the run `session`, which was done on `date`. */
export const logRun = {
  affectsPlan: true,
  payloadSchema: runEntrySchema.shape({ session: sessionSchema, finishedAt: timestampSchema }),
  getClockReading: ({ finishedAt }) => finishedAt,
  listRecordKeys: (payload) => listLogKeys('runLog', payload),
  calculateChanges({ session, date, actualKm, actualSec, effort, finishedAt }, records) {
    const { focus, workoutType, ...storedFields } = records.runLog[session.id] ?? {};
    const result = { distanceKm: actualKm, durationSec: actualSec, effort, loggedAt: finishedAt };
    return listRunChanges({ ...storedFields, ...result, session, date }, records);
  },
};

/**
 * Logs or corrects any run. Optional fields that the payload omits keep their stored values.
 * `route` is no part of the log: the server stores it apart, under `recording.routeId`.
 */
export const saveRunLog = {
  affectsPlan: true,
  payloadSchema: runLogSchema.shape({ session: sessionSchema.optional(), route: runRouteSchema }),
  getClockReading: ({ date }) => date,
  listRecordKeys: (payload) => listLogKeys('runLog', payload),
  calculateChanges: listRunChanges,
};

/** Logs or corrects another activity. With a `session`, it is the walk or ride that replaced that run. */
export const saveActivityLog = {
  affectsPlan: true,
  payloadSchema: activityLogSchema.shape({ session: sessionSchema.optional() }),
  getClockReading: ({ date }) => date,
  listRecordKeys: (payload) => listLogKeys('activityLog', payload),
  calculateChanges({ session: shownSession, ...fields }, records) {
    const id = shownSession?.id ?? fields.id;
    const activityLog = createActivityLog({ ...fields, id });
    if (!shownSession) return [createUpsert('activityLog', activityLog)];
    return [
      createUpsert('session', completeRunSession(records, { ...fields, session: shownSession })),
      createUpsert('activityLog', { ...activityLog, sessionId: id }),
    ];
  },
};

export const saveActivityPlan = createSaveOperation('activityPlan', activityPlanSchema);

// A run log or an activity log is deleted with `deleteSessionLog`, also one without a session.
export const deleteActivityPlan = createDeleteOperation('activityPlan');
