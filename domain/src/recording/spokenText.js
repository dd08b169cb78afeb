import { formatCount, formatNumber } from '../numbers/numberText.js';
import { findRepeat, getStepName } from '../running/stepText.js';
import { splitDuration } from '../units/durations.js';
import { convertFromKm, convertToKm } from '../units/units.js';
import { formatTreadmillSpeed } from './treadmill.js';

// A speech engine reads "5:00" as a time of day and spells out abbreviations, so these use neither.

const UNIT_WORDS = { km: 'kilometer', mi: 'mile' };
const SPLIT_WORDS = { km: 'Kilometer', mi: 'Mile' };
const MAX_CUE_DELAY_SEC = 15;

function formatSpokenDuration(durationSec) {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return Object.entries({ hour: hours, minute: minutes, second: seconds })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' ');
}

function formatSpokenPace(paceSecPerKm, distanceUnit) {
  const { minutes, seconds } = splitDuration(paceSecPerKm * convertToKm(1, distanceUnit));
  if (seconds === 0) return `${minutes} minutes`;
  return seconds < 10 ? `${minutes} oh ${seconds}` : `${minutes} ${seconds}`;
}

// A cue is late after a restart or a suspension, and then gives what is left of the step.
function formatSpokenLength(step, { elapsedSec, remainingSec, remainingKm }, distanceUnit) {
  const isLate = elapsedSec > MAX_CUE_DELAY_SEC;
  if (remainingKm === null)
    return isLate
      ? `${formatSpokenDuration(remainingSec)} left`
      : formatSpokenDuration(step.durationSec);

  const distance = formatNumber(convertFromKm(remainingKm, distanceUnit), 1);
  return `${distance} ${UNIT_WORDS[distanceUnit]}${distance === '1' ? '' : 's'} to go`;
}

/** Only the first step of its kind gives the pace, so that short repeats are not all talk. */
function formatSpokenTarget(openRun, { stepIndex, step: { paceRange } }) {
  const { session, usesLocation, distanceUnit } = openRun;
  if (!usesLocation) {
    const speed = formatTreadmillSpeed(openRun, stepIndex);
    return speed && `Speed ${speed}`;
  }

  const { steps } = session.runTarget;
  const step = steps[stepIndex];
  const firstIndex = steps.findIndex(({ kind, zone }) => kind === step.kind && zone === step.zone);
  if (!paceRange || firstIndex < stepIndex) return null;

  const fastPace = formatSpokenPace(paceRange.minSec, distanceUnit);
  const slowPace = formatSpokenPace(paceRange.maxSec, distanceUnit);
  return `Aim for ${fastPace} to ${slowPace} per ${UNIT_WORDS[distanceUnit]}`;
}

export function formatStepCue(openRun, status) {
  const { session, distanceUnit } = openRun;
  const { stepIndex, repeatPaceSecPerKm: repeatPace } = status;
  const { steps } = session.runTarget;
  const name = getStepName(steps[stepIndex], session);
  const repeat = findRepeat(steps, stepIndex);

  const sentences = [
    repeat ? `${name}, ${repeat.number} of ${repeat.count}` : name,
    formatSpokenLength(steps[stepIndex], status.step, distanceUnit),
    formatSpokenTarget(openRun, status),
    repeatPace && `Your pace was ${formatSpokenPace(repeatPace, distanceUnit)}`,
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
}

export function formatSplitCue({ distanceUnit }, { number, durationSec }) {
  return `${SPLIT_WORDS[distanceUnit]} ${number}, in ${formatSpokenDuration(durationSec)}.`;
}

/** `direction` is 'fast' or 'slow'. */
export function formatPaceCue({ distanceUnit }, { direction, paceSecPerKm }) {
  const pace = `You’re at ${formatSpokenPace(paceSecPerKm, distanceUnit)}`;
  return direction === 'fast'
    ? `${pace}. Ease off a little.`
    : `${pace}. Pick it up a little, if you can.`;
}
