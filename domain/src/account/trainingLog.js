import { sortBy } from '../collections/collections.js';
import { addSourceSport } from '../health/healthLinks.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { getActivityTitle } from '../sessions/activities.js';
import { getExercise } from '../sessions/exercises.js';
import { getSessionTitle } from '../sessions/sessionText.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { METRIC_UNITS, convertFromKg, convertFromKm } from '../units/units.js';

const DECIMAL_COUNT = 2;
// Resolves one metre in kilometres and in miles.
const SET_DISTANCE_DECIMAL_COUNT = 4;
const SET_TYPE_LABELS = { warmUp: 'Warm-up', drop: 'Drop', failed: 'Failed' };

function describeSession(session) {
  return { session: getSessionTitle(session), effort: session.effort, note: session.note };
}

function describeReps(reps, repUnit, distanceUnit) {
  if (repUnit === 'rep') return { reps };
  if (repUnit === 'second') return { durationSec: reps };
  const distance = convertFromKm(reps / 1000, distanceUnit);
  return { distance: roundToDecimals(distance, SET_DISTANCE_DECIMAL_COUNT) };
}

function createSetRow(setLog, records, { weightUnit, distanceUnit }) {
  const session = records.session[setLog.sessionId];
  const exercise = getExercise(setLog.exerciseId, records.customExercise);
  const row = {
    ...(session && describeSession(session)),
    date: setLog.date,
    exercise: exercise.name,
    setNumber: SET_TYPE_LABELS[setLog.setType] ?? setLog.setIndex + 1,
    ...describeReps(setLog.reps, exercise.repUnit, distanceUnit),
  };
  if (setLog.loadKg === null) return row;
  return { ...row, load: roundToDecimals(convertFromKg(setLog.loadKg, weightUnit), DECIMAL_COUNT) };
}

function createRunRow(runLog, records, { distanceUnit }) {
  const { date, distanceKm, durationSec, sessionId } = runLog;
  const distance = roundToDecimals(convertFromKm(distanceKm, distanceUnit), DECIMAL_COUNT);
  const note = runLog.note ?? records.session[sessionId]?.note;
  return { ...describeSession(runLog), date, distance, durationSec, note };
}

function createActivityRow(activityLog, records) {
  const { date, durationMin, effort, note } = activityLog;
  return {
    date,
    session: getActivityTitle(addSourceSport(activityLog, records.healthLink)),
    durationSec: durationMin * SEC_PER_MIN,
    effort,
    note,
  };
}

/** Returns a table, oldest first: one row a real log, and one a done session without any. */
export function buildTrainingLog(records, units = METRIC_UNITS) {
  const [setLogs, runLogs, activityLogs] = ['setLog', 'runLog', 'activityLog'].map((type) =>
    sortBy(Object.values(records[type]), (log) => `${log.loggedAt} ${log.id}`).filter(
      (log) => !log.isAssumed,
    ),
  );
  const loggedSessionIds = new Set(
    [...setLogs, ...runLogs, ...activityLogs].map((log) => log.sessionId),
  );
  const sessionRows = Object.values(records.session)
    .filter((session) => session.state === 'done' && !loggedSessionIds.has(session.id))
    .map((session) => ({ ...describeSession(session), date: session.date }));
  const logRows = [
    ...setLogs.map((setLog) => createSetRow(setLog, records, units)),
    ...runLogs.map((runLog) => createRunRow(runLog, records, units)),
    ...activityLogs.map((activityLog) => createActivityRow(activityLog, records)),
  ];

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
    rows: sortBy([...logRows, ...sessionRows], (row) => row.date),
  };
}
