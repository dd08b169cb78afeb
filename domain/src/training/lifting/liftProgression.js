import { findExercise } from '../../catalog/exercises/index.js';
import { groupBy } from '../../collections/collections.js';
import { sortSessions } from '../sessions.js';
import { getExerciseProgress } from './liftSlots.js';
import { isOnMaintenance } from './liftVolume.js';
import { estimateCeilingLoadKg, isLoadedExercise } from './loads.js';
import { getRepStep } from './startingProgress.js';

export const LOAD_INCREASE = 0.025;
const LOAD_TOLERANCE_KG = 0.05;

// The heaviest load lifted for all the reps, or the last one tried.
function findWorkingLoadKg(slot, setLogs) {
  const completeLoads = setLogs
    .filter((setLog) => setLog.reps >= slot.reps)
    .map((setLog) => setLog.loadKg);
  return completeLoads.length > 0 ? Math.max(...completeLoads) : setLogs.at(-1)?.loadKg;
}

/** Returns, by exercise id, one `{ isMissed, changedLoadKg, lowestReps }` for each done slot. */
function listResultsByExercise(sessions, setLogs) {
  const results = sortSessions(sessions.filter((session) => session.state === 'done')).flatMap(
    (session) => {
      const sessionLogs = setLogs.filter((setLog) => setLog.sessionId === session.id);
      // A session marked done without set logs counts as done as prescribed.
      if (sessionLogs.length === 0) return [];

      return session.exerciseSlots.map((slot) => {
        const slotLogs = sessionLogs.filter((setLog) => setLog.exerciseId === slot.exerciseId);
        const loadKg = findWorkingLoadKg(slot, slotLogs);
        const lowestReps =
          slotLogs.length < slot.sets ? 0 : Math.min(...slotLogs.map((setLog) => setLog.reps));
        const isLoadChanged = loadKg > 0 && Math.abs(loadKg - slot.loadKg) > LOAD_TOLERANCE_KG;
        return {
          exerciseId: slot.exerciseId,
          isMissed: lowestReps < slot.reps,
          changedLoadKg: isLoadChanged ? loadKg : null,
          lowestReps,
        };
      });
    },
  );
  return groupBy(results, (result) => result.exerciseId);
}

function adoptResults(exercise, progress, results) {
  if (isLoadedExercise(exercise)) {
    return {
      ...progress,
      loadKg: results.findLast((result) => result.changedLoadKg)?.changedLoadKg ?? progress.loadKg,
    };
  }
  const achievedReps = Math.min(results.at(-1)?.lowestReps ?? 0, exercise.repRange[1]);
  return { ...progress, reps: Math.max(progress.reps, achievedReps) };
}

function findHoldReason({ exercise, progress, results, profile, nextPhase }) {
  if (results.some((result) => result.isMissed)) return 'missedReps';
  if (isOnMaintenance(exercise, nextPhase)) return nextPhase;
  const isAtCeiling =
    isLoadedExercise(exercise) &&
    progress.loadKg >= estimateCeilingLoadKg(exercise, progress.reps, profile);
  return isAtCeiling ? 'loadCeiling' : null;
}

function advanceProgress(exercise, progress) {
  if (isLoadedExercise(exercise))
    return { ...progress, loadKg: progress.loadKg * (1 + LOAD_INCREASE) };
  const maxReps = exercise.repRange[1];
  if (progress.reps >= maxReps) return { ...progress, isOutgrown: true };
  return { ...progress, reps: Math.min(progress.reps + getRepStep(exercise), maxReps) };
}

// A swapped-in exercise continues from its slot, not from the cautious starting estimate.
function getSlotProgress(week, slot) {
  const exercise = findExercise(slot.exerciseId);
  const isAthleteChoice =
    slot.origin !== 'plan' || Object.values(week.planInputs.replacementIds).includes(exercise.id);
  const isNewLoad =
    isAthleteChoice &&
    isLoadedExercise(exercise) &&
    slot.loadKg > 0 &&
    !week.exerciseProgress[exercise.id];
  return isNewLoad
    ? { reps: slot.reps, loadKg: slot.loadKg, isOutgrown: false }
    : getExerciseProgress(week, exercise);
}

/**
 * Progresses the exercises of `slots`. Returns `loggedProgress` (after adopting the athlete's own
 * loads), `nextProgress` (after the increase, if `isEarned`) and the `holds` that withheld one.
 */
export function progressExercises({ week, slots, sessions, setLogs, isEarned, nextPhase }) {
  const resultsByExercise = listResultsByExercise(sessions, setLogs);
  const loggedProgress = { ...week.exerciseProgress };
  const nextProgress = { ...week.exerciseProgress };
  const holds = [];

  for (const [exerciseId, [slot]] of groupBy(slots, (entry) => entry.exerciseId)) {
    const exercise = findExercise(exerciseId);
    const results = resultsByExercise.get(exerciseId) ?? [];
    const progress = adoptResults(exercise, getSlotProgress(week, slot), results);
    const holdReason =
      isEarned &&
      findHoldReason({ exercise, progress, results, profile: week.planInputs, nextPhase });

    loggedProgress[exerciseId] = progress;
    nextProgress[exerciseId] =
      isEarned && !holdReason ? advanceProgress(exercise, progress) : progress;
    if (holdReason) holds.push({ exerciseId, reason: holdReason });
  }
  return { loggedProgress, nextProgress, holds };
}
