import { REP_UNIT_SUFFIXES } from '../catalog/exercises/index.js';
import { groupBy } from '../collections/collections.js';
import { formatCount, formatNumber } from '../numbers/numberText.js';
import { SEC_PER_MIN, formatDuration } from '../units/durations.js';
import { formatDistance } from '../units/units.js';
import { getExercise } from './exercises.js';
import { formatLoad } from './loadText.js';
import { estimateSessionMinutes } from './sessionDuration.js';
import { getFocusLabel, isQualityRun } from './sessionTypes.js';
import { WORKOUT_TYPES, isRunning } from './workoutTypes.js';

/** Takes a session or a run log. */
export function getSessionTitle({ name, workoutType, focus, source, sessionId }) {
  // Neither a file nor a watch says that a run was easy. It may have been a race.
  const isTypeGuessed = sessionId === null && (source === 'import' || source === 'health');
  if (isTypeGuessed && focus === 'easy') return 'Run';
  return name ?? WORKOUT_TYPES[workoutType]?.label ?? getFocusLabel(focus);
}

export function formatStepDuration(durationSec) {
  const isShortFraction = durationSec < 2 * SEC_PER_MIN && durationSec !== SEC_PER_MIN;
  return isShortFraction ? `${durationSec} s` : `${formatNumber(durationSec / SEC_PER_MIN, 1)} min`;
}

/** Formats as "40 min", "5 × 3 min", or "2 × 8 min + 4 min" when the last repeat is shorter. */
export function formatRepeats(steps) {
  return [...groupBy(steps, (step) => formatStepDuration(step.durationSec))]
    .map(([duration, repeats]) =>
      repeats.length > 1 ? `${repeats.length} × ${duration}` : duration,
    )
    .join(' + ');
}

/** Formats the work step of a time trial as "3K". */
export function formatTrialDistance({ durationSec, paceSecPerKm }) {
  return `${formatNumber(durationSec / paceSecPerKm)}K`;
}

function summarizeRunTarget(session, distanceUnit) {
  const { distanceKm, durationMin, steps, zone } = session.runTarget;
  if (session.workoutType === 'runWalk') return `${durationMin} min, with walking breaks`;
  if (!isRunning(session)) return `${durationMin} min`;

  const distance = formatDistance(distanceKm, distanceUnit);
  const workSteps = steps.filter((step) => step.kind === 'work');
  if (session.workoutType === 'timeTrial')
    return `${distance} · ${formatTrialDistance(workSteps[0])} all out`;

  const hasOneWorkZone = isQualityRun(session) && workSteps.every((step) => step.zone === zone);
  return hasOneWorkZone
    ? `${distance} · ${formatRepeats(workSteps)} in Z${zone}`
    : `${distance} · Zone ${zone}`;
}

export function summarizeRunLog({ distanceKm, durationSec }, { distanceUnit }) {
  return `${formatDistance(distanceKm, distanceUnit)} · ${formatDuration(durationSec)}`;
}

/** One line on the prescription of `session`: "5 exercises · 52 min" or "6 km · Zone 2". */
export function summarizeSession(session, { distanceUnit }) {
  if (session.kind === 'run') return summarizeRunTarget(session, distanceUnit);
  if (session.exerciseSlots.length === 0) return 'No exercises yet';
  const exercises = formatCount(session.exerciseSlots.length, 'exercise');
  // Beside a finished workout, the estimate would read as the time that it took.
  if (session.state === 'done') return exercises;
  return `${exercises} · ${estimateSessionMinutes(session)} min`;
}

/** Formats as "4 × 8 · 62.5 kg" or "3 × 30 s". */
export function summarizeSlot({ exerciseId, sets, reps, loadKg }, { weightUnit }, customExercises) {
  const exercise = getExercise(exerciseId, customExercises);
  const scheme = `${sets} × ${reps}${REP_UNIT_SUFFIXES[exercise.repUnit]}`;
  return loadKg ? `${scheme} · ${formatLoad(loadKg, { exercise, weightUnit })}` : scheme;
}
