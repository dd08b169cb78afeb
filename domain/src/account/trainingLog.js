import { findExercise } from '../catalog/exercises/index.js';
import { sortBy } from '../collections/collections.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { FOCUS_LABELS } from '../training/sessions.js';
import { METRIC_UNITS, convertFromKg, convertFromKm } from '../units/units.js';

const DECIMAL_COUNT = 2;
// Resolves one metre in kilometres and in miles.
const SET_DISTANCE_DECIMAL_COUNT = 4;

function describeSession(session) {
  return { session: FOCUS_LABELS[session.focus], effort: session.effort, note: session.note };
}

function describeReps(reps, repUnit, distanceUnit) {
  if (repUnit === 'rep') return { reps };
  if (repUnit === 'second') return { durationSec: reps };
  const distance = convertFromKm(reps / 1000, distanceUnit);
  return { distance: roundToDecimals(distance, SET_DISTANCE_DECIMAL_COUNT) };
}

function createSetRow(setLog, session, { weightUnit, distanceUnit }) {
  const exercise = findExercise(setLog.exerciseId);
  const row = {
    ...(session && describeSession(session)),
    date: setLog.date,
    exercise: exercise.name,
    setNumber: setLog.setIndex + 1,
    ...describeReps(setLog.reps, exercise.repUnit, distanceUnit),
  };
  if (setLog.loadKg === null) return row;
  return { ...row, load: roundToDecimals(convertFromKg(setLog.loadKg, weightUnit), DECIMAL_COUNT) };
}

function createSessionRow(session, { distanceUnit }) {
  const row = { ...describeSession(session), date: session.date };
  if (!session.runTarget?.actualKm) return row;

  const { actualKm, actualSec } = session.runTarget;
  const distance = roundToDecimals(convertFromKm(actualKm, distanceUnit), DECIMAL_COUNT);
  return { ...row, distance, durationSec: actualSec };
}

/** Returns a table, oldest first: one row a logged set, and one a done session without any. */
export function buildTrainingLog({ sessions, setLogs, units = METRIC_UNITS }) {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const loggedSessionIds = new Set(setLogs.map((setLog) => setLog.sessionId));

  const setRows = sortBy(setLogs, (setLog) => `${setLog.loggedAt} ${setLog.id}`).map((setLog) =>
    createSetRow(setLog, sessionsById.get(setLog.sessionId), units),
  );
  const sessionRows = sessions
    .filter((session) => session.state === 'done' && !loggedSessionIds.has(session.id))
    .map((session) => createSessionRow(session, units));

  return {
    headersByField: {
      date: 'Date',
      session: 'Session',
      exercise: 'Exercise',
      setNumber: 'Set',
      reps: 'Reps',
      load: `Load (${units.weightUnit})`,
      distance: `Distance (${units.distanceUnit})`,
      durationSec: 'Time (s)',
      effort: 'Effort',
      note: 'Note',
    },
    rows: sortBy([...setRows, ...sessionRows], (row) => row.date),
  };
}
