import { isMainStep } from '../running/stepText.js';
import { formatPaceCue, formatSplitCue, formatStepCue } from './spokenText.js';

const SUSTAINED_MISS_SEC = 30;
// A pace from 25 seconds of GPS is no more exact than this.
const PACE_MARGIN = 0.02;
// Each prompt doubles the wait for the next one in the same step.
const FIRST_PROMPT_INTERVAL_SEC = 120;

const COUNTDOWN_SEC = 10;
// A shorter break has only just been announced.
const MIN_COUNTDOWN_STEP_SEC = 45;
const MIN_HALFWAY_STEP_SEC = 10 * 60;
// After a suspension, a later "Halfway" would be false.
const MAX_HALFWAY_PROGRESS = 0.53;
const COMPLETION_CUE = 'That’s the workout. Well done. Finish when you’re ready.';

function createStepState(stepIndex) {
  return { stepIndex, progressCue: null, miss: null, promptCount: 0, nextPromptSec: 0 };
}

/** The first `advanceCues` after this announces the current step, and none of the earlier splits. */
export function createCueState(status) {
  return { ...createStepState(-1), splitNumber: status.lastSplit?.number ?? 0 };
}

function getStepCue(openRun, status) {
  if (status.step) return formatStepCue(openRun, status);
  if (openRun.session) return COMPLETION_CUE;
  return openRun.segments.length > 1 ? 'Resumed.' : 'Recording. Enjoy your run.';
}

/** A long effort has a cue at its middle, and a break shortly before the next effort. */
function findProgressCue({ session }, { step, stepIndex }) {
  if (!step) return null;
  const [plannedStep, nextStep] = session.runTarget.steps.slice(stepIndex, stepIndex + 2);

  if (isMainStep(plannedStep)) {
    const isHalfway = step.progress >= 0.5 && step.progress < MAX_HALFWAY_PROGRESS;
    return isHalfway && plannedStep.durationSec >= MIN_HALFWAY_STEP_SEC ? 'Halfway.' : null;
  }

  const hasCountdown =
    nextStep && isMainStep(nextStep) && plannedStep.durationSec >= MIN_COUNTDOWN_STEP_SEC;
  return hasCountdown && step.remainingSec <= COUNTDOWN_SEC ? 'Get ready.' : null;
}

// A slow warm-up, break or cool-down is no miss.
function findMissDirection({ session }, { step, stepIndex, paceSecPerKm }) {
  if (!step?.paceRange || !paceSecPerKm) return null;
  if (paceSecPerKm < step.paceRange.minSec * (1 - PACE_MARGIN)) return 'fast';
  const isSlow = paceSecPerKm > step.paceRange.maxSec * (1 + PACE_MARGIN);
  return isSlow && isMainStep(session.runTarget.steps[stepIndex]) ? 'slow' : null;
}

/**
 * Returns the next `cueState`, and the `texts` to speak for `status`. After a suspension, it speaks
 * only the current step and the latest split.
 */
export function advanceCues(previousState, { openRun, status }) {
  const { activeSec, stepIndex, lastSplit, paceSecPerKm } = status;
  const cueState = { ...previousState };
  const texts = [];

  if (stepIndex > cueState.stepIndex) {
    Object.assign(cueState, createStepState(stepIndex));
    texts.push(getStepCue(openRun, status));
  }
  const progressCue = findProgressCue(openRun, status);
  if (progressCue && !cueState.progressCue) {
    cueState.progressCue = progressCue;
    texts.push(progressCue);
  }

  if (lastSplit?.number > cueState.splitNumber) {
    cueState.splitNumber = lastSplit.number;
    texts.push(formatSplitCue(openRun, lastSplit));
  }

  const direction = findMissDirection(openRun, status);
  if (direction !== cueState.miss?.direction)
    cueState.miss = direction && { direction, startSec: activeSec };
  const isSustained = cueState.miss && activeSec - cueState.miss.startSec >= SUSTAINED_MISS_SEC;
  if (isSustained && activeSec >= cueState.nextPromptSec) {
    cueState.nextPromptSec = activeSec + FIRST_PROMPT_INTERVAL_SEC * 2 ** cueState.promptCount;
    cueState.promptCount += 1;
    texts.push(formatPaceCue(openRun, { direction, paceSecPerKm }));
  }
  return { cueState, texts };
}
