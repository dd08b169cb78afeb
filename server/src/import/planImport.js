import {
  listRepeatedEvents,
  pairDuplicateEvents,
  roundToDecimals,
  sortBy,
  sumBy,
} from '@kilomile/domain';

function isWorkout(event) {
  return event.type === 'session';
}

function listUsedExercises(sourceExercises, entries) {
  const setCountsByKey = new Map();
  for (const [key, setCount] of entries.flatMap((entry) => Object.entries(entry.setCountsByKey)))
    setCountsByKey.set(key, (setCountsByKey.get(key) ?? 0) + setCount);

  const usedExercises = sourceExercises
    .filter(({ key }) => setCountsByKey.has(key))
    .map((exercise) => ({ ...exercise, setCount: setCountsByKey.get(exercise.key) }));
  return sortBy(usedExercises, (exercise) => -exercise.setCount);
}

function countEvents(events, exercises) {
  const runs = events.filter(({ type }) => type === 'runLog');
  const runKm = sumBy(runs, (run) => run.distanceKm);
  return {
    workoutCount: events.filter(isWorkout).length,
    setCount: sumBy(exercises, (exercise) => exercise.setCount),
    runCount: runs.length,
    runKm: roundToDecimals(runKm, 3),
    activityCount: events.filter(({ type }) => type === 'activityLog').length,
  };
}

/**
 * Returns what the parsed `history` adds to `storedEvents`: its new `entries`, their `exercises`
 * and `counts`, and the `replacedActivityIds`.
 */
export function planImport(history, storedEvents) {
  const fileEvents = history.entries.map((entry) => entry.event);
  // Workouts that were typed afterwards can overlap, and each has its own sets.
  const repeatedEvents = new Set(
    listRepeatedEvents(fileEvents.filter((event) => !isWorkout(event))),
  );
  const distinctEvents = fileEvents.filter((event) => !repeatedEvents.has(event));
  const storedByEvent = pairDuplicateEvents(distinctEvents, storedEvents);

  // Strava and watches know a workout only as an activity without sets, which the workout replaces.
  const isReplacing = (event) =>
    isWorkout(event) && storedByEvent.get(event)?.type === 'activityLog';
  const events = distinctEvents.filter((event) => !storedByEvent.has(event) || isReplacing(event));
  const eventSet = new Set(events);
  const entries = history.entries.filter((entry) => eventSet.has(entry.event));
  const exercises = listUsedExercises(history.sourceExercises, entries);
  return {
    entries,
    exercises,
    counts: countEvents(events, exercises),
    replacedActivityIds: events.filter(isReplacing).map((event) => storedByEvent.get(event).id),
  };
}

export function createPreview(history, { entries, exercises, counts }) {
  const dates = entries.map(({ event }) => event.date).sort();
  return {
    source: history.source,
    ...counts,
    duplicateCount: history.entries.length - entries.length,
    firstDate: dates.at(0) ?? null,
    lastDate: dates.at(-1) ?? null,
    exerciseMatches: exercises.map(({ key, sourceName, exerciseId, repUnit, setCount }) => ({
      key,
      sourceName,
      exerciseId,
      repUnit,
      setCount,
    })),
    skippedRows: history.skippedRows,
    skippedRowCount: history.skippedRowCount,
  };
}
