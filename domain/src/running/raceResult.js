import { SEC_PER_HOUR, SEC_PER_MIN } from '../units/durations.js';
import { formatDistanceLimit } from '../units/limitText.js';
import {
  createIntegerSchema,
  createObjectSchema,
  createQuantitySchema,
} from '../validation/fieldSchemas.js';

const RIEGEL_EXPONENT = 1.06;

/** Predicts the time for `targetDistanceKm` from a race result, by Riegel's formula. */
export function predictRaceSec({ distanceKm, durationSec }, targetDistanceKm) {
  return durationSec * (targetDistanceKm / distanceKm) ** RIEGEL_EXPONENT;
}

export function calculateFiveKSeconds(raceResult) {
  return Math.round(predictRaceSec(raceResult, 5));
}

export const fiveKSecondsSchema = createIntegerSchema({
  min: 12 * SEC_PER_MIN,
  max: 75 * SEC_PER_MIN,
  message: 'A 5K time can be 12 to 75 minutes.',
});

const distanceSchema = createQuantitySchema({
  label: 'Distance',
  min: 1,
  max: 42.2,
  formatQuantity: formatDistanceLimit,
});

const durationSchema = createIntegerSchema({
  min: 10 * SEC_PER_MIN,
  max: 6 * SEC_PER_HOUR,
  message: 'Time can be 10 minutes to 6 hours.',
});

function isPlausibleDuration(durationSec, { parent: { distanceKm } }) {
  const hasFieldError =
    !distanceSchema.isValidSync(distanceKm) || !durationSchema.isValidSync(durationSec);
  return (
    hasFieldError ||
    fiveKSecondsSchema.isValidSync(calculateFiveKSeconds({ distanceKm, durationSec }))
  );
}

export const raceResultSchema = createObjectSchema({
  distanceKm: distanceSchema,
  durationSec: durationSchema.test(
    'plausible',
    'That pace is too fast or too slow for zones. Check the distance and time.',
    isPlausibleDuration,
  ),
});
