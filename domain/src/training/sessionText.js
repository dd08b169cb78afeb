import { REP_UNIT_SUFFIXES, findExercise } from '../catalog/exercises/index.js';
import { formatCount, formatNumber } from '../numbers/numberText.js';
import { SEC_PER_MIN, formatDuration } from '../units/durations.js';
import { formatDistance, formatWeight } from '../units/units.js';
import { estimateSessionMinutes } from './sessionDuration.js';
import { FOCUS_LABELS } from './sessions.js';

function isRunWalk(runTarget) {
  return runTarget.steps.some((step) => step.zone === null);
}

export function getSessionTitle(session) {
  return session.kind === 'run' && isRunWalk(session.runTarget)
    ? 'Run/walk'
    : FOCUS_LABELS[session.focus];
}

function summarizeRun(runTarget, distanceUnit) {
  const { actualKm, actualSec, distanceKm, durationMin, steps, zone } = runTarget;
  if (actualKm !== null)
    return `${formatDistance(actualKm, distanceUnit)} · ${formatDuration(actualSec)}`;
  if (isRunWalk(runTarget)) return `${durationMin} min, with walking breaks`;

  const workSteps = steps.filter((step) => step.kind === 'work');
  if (workSteps.length === 0) return `${formatDistance(distanceKm, distanceUnit)} · Zone ${zone}`;
  const workMinutes = `${formatNumber(workSteps[0].durationSec / SEC_PER_MIN)} min`;
  return `${workSteps.length > 1 ? `${workSteps.length} × ` : ''}${workMinutes} · Zone ${zone}`;
}

/** One line for lists: "5 exercises · 52 min", "6 km · Zone 2", or a logged run's result. */
export function summarizeSession(session, { distanceUnit }) {
  if (session.kind === 'run') return summarizeRun(session.runTarget, distanceUnit);
  if (session.exerciseSlots.length === 0) return 'No exercises yet';
  const exercises = formatCount(session.exerciseSlots.length, 'exercise');
  // Beside a finished workout, the estimate would read as the time that it took.
  if (session.state === 'done') return exercises;
  return `${exercises} · ${estimateSessionMinutes(session)} min`;
}

/** Formats as "4 × 8 · 62.5 kg" or "3 × 30 s". */
export function summarizeSlot({ exerciseId, sets, reps, loadKg }, { weightUnit }) {
  const scheme = `${sets} × ${reps}${REP_UNIT_SUFFIXES[findExercise(exerciseId).repUnit]}`;
  return loadKg ? `${scheme} · ${formatWeight(loadKg, weightUnit)}` : scheme;
}
