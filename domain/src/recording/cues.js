import { isMainStep } from '../running/stepText.js';
import { formatPaceCue, formatSplitCue, formatStepCue } from './spokenText.js';

const SUSTAINED_MISS_SEC = 30;
// A pace from 25 seconds of GPS is no more exact than this.
const PACE_MARGIN = 0.02;
// Each prompt doubles the wait for the next one in the same step.
const FIRST_PROMPT_INTERVAL_SEC = 120;

const COMPLETION_CUE = 'That’s the workout. Well done. Finish when you’re ready.';

function createStepState(stepIndex) {
  return { stepIndex, miss: null, promptCount: 0, nextPromptSec: 0 };
}

/** The first `advanceCues` after this announces the current step, and none of the earlier splits. */
export function createCueState(status) {
  return { ...createStepState(-1), splitNumber: status.lastSplit?.number ?? 0 };
}

function getStepCue(openRun, status) {
  if (status.step) return formatStepCue(openRun, status);
  return openRun.session ? COMPLETION_CUE : 'Recording. Enjoy your run.';
}

// Nobody is hurried through a warm-up, a break or a cool-down.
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
