import { findExercise } from '../../catalog/exercises/index.js';
import { groupBy } from '../../collections/collections.js';
import { sortSessions } from '../sessions.js';
import { getExerciseProgress } from './liftSlots.js';
import { isLightLiftingPhase, isOnMaintenance } from './liftVolume.js';
import { LOAD_TOLERANCE_KG, estimateCeilingLoadKg, isLoadedExercise } from './loads.js';
import { getRepStep } from './startingProgress.js';

export const LOAD_INCREASE = 0.025;
const LOAD_FRACTION_AFTER_PAIN = 0.9;

// The heaviest load lifted for all the reps, or the last one tried.
function findWorkingLoadKg(slot, setLogs) {
  const completeLoads = setLogs
    .filter((setLog) => setLog.reps >= slot.reps)
    .map((setLog) => setLog.loadKg);
  return completeLoads.length > 0 ? Math.max(...completeLoads) : setLogs.at(-1)?.loadKg;
}

/** Returns, by exercise id, one `{ slot, isMissed, changedLoadKg, lowestReps }` a done slot. */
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
          slot,
          isMissed: lowestReps < slot.reps,
          changedLoadKg: isLoadChanged ? loadKg : null,
          lowestReps,
        };
      });
    },
  );
  return groupBy(results, (result) => result.slot.exerciseId);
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
  if (isOnMaintenance(exercise, nextPhase) || isLightLiftingPhase(nextPhase)) return nextPhase;
  const isAtCeiling =
    isLoadedExercise(exercise) &&
    progress.loadKg >= estimateCeilingLoadKg(exercise, progress.reps, profile);
  return isAtCeiling ? 'loadCeiling' : null;
}

export function scaleLoad(progress, factor) {
  return { ...progress, loadKg: progress.loadKg && progress.loadKg * factor };
}

function advanceProgress(exercise, progress) {
  if (isLoadedExercise(exercise)) return scaleLoad(progress, 1 + LOAD_INCREASE);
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

/** Returns the week's exercise progress with the athlete's own loads and reps as the new base. */
export function adoptLoggedProgress({ week, sessions, setLogs }) {
  const loggedProgress = { ...week.exerciseProgress };
  for (const [exerciseId, results] of listResultsByExercise(sessions, setLogs)) {
    const progress = getSlotProgress(week, results[0].slot);
    loggedProgress[exerciseId] = adoptResults(findExercise(exerciseId), progress, results);
  }
  return loggedProgress;
}

/**
 * Progresses the exercises of `slots`. Returns `loggedProgress` (see `adoptLoggedProgress`),
 * `nextProgress` (after the increase, if `isEarned`) and the `holds` that withheld one. An exercise
 * that loads `painArea` is about to be swapped out, and will return at a lower load.
 */
export function progressExercises({
  week,
  slots,
  sessions,
  setLogs,
  isEarned,
  nextPhase,
  painArea,
}) {
  const resultsByExercise = listResultsByExercise(sessions, setLogs);
  const loggedProgress = adoptLoggedProgress({ week, sessions, setLogs });
  const nextProgress = { ...loggedProgress };
  const holds = [];

  for (const [exerciseId, [slot]] of groupBy(slots, (entry) => entry.exerciseId)) {
    const exercise = findExercise(exerciseId);
    const progress = loggedProgress[exerciseId] ?? getSlotProgress(week, slot);
    if (exercise.loadedAreas.includes(painArea)) {
      nextProgress[exerciseId] = scaleLoad(progress, LOAD_FRACTION_AFTER_PAIN);
      continue;
    }

    const results = resultsByExercise.get(exerciseId) ?? [];
    const holdReason =
      isEarned &&
      findHoldReason({ exercise, progress, results, profile: week.planInputs, nextPhase });
    nextProgress[exerciseId] =
      isEarned && !holdReason ? advanceProgress(exercise, progress) : progress;
    if (holdReason) holds.push({ exerciseId, reason: holdReason });
  }
  return { loggedProgress, nextProgress, holds };
}
