import { pairDuplicateEvents } from '../import/duplicateEvents.js';
import { getActivityEvent, getRunEvent, guessRunFocus } from '../import/trainingEvents.js';
import { runLogFormSchema } from '../running/runLog.js';
import { effortSchema, runResultSchema } from '../sessions/sessionSchemas.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { isRide } from './openRun.js';

// A typed result and a recorded one share their form: `{ actualKm, actualSec, effort, date, focus, note }`.

const rideFormSchema = runLogFormSchema
  .omit(['actualKm', 'focus'])
  .shape({ actualSec: runResultSchema.fields.actualSec });

export function getResultFormSchema(session, { isEffortRequired }) {
  const schema = isRide(session) ? rideFormSchema : runLogFormSchema;
  return isEffortRequired ? schema : schema.shape({ effort: effortSchema.nullable() });
}

/** No log can be shorter than a minute. */
export function isRunTooShort({ durationSec }) {
  return durationSec < SEC_PER_MIN;
}

/** Prefills the form of a finished `openRun` from the result of `measureRun`. */
export function getRecordedRunDefaults({ session, date }, { durationSec, recording }) {
  return {
    actualKm: recording?.measuredKm ?? null,
    actualSec: durationSec,
    effort: null,
    date,
    focus: session?.focus ?? guessRunFocus({ durationSec }),
    note: null,
  };
}

/**
 * Returns the `{ op, payload }` that logs the form's `values`. `session` is the planned run, if there
 * is one, and `fields` are further fields of the payload.
 */
export function createResultOperation(values, { session, ...fields }) {
  const { actualKm, actualSec, effort, date, focus, note } = values;
  const log = {
    ...fields,
    session: session ?? undefined,
    date,
    effort,
    note: note?.trim() || null,
  };
  if (isRide(session)) {
    const durationMin = Math.round(actualSec / SEC_PER_MIN);
    return { op: 'saveActivityLog', payload: { ...log, type: 'ride', durationMin } };
  }
  const result = {
    focus,
    workoutType: session?.workoutType ?? undefined,
    distanceKm: actualKm,
    durationSec: actualSec,
  };
  return { op: 'saveRunLog', payload: { ...log, ...result } };
}

/**
 * Returns the one of `runLogs` that the form's `values` may repeat. The logs of two planned runs
 * are never one run, so for a `session` only unplanned ones count.
 */
export function findSimilarRunLog({ date, actualKm }, { session, runLogs }) {
  const event = getRunEvent({ date, distanceKm: actualKm });
  const candidates = runLogs.filter((log) => !log.isAssumed && !(session && log.sessionId));
  const similarEvent = pairDuplicateEvents([event], candidates.map(getRunEvent)).get(event);
  return candidates.find(({ id }) => id === similarEvent?.id);
}

function getLogEvent(log) {
  return 'distanceKm' in log ? getRunEvent(log) : getActivityEvent(log);
}

/** True if `session` has a real log of other training than `log`. */
function hasOtherLog(records, session, log) {
  const storedLog = records.runLog[session.id] ?? records.activityLog[session.id];
  if (!storedLog || storedLog.isAssumed) return false;
  return pairDuplicateEvents([getLogEvent(log)], [getLogEvent(storedLog)]).size === 0;
}

/**
 * Like `createResultOperation`, for a finished `openRun` and its `measurements` from `measureRun`.
 * If another run has filled its session in `records` since the start, it is saved without one.
 */
export function createRecordedRunOperation(values, { openRun, measurements, loggedAt, records }) {
  const { id, session, segments } = openRun;
  const fields = {
    source: 'recording',
    startedAt: new Date(segments[0].startMs).toISOString(),
    loggedAt,
    recording: measurements.recording,
    route: measurements.route ?? undefined,
  };
  const operation = createResultOperation(values, { ...fields, id: session?.id ?? id, session });
  const unplannedLog = { ...operation.payload, id, session: undefined };
  const isUnplanned = !session || hasOtherLog(records, session, unplannedLog);
  return isUnplanned ? { ...operation, payload: unplannedLog } : operation;
}
