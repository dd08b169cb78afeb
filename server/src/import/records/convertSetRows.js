import { IMPORTED_ID_PREFIX, groupBy, sumBy } from '@kilomile/domain';
import { convertRows, requireEventCount } from '../importErrors.js';
import { findSport, inferSportFromPace } from '../sports.js';
import { memoize } from 'es-toolkit/function/memoize';
import { createActivityEntry } from './activityEntries.js';
import { requireLoggableDate } from './entries.js';
import { createSetConverter } from './importedSets.js';
import { createCustomExercise } from './sourceExercises.js';
import { createWorkoutEntry, joinNotes } from './workoutEntries.js';

// Hevy has one exercise for walking and running on a treadmill.
const TREADMILL = 'treadmill';

function findCardioKind(sourceName) {
  return sourceName.toLowerCase() === TREADMILL ? TREADMILL : findSport(sourceName);
}

/** All rows of one `kind` in a workout, such as six intervals, make one run or activity. */
function createCardioEntry({ workoutId, kind, rows }, displayUnits) {
  const [{ start, sourceName, rpe }] = rows;
  const totals = {
    distanceKm: sumBy(rows, (row) => row.distanceKm),
    durationSec: sumBy(rows, (row) => row.durationSec),
  };
  const sport = kind === TREADMILL ? inferSportFromPace(totals) : kind;
  const note = `${sourceName}\n${joinNotes(rows, 'exerciseNote')}`;
  // The file has the start of the workout, but not of this part of it.
  const times = { date: start.toISODate(), startedAt: null, loggedAt: start.toUTC().toISO() };
  const activity = { ...totals, sport, note, effort: Math.round(rpe) };
  return createActivityEntry({ id: `${workoutId}-${kind}`, ...times }, activity, displayUnits);
}

/**
 * Groups by the local minute, which is the same in every time zone, after Hevy has taken over
 * Strong's history, and after a spreadsheet has dropped the seconds.
 */
function groupWorkoutRows(rows) {
  const starts = [...new Set(rows.map((row) => row.start))];
  requireEventCount(starts.length);
  const idsByStart = new Map(
    starts.map((start) => [start, `${IMPORTED_ID_PREFIX}${start.toFormat("yyyyMMdd'T'HHmm")}`]),
  );
  return groupBy(rows, (row) => idsByStart.get(row.start));
}

function describeSourceExercise([sourceExercise, sets]) {
  const hasLoad = sets.some((set) => set.weightKg !== 0);
  const isCustom = sourceExercise.exerciseId === null;
  return {
    ...sourceExercise,
    customExercise: isCustom ? createCustomExercise(sourceExercise, { hasLoad }) : null,
  };
}

/** Returns `{ entries, sourceExercises }` for the parsed `rows` of a Strong or Hevy export. */
export function convertSetRows(rows, options, skippedRows) {
  const convertSet = createSetConverter(options);
  const convertCardio = (group) => createCardioEntry(group, options.displayUnits);
  const findKindOfName = memoize(findCardioKind);
  const findKind = (row) => (row.reps === 0 ? findKindOfName(row.sourceName) : undefined);
  const requireStart = memoize((start) => requireLoggableDate(start.toISODate(), options.today));

  function requireRowDate(row) {
    requireStart(row.start);
    return row;
  }

  function convertWorkout([id, workoutRows]) {
    const loggedRows = workoutRows.filter((row) => row.setType !== 'none');
    const datedRows = convertRows(loggedRows, requireRowDate, skippedRows);
    const liftRows = datedRows.filter((row) => !findKind(row));
    const cardioGroups = [...groupBy(datedRows.filter(findKind), findKind)].map(
      ([kind, kindRows]) => ({
        workoutId: id,
        kind,
        rows: kindRows,
        rowNumber: kindRows[0].rowNumber,
      }),
    );

    const sets = convertRows(liftRows, convertSet, skippedRows);
    const entries = convertRows(cardioGroups, convertCardio, skippedRows);
    if (sets.length > 0)
      entries.push(createWorkoutEntry({ id, rows: workoutRows, sets }, skippedRows));
    return { sets, entries };
  }

  const workouts = [...groupWorkoutRows(rows)].map(convertWorkout);
  const sets = workouts.flatMap((workout) => workout.sets);
  return {
    entries: workouts.flatMap((workout) => workout.entries),
    sourceExercises: [...groupBy(sets, (set) => set.sourceExercise)].map(describeSourceExercise),
  };
}
