import { getRestoredDate } from '../calendar/restoredDate.js';
import { DAYS_PER_WEEK, addDays, getWeekStart } from '../dates/dates.js';
import { createDeletion, createKey, createUpsert, createUpserts } from '../records/records.js';
import {
  createSetLog,
  findSetTarget,
  getSetLogId,
  listPrescribedSets,
  markSessionDone,
} from '../sessions/logs.js';
import {
  effortSchema,
  noteSchema,
  sessionSchema,
  setLogIdsSchema,
  setLogSchema,
} from '../sessions/sessionSchemas.js';
import { UNSTARTED_RESULT, isSessionOpen, isSessionStarted } from '../sessions/sessions.js';
import {
  createObjectSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../validation/fieldSchemas.js';
import {
  parsePayloadSession,
  requireKind,
  requireSession,
  resolveLoggedSession,
} from './sessionLookup.js';

// A tap on Start that is this long before the first set was not the start of this workout.
const MAX_START_GAP_MS = 4 * 3_600_000;

/** Returns the usual id of a set, and the one that it takes if a set of another exercise has that. */
function listSetLogIds(setLog) {
  const id = getSetLogId(setLog);
  return [id, `${id}:${setLog.exerciseId}`];
}

// A swap keeps its slot's id, so a set of the new exercise would replace one of the old exercise.
function selectSetLogId(setLog, records) {
  const [id, swappedId] = listSetLogIds(setLog);
  const isTaken = id in records.setLog && records.setLog[id].exerciseId !== setLog.exerciseId;
  return isTaken || swappedId in records.setLog ? swappedId : id;
}

function listSetKeys(setLog) {
  return [
    createKey('session', setLog.sessionId),
    ...listSetLogIds(setLog).map((id) => createKey('setLog', id)),
  ];
}

function resolveWorkout(records, shownSession) {
  return requireKind(resolveLoggedSession(records, shownSession), 'lift');
}

/** A workout takes its date from its first set. */
function recordFirstSet(session, { date, loggedAt }) {
  const isRecentStart = Date.parse(loggedAt) - Date.parse(session.startedAt) < MAX_START_GAP_MS;
  const state = session.state === 'done' ? 'done' : 'inProgress';
  return {
    ...session,
    state,
    logState: 'recorded',
    date,
    startedAt: isRecentStart ? session.startedAt : loggedAt,
  };
}

// A set logged after midnight, or corrected days later, belongs to the day of its workout.
function listSetChanges(session, setLog, records) {
  const loggedSession = session.logState === 'none' ? recordFirstSet(session, setLog) : session;
  const fields = {
    id: selectSetLogId({ ...setLog, sessionId: session.id }, records),
    sessionId: session.id,
    date: loggedSession.date,
    target: findSetTarget(session, setLog),
  };
  const setChange = createUpsert(
    'setLog',
    createSetLog({ ...setLog, ...fields, isAssumed: false }),
  );
  return loggedSession === session
    ? [setChange]
    : [createUpsert('session', loggedSession), setChange];
}

// The sets of a workout in progress reach the plan when it is finished. One from before last week
// cannot wait, because an ordinary refresh does not read its week.
function isLiveSet(storedSession, { date }, now) {
  const isRecent = date >= addDays(getWeekStart(now.toISOString().slice(0, 10)), -DAYS_PER_WEEK);
  return (
    isRecent &&
    storedSession !== undefined &&
    isSessionOpen(storedSession) &&
    storedSession.date === date
  );
}

export const startWorkout = {
  payloadSchema: createObjectSchema({
    session: sessionSchema,
    date: dateSchema.optional(),
    startedAt: timestampSchema,
  }),
  getClockReading: ({ startedAt }) => startedAt,
  listRecordKeys: ({ session }) => [createKey('session', session.id)],
  calculateChanges({ session, startedAt }, records) {
    const workout = resolveWorkout(records, session);
    return isSessionStarted(workout)
      ? []
      : [createUpsert('session', { ...workout, state: 'inProgress', startedAt })];
  },
};

/** Logs the first set of a workout, and starts or restores its session if necessary. */
export const logSet = {
  affectsPlan: ({ session, setLog }, records, now) =>
    !isLiveSet(records.session[session.id], setLog, now),
  payloadSchema: createObjectSchema({ session: sessionSchema, setLog: setLogSchema }),
  getClockReading: ({ setLog }) => setLog.loggedAt,
  listRecordKeys: ({ session, setLog }) => listSetKeys({ ...setLog, sessionId: session.id }),
  calculateChanges: ({ session, setLog }, records) =>
    listSetChanges(resolveWorkout(records, session), setLog, records),
};

/** Logs or corrects a set of a workout that already has one. */
export const saveSetLog = {
  affectsPlan: (setLog, records, now) => !isLiveSet(records.session[setLog.sessionId], setLog, now),
  payloadSchema: setLogSchema.shape({ sessionId: sessionSchema.fields.id }),
  getClockReading: ({ loggedAt }) => loggedAt,
  listRecordKeys: listSetKeys,
  calculateChanges(setLog, records) {
    const session = records.session[setLog.sessionId];
    return session?.kind === 'lift'
      ? listSetChanges(session, setLog, records)
      : [createUpsert('setLog', createSetLog(setLog))];
  },
};

export const deleteSetLog = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({ setLogId: idSchema }),
  listRecordKeys: ({ setLogId }) => [createKey('setLog', setLogId)],
  calculateChanges: ({ setLogId }) => [createDeletion('setLog', setLogId)],
};

/**
 * Follows the deletion of the only set, logged at `loggedAt`, of a workout in progress. The workout
 * gives up that set's date, and is unstarted again if that set started it.
 */
export const resetEmptyWorkout = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({ sessionId: idSchema, loggedAt: timestampSchema }),
  listRecordKeys: ({ sessionId }) => [createKey('session', sessionId)],
  calculateChanges({ sessionId, loggedAt }, records) {
    const session = records.session[sessionId];
    if (session?.state !== 'inProgress') return [];
    const result = session.startedAt === loggedAt ? UNSTARTED_RESULT : { logState: 'none' };
    return [createUpsert('session', { ...session, ...result, date: getRestoredDate(session) })];
  },
};

/** Finishes a workout, or corrects the effort of a finished one. Without a set, it is marked done on `date`. */
export const finishWorkout = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({
    session: sessionSchema,
    date: dateSchema,
    effort: effortSchema,
    finishedAt: timestampSchema,
  }),
  getClockReading: ({ finishedAt }) => finishedAt,
  listRecordKeys: ({ session }) => [
    createKey('session', session.id),
    ...listPrescribedSets(session).map(({ id }) => createKey('setLog', id)),
  ],
  calculateChanges({ session, date, effort, finishedAt }, records) {
    const workout = requireKind(
      records.session[session.id] ?? parsePayloadSession(session),
      'lift',
    );
    const result = { state: 'done', effort, finishedAt: workout.finishedAt ?? finishedAt };
    if (workout.logState !== 'none') return [createUpsert('session', { ...workout, ...result })];

    // One phone can reset a workout in which another has logged sets. Those must not be overwritten.
    const realLog = listPrescribedSets(session)
      .map(({ id }) => records.setLog[id])
      .find((setLog) => setLog && !setLog.isAssumed);
    if (realLog) {
      const loggedFields = { logState: 'recorded', date: realLog.date };
      return [createUpsert('session', { ...workout, ...result, ...loggedFields })];
    }

    const { focus, exerciseSlots } = requireKind(session, 'lift');
    return markSessionDone({ ...workout, ...result, focus, exerciseSlots, date }, finishedAt);
  },
};

/** Corrects the day on which a workout was done, with its `setLogIds`. */
export const changeWorkoutDate = {
  affectsPlan: true,
  payloadSchema: createObjectSchema({
    sessionId: idSchema,
    date: dateSchema,
    setLogIds: setLogIdsSchema,
  }),
  getClockReading: ({ date }) => date,
  listRecordKeys: ({ sessionId, setLogIds }) => [
    createKey('session', sessionId),
    ...setLogIds.map((id) => createKey('setLog', id)),
  ],
  calculateChanges({ sessionId, date, setLogIds }, records) {
    const session = requireKind(requireSession(records, sessionId), 'lift');
    if (!isSessionStarted(session)) return [];
    const setLogs = setLogIds
      .map((id) => records.setLog[id])
      .filter((setLog) => setLog?.sessionId === sessionId);
    return createUpserts({
      session: [{ ...session, date }],
      setLog: setLogs.map((setLog) => ({ ...setLog, date })),
    });
  },
};

export const updateSessionNote = {
  payloadSchema: createObjectSchema({ sessionId: idSchema, note: noteSchema.defined() }),
  listRecordKeys: ({ sessionId }) => [createKey('session', sessionId)],
  calculateChanges: ({ sessionId, note }, records) => [
    createUpsert('session', { ...requireSession(records, sessionId), note }),
  ],
};
