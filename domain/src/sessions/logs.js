import { createUpsert, createUpserts } from '../records/records.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { getDefaultWorkoutType, isWorkoutOfFocus } from './workoutTypes.js';

// A log is what the athlete did. No replan changes one.

export const SET_TYPES = ['working', 'warmUp', 'drop', 'failed'];
export const LOG_SOURCES = ['manual', 'recording', 'import', 'health'];

/** Deterministic, so that logging one set twice, or from two phones, leaves one log. */
export function getSetLogId({ sessionId, slotId, setIndex }) {
  return `${sessionId}:${slotId}:${setIndex}`;
}

/** Sets that the athlete added to `slot` are not part of its target. */
export function createSetTarget({ sets, plannedSets, reps, loadKg, repsInReserve = null }) {
  return { sets: Math.min(sets, plannedSets ?? sets), reps, loadKg, repsInReserve };
}

/** Returns the target of a set in `session`, or null if no slot of it prescribes that set's exercise. */
export function findSetTarget(session, { slotId, exerciseId }) {
  const slot = session?.exerciseSlots.find(
    (entry) => entry.id === slotId && entry.exerciseId === exerciseId,
  );
  return slot ? createSetTarget(slot) : null;
}

/** `target` is what the slot prescribed, or null for a set without a prescription. */
export function createSetLog(fields) {
  const defaults = { setType: 'working', repsInReserve: null, target: null, isAssumed: false };
  return { id: getSetLogId(fields), ...defaults, ...fields };
}

/** Warm-up and drop sets say nothing about strength. */
export function isWorkingSet({ setType }) {
  return setType !== 'warmUp' && setType !== 'drop';
}

/** The log of a session's run has that session's id. Any other run has a null `sessionId`. */
export function createRunLog({ workoutType, ...fields }) {
  const { focus } = fields;
  return {
    sessionId: null,
    workoutType: isWorkoutOfFocus(workoutType, focus) ? workoutType : getDefaultWorkoutType(focus),
    effort: null,
    note: null,
    source: 'manual',
    startedAt: null,
    recording: null,
    isAssumed: false,
    ...fields,
  };
}

/** Returns `{ slot, setIndex, id }` for each set that `session` prescribes. */
export function listPrescribedSets(session) {
  return session.exerciseSlots.flatMap((slot) =>
    Array.from({ length: slot.sets }, (_, setIndex) => ({
      slot,
      setIndex,
      id: getSetLogId({ sessionId: session.id, slotId: slot.id, setIndex }),
    })),
  );
}

/** Returns the changes that mark `session` done, with its prescription as assumed logs. */
export function markSessionDone(session, loggedAt) {
  const { id, date, focus, workoutType, runTarget, effort } = session;
  const fields = { sessionId: id, date, loggedAt, isAssumed: true };
  const setLogs = listPrescribedSets(session).map(({ slot, setIndex }) => {
    const { exerciseId, reps, loadKg } = slot;
    const target = createSetTarget(slot);
    return createSetLog({ ...fields, slotId: slot.id, setIndex, exerciseId, reps, loadKg, target });
  });
  const changes = createUpserts({
    session: [{ ...session, state: 'done', logState: 'assumed' }],
    setLog: setLogs,
  });
  if (!runTarget?.distanceKm) return changes;

  const result = {
    distanceKm: runTarget.distanceKm,
    durationSec: runTarget.durationMin * SEC_PER_MIN,
  };
  const runLog = createRunLog({ ...fields, ...result, id, focus, workoutType, effort });
  return [...changes, createUpsert('runLog', runLog)];
}
