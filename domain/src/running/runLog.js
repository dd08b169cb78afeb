import { roundToDecimals } from '../numbers/numbers.js';
import { runResultSchema } from '../training/sessionSchemas.js';
import { RUN_FOCUSES } from '../training/sessions.js';
import { SEC_PER_MIN, formatPaceWithUnit } from '../units/durations.js';
import { METRIC_UNITS, convertFromKm, convertToKm } from '../units/units.js';
import { createEnumSchema, dateSchema } from '../validation/fieldSchemas.js';
import { calculateFiveKSeconds } from './raceResult.js';
import { calculateActualPace } from './runResult.js';

// By Riegel's formula, every world record from 1 km up equals a 5 km slower than this.
const MIN_FIVE_K_SEC = 12 * SEC_PER_MIN;
const MAX_PACE_SEC_PER_KM = 25 * SEC_PER_MIN;
// A larger error in the prefilled distance could recalibrate the zones after a run done as planned.
const MAX_ROUNDING_ERROR = 0.015;

const { actualKm: distanceSchema, actualSec: durationSchema } = runResultSchema.fields;

function describePaceError({ actualKm, actualSec }) {
  if (calculateFiveKSeconds({ distanceKm: actualKm, durationSec: actualSec }) < MIN_FIVE_K_SEC)
    return 'faster than the world record';
  return actualSec / actualKm > MAX_PACE_SEC_PER_KM ? 'slower than a stroll' : null;
}

function validatePace(actualSec, { parent: { actualKm }, options, createError }) {
  const isInRange =
    distanceSchema.isValidSync(actualKm, { strict: true }) &&
    durationSchema.isValidSync(actualSec, { strict: true });
  const result = { actualKm, actualSec };
  const paceError = isInRange && describePaceError(result);
  if (!paceError) return true;

  const { distanceUnit } = { ...METRIC_UNITS, ...options.context };
  const pace = formatPaceWithUnit(calculateActualPace(result), distanceUnit);
  return createError({ message: `${pace} is ${paceError}. Check the distance and time.` });
}

/** The result of a run and its day, as both the form and the `logRun` operation require them. */
export const runLogSchema = runResultSchema.shape({
  actualSec: durationSchema.test('pace', validatePace),
  date: dateSchema,
});

export const runLogFormSchema = runLogSchema.shape({ focus: createEnumSchema(RUN_FOCUSES) });

/** Returns the target distance as the run's card shows it. A race keeps its measured distance. */
function roundTargetKm({ focus, runTarget: { distanceKm } }, distanceUnit) {
  const distance = roundToDecimals(convertFromKm(distanceKm, distanceUnit), 1);
  const roundedKm = convertToKm(distance, distanceUnit);
  const isClose = Math.abs(roundedKm / distanceKm - 1) <= MAX_ROUNDING_ERROR;
  return isClose && focus !== 'race' ? roundedKm : distanceKm;
}

/** Prefills the form with the run's result, or else its target. No run is logged after `today`. */
export function getRunLogDefaults(run, today, distanceUnit) {
  const { date, focus, effort, runTarget } = run;
  return {
    actualKm: runTarget.actualKm ?? roundTargetKm(run, distanceUnit),
    actualSec: runTarget.actualSec ?? runTarget.durationMin * SEC_PER_MIN,
    effort,
    date: date < today ? date : today,
    focus,
  };
}
