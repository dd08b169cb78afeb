import { convertToActiveMs, convertToTimestampMs } from '../recording/openRun.js';
import {
  describeCurrentStep,
  formatLiveDistance,
  formatLivePace,
  getOpenRunTitle,
} from '../recording/statusText.js';
import { formatTreadmillSpeed } from '../recording/treadmill.js';
import { SEC_PER_MIN, formatDuration, formatPace } from '../units/durations.js';
import { getSessionIcon } from './sessionIcon.js';

// A running app renews the expiry each minute, so it passes only if the app was killed.
const RUNNING_TIMEOUT_MIN = 5;
const PAUSED_TIMEOUT_MS = 4 * 3_600_000;

function describeStepDetail(openRun, status) {
  const { distanceUnit, usesLocation } = openRun;
  const speed = !usesLocation && formatTreadmillSpeed(openRun, status.stepIndex);
  if (speed) return `Speed ${speed}`;
  if (status.step?.paceRange) {
    const { minSec, maxSec } = status.step.paceRange;
    return `Target ${formatPace(minSec, distanceUnit)}–${formatPace(maxSec, distanceUnit)} /${distanceUnit}`;
  }
  if (status.step) return 'Go by feel';
  if (!usesLocation) return 'Timed, without GPS';
  return `Average ${formatLivePace(status.averagePaceSecPerKm, distanceUnit)} /${distanceUnit}`;
}

/** `runStartMs` is when the run would have begun without its pauses. */
function describeStepFigure(openRun, status, runStartMs) {
  const { step, activeSec } = status;
  if (!step) return { figure: { label: 'elapsed', startMs: runStartMs }, progress: null };
  if (step.remainingKm !== null) {
    const { value, caption } = describeCurrentStep(openRun, status);
    return { figure: { label: caption, value }, progress: step.progress };
  }
  const startMs = runStartMs + (activeSec - step.elapsedSec) * 1000;
  const endMs = runStartMs + (activeSec + step.remainingSec) * 1000;
  return { figure: { label: 'time left', startMs, endMs }, progress: null };
}

function listStats({ usesLocation, distanceUnit }, distanceKm, paceSecPerKm) {
  if (!usesLocation) return [];
  return [
    { value: formatLiveDistance(distanceKm, distanceUnit), unit: distanceUnit },
    { value: formatLivePace(paceSecPerKm, distanceUnit), unit: `/${distanceUnit}` },
  ];
}

function describeRunning(openRun, status, nowMs) {
  const runStartMs = nowMs - convertToActiveMs(openRun, nowMs);
  const activeMin = Math.floor(status.activeSec / SEC_PER_MIN);
  return {
    title: describeCurrentStep(openRun, status).label,
    detail: describeStepDetail(openRun, status),
    stats: listStats(openRun, status.distanceKm, status.paceSecPerKm),
    ...describeStepFigure(openRun, status, runStartMs),
    expiresAtMs: runStartMs + (activeMin + RUNNING_TIMEOUT_MIN) * 60_000,
  };
}

function describePause(openRun, { activeSec, distanceKm, averagePaceSecPerKm }) {
  return {
    title: 'Paused',
    detail: 'Tap to resume or finish',
    stats: listStats(openRun, distanceKm, averagePaceSecPerKm),
    figure: { label: 'elapsed', value: formatDuration(activeSec) },
    progress: null,
    expiresAtMs: convertToTimestampMs(openRun, activeSec * 1000) + PAUSED_TIMEOUT_MS,
  };
}

export function describeRunActivity({ openRun, status, isInterrupted }, now) {
  if (status?.phase !== 'running' && status?.phase !== 'paused') return null;

  const { session } = openRun;
  const stepCount = session?.runTarget.steps.length;
  const content = {
    tone: 'run',
    icon: getSessionIcon(session),
    // Android can restart a killed app in the background, where it may start no foreground service.
    needsBackgroundExecution: !isInterrupted,
    heading: session ? getOpenRunTitle(openRun) : 'Run',
    progressText:
      status.step && stepCount > 1 ? `Step ${status.stepIndex + 1} of ${stepCount}` : null,
    ...(status.phase === 'paused' || isInterrupted
      ? describePause(openRun, status)
      : describeRunning(openRun, status, now.getTime())),
  };
  return content.expiresAtMs > now.getTime() ? content : null;
}
