import { getStepPace } from '../running/runSteps.js';
import { getStepPaceRange } from '../running/stepText.js';
import { SEC_PER_HOUR } from '../units/durations.js';
import { convertFromKm } from '../units/units.js';
import { isRide } from './openRun.js';

const SPEED_UNITS = { km: 'km/h', mi: 'mph' };

/** Formats the speed to set for step `stepIndex`. Returns null past the last step, and for one that goes by effort. */
export function formatTreadmillSpeed({ session, thresholdPaceSecPerKm, distanceUnit }, stepIndex) {
  const step = session?.runTarget.steps[stepIndex];
  if (!step || isRide(session)) return null;

  const { workoutType } = session;
  const isWalking = step.zone === null;
  if (!isWalking && !getStepPaceRange(step, { workoutType, thresholdPaceSecPerKm })) return null;

  const speedKmPerHour = SEC_PER_HOUR / getStepPace(thresholdPaceSecPerKm, step);
  return convertFromKm(speedKmPerHour, distanceUnit).toFixed(1);
}

/** Returns `{ value, label }` for the speeds of the current step and of the next, where they have one. */
export function listTreadmillSpeeds(openRun, { stepIndex }) {
  const unit = SPEED_UNITS[openRun.distanceUnit];
  return [
    { value: formatTreadmillSpeed(openRun, stepIndex), label: `${unit} now` },
    { value: formatTreadmillSpeed(openRun, stepIndex + 1), label: `${unit} next` },
  ].filter(({ value }) => value !== null);
}
