import { clampNumber } from '../numbers/numbers.js';
import { UNIT_LABELS } from '../running/runStats.js';
import { sumStepsSec } from '../running/runSteps.js';
import { findRepeat, getStepDistanceKm, getStepName, isMainStep } from '../running/stepText.js';
import { getSessionTitle } from '../sessions/sessionText.js';
import { formatDuration, formatPace } from '../units/durations.js';
import { convertFromKm } from '../units/units.js';
import { comparePace } from './runStatus.js';

const UNKNOWN_PACE = '–:––';
const LAST_SPLIT_LABELS = { km: 'last km', mi: 'last mile' };

export function getOpenRunTitle({ session }) {
  return session ? getSessionTitle(session) : 'Free run';
}

// Rounded down with fixed decimals, so the figure keeps its width and reads 1.00 only at the split.
export function formatLiveDistance(distanceKm, distanceUnit) {
  return (Math.floor(convertFromKm(distanceKm, distanceUnit) * 100 + 1e-6) / 100).toFixed(2);
}

export function formatLivePace(paceSecPerKm, distanceUnit) {
  return paceSecPerKm ? formatPace(paceSecPerKm, distanceUnit) : UNKNOWN_PACE;
}

function describeNextStep(session, stepIndex) {
  const nextStep = session.runTarget.steps[stepIndex + 1];
  if (!nextStep) return stepIndex === 0 ? 'to go' : 'Last step';
  const name = getStepName(nextStep, session).toLowerCase();
  if (getStepDistanceKm(nextStep, session)) return `Then the ${name}`;
  return `Then ${formatDuration(nextStep.durationSec)} ${name}`;
}

function describeUnguidedRunning(openRun, { distanceKm, activeSec }) {
  const { session, usesLocation, distanceUnit } = openRun;
  const label = session ? 'Workout complete' : getOpenRunTitle(openRun);
  if (!usesLocation) return { label, value: formatDuration(activeSec), caption: 'time' };
  const value = formatLiveDistance(distanceKm, distanceUnit);
  return { label, value, caption: UNIT_LABELS[distanceUnit].distance };
}

function describeWholeWorkout(openRun) {
  const { steps } = openRun.session.runTarget;
  const value = formatDuration(sumStepsSec(steps));
  return { label: getOpenRunTitle(openRun), value, caption: `${steps.length} guided steps` };
}

/**
 * Returns the `{ label, value, caption }` of the largest figure: what is left of the current step,
 * or before the start the length of the workout.
 */
export function describeCurrentStep(openRun, status) {
  const { session, distanceUnit } = openRun;
  const { step, stepIndex } = status;
  if (!step) return describeUnguidedRunning(openRun, status);

  const { steps } = session.runTarget;
  if (status.phase === 'ready' && steps.length > 1) return describeWholeWorkout(openRun);

  const name = getStepName(steps[stepIndex], session);
  const repeat = findRepeat(steps, stepIndex);
  const label = repeat ? `${name} · ${repeat.number} of ${repeat.count}` : name;
  if (step.remainingKm === null) {
    const value = formatDuration(step.remainingSec);
    return { label, value, caption: describeNextStep(session, stepIndex) };
  }
  const value = convertFromKm(step.remainingKm, distanceUnit).toFixed(2);
  return { label, value, caption: `${UNIT_LABELS[distanceUnit].distance} to go` };
}

/** Returns `{ value, label }` for each total that `describeCurrentStep` does not show. */
export function listLiveStats({ session, usesLocation, distanceUnit }, status) {
  const time = { value: formatDuration(status.activeSec), label: 'time' };
  if (!usesLocation) {
    if (!status.step) return [];
    const laterSec = sumStepsSec(session.runTarget.steps.slice(status.stepIndex + 1));
    if (laterSec === 0) return [time];
    return [time, { value: formatDuration(status.step.remainingSec + laterSec), label: 'to go' }];
  }

  const distance = {
    value: formatLiveDistance(status.distanceKm, distanceUnit),
    label: UNIT_LABELS[distanceUnit].distance,
  };
  const average = {
    value: formatLivePace(status.averagePaceSecPerKm, distanceUnit),
    label: 'average',
  };
  if (status.step) return [distance, time, average];

  const lastSplit = {
    value: status.lastSplit ? formatDuration(status.lastSplit.durationSec) : UNKNOWN_PACE,
    label: LAST_SPLIT_LABELS[distanceUnit],
  };
  return [time, average, lastSplit];
}

/** Formats as "24:18 · 2.61 mi", or as the time alone for a timed run. */
export function summarizeRunStatus({ usesLocation, distanceUnit }, { activeSec, distanceKm }) {
  const time = formatDuration(activeSec);
  if (!usesLocation) return time;
  return `${time} · ${formatLiveDistance(distanceKm, distanceUnit)} ${distanceUnit}`;
}

// The target is the middle third of the gauge, and faster is further right.
function describeGauge(paceSecPerKm, { minSec, maxSec }, distanceUnit) {
  const position = (1 + (maxSec - paceSecPerKm) / (maxSec - minSec)) / 3;
  return {
    slowLabel: formatPace(maxSec, distanceUnit),
    fastLabel: formatPace(minSec, distanceUnit),
    position: paceSecPerKm && clampNumber(position, 0, 1),
  };
}

// As in the cues, a slow warm-up, break or cool-down is no miss.
function compareLivePace({ session, distanceUnit }, { step, stepIndex }, paceSecPerKm) {
  if (!step?.paceRange || !paceSecPerKm) return null;
  const comparison = comparePace(paceSecPerKm, step.paceRange, distanceUnit);
  const isExempt = comparison === 'slow' && !isMainStep(session.runTarget.steps[stepIndex]);
  return isExempt ? null : comparison;
}

/** Returns `{ value, label, comparison, gauge }`. The last two are null for a step without a pace. */
export function describeLivePace(openRun, status) {
  const { distanceUnit } = openRun;
  const paceRange = status.step?.paceRange;
  const paceSecPerKm = status.phase === 'running' ? status.paceSecPerKm : null;
  return {
    value: formatLivePace(paceSecPerKm, distanceUnit),
    label: `pace, ${UNIT_LABELS[distanceUnit].pace}`,
    comparison: compareLivePace(openRun, status, paceSecPerKm),
    gauge: paceRange ? describeGauge(paceSecPerKm, paceRange, distanceUnit) : null,
  };
}
