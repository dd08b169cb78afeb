import { clampNumber } from '../numbers/numbers.js';
import { UNIT_LABELS } from '../running/runStats.js';
import { sumStepsSec } from '../running/runSteps.js';
import { findRepeat, getStepDistanceKm, getStepName } from '../running/stepText.js';
import { getSessionTitle } from '../sessions/sessionText.js';
import { SEC_PER_HOUR, formatDuration, formatPace } from '../units/durations.js';
import { convertFromKm } from '../units/units.js';
import { comparePace } from './runStatus.js';

const UNKNOWN_PACE = '–:––';
const LAST_SPLIT_LABELS = { km: 'last km', mi: 'last mile' };
const SPEED_UNITS = { km: 'km/h', mi: 'mph' };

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

/** Returns the `{ label, value, caption }` of the largest figure: what is left of the current step. */
export function describeCurrentStep(openRun, status) {
  const { session, distanceUnit } = openRun;
  const { step, stepIndex } = status;
  if (!step) return describeUnguidedRunning(openRun, status);

  const { steps } = session.runTarget;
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
function describeGauge(paceSecPerKm, paceRange, distanceUnit) {
  const { minSec, maxSec } = paceRange;
  const position = (1 + (maxSec - paceSecPerKm) / (maxSec - minSec)) / 3;
  return {
    slowLabel: formatPace(maxSec, distanceUnit),
    fastLabel: formatPace(minSec, distanceUnit),
    position: paceSecPerKm && clampNumber(position, 0, 1),
    comparison: paceSecPerKm && comparePace(paceSecPerKm, paceRange, distanceUnit),
  };
}

/** Returns `{ value, label, gauge }`. `gauge` is null for a step without a pace. */
export function describeLivePace({ distanceUnit }, { phase, step, ...status }) {
  const paceSecPerKm = phase === 'running' ? status.paceSecPerKm : null;
  return {
    value: formatLivePace(paceSecPerKm, distanceUnit),
    label: `pace, ${UNIT_LABELS[distanceUnit].pace}`,
    gauge: step?.paceRange ? describeGauge(paceSecPerKm, step.paceRange, distanceUnit) : null,
  };
}

/** Returns a step's `paceRange` as two `{ value, label }`: the speed to set on a treadmill, and the pace. */
export function listTreadmillTargets({ minSec, maxSec }, distanceUnit) {
  const formatSpeed = (pace) => convertFromKm(SEC_PER_HOUR / pace, distanceUnit).toFixed(1);
  return [
    {
      value: `${formatSpeed(maxSec)}–${formatSpeed(minSec)}`,
      label: `target, ${SPEED_UNITS[distanceUnit]}`,
    },
    {
      value: `${formatPace(minSec, distanceUnit)}–${formatPace(maxSec, distanceUnit)}`,
      label: UNIT_LABELS[distanceUnit].pace,
    },
  ];
}
