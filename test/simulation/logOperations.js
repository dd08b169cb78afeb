function listSetsAsPrescribed({ sets, reps, loadKg }) {
  return Array.from({ length: sets }, () => ({ reps, loadKg }));
}

function listWorkoutOperations(session, { date, loggedAt, listSets }) {
  const setLogs = session.exerciseSlots.flatMap((slot) =>
    (listSets?.(slot) ?? listSetsAsPrescribed(slot)).map((set, setIndex) => ({
      slotId: slot.id,
      exerciseId: slot.exerciseId,
      setIndex,
      date,
      loggedAt,
      ...set,
    })),
  );
  return [
    ...setLogs.map((setLog) => ({ op: 'logSet', payload: { session, setLog } })),
    { op: 'finishWorkout', payload: { session, date, effort: 6, finishedAt: loggedAt } },
  ];
}

function listRunOperations(session, { date, loggedAt, paceFactor = 1 }) {
  const { distanceKm, steps } = session.runTarget;
  const plannedSec = steps.reduce((sum, step) => sum + step.durationSec, 0);
  const result = {
    actualKm: distanceKm,
    actualSec: Math.round(plannedSec * paceFactor),
    effort: 5,
  };
  return [{ op: 'logRun', payload: { session, date, ...result, finishedAt: loggedAt } }];
}

/**
 * Returns the operations that log `session`, by default as prescribed and on its own date.
 * `listSets(slot)` may return other sets for a slot, and `paceFactor` multiplies a run's time.
 */
export function listLogOperations(session, { date = session.date, ...options } = {}) {
  const listOperations = session.kind === 'lift' ? listWorkoutOperations : listRunOperations;
  return listOperations(session, { ...options, date, loggedAt: `${date}T12:00:00.000Z` });
}
