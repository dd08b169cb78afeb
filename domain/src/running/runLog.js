import { runResultSchema } from '../training/sessionSchemas.js';
import { RUN_FOCUSES } from '../training/sessions.js';
import { SEC_PER_MIN, formatPaceWithUnit } from '../units/durations.js';
import { createEnumSchema, dateSchema } from '../validation/fieldSchemas.js';
import { calculateFiveKSeconds } from './raceResult.js';
import { calculateActualPace } from './runResult.js';

// By Riegel's formula, every world record from 1 km up equals a 5 km slower than this.
const MIN_FIVE_K_SEC = 12 * SEC_PER_MIN;
const MAX_PACE_SEC_PER_KM = 25 * SEC_PER_MIN;

const { actualKm: distanceSchema, actualSec: durationSchema } = runResultSchema.fields;

function describePaceError({ actualKm, actualSec }) {
  if (calculateFiveKSeconds({ distanceKm: actualKm, durationSec: actualSec }) < MIN_FIVE_K_SEC)
    return 'faster than the world record';
  return actualSec / actualKm > MAX_PACE_SEC_PER_KM ? 'slower than a stroll' : null;
}

function validatePace(actualSec, { parent: { actualKm }, options, createError }) {
  if (!distanceSchema.isValidSync(actualKm) || !durationSchema.isValidSync(actualSec)) return true;
  const result = { actualKm, actualSec };
  const paceError = describePaceError(result);
  if (!paceError) return true;

  const pace = formatPaceWithUnit(calculateActualPace(result), options.context.distanceUnit);
  return createError({ message: `${pace} is ${paceError}. Check the distance and time.` });
}

/** The run log's form. Its validation context must hold the athlete's `distanceUnit`. */
export const runLogSchema = runResultSchema.shape({
  actualSec: durationSchema.test('pace', validatePace),
  date: dateSchema,
  focus: createEnumSchema(RUN_FOCUSES),
});

/** Prefills the form with the run's result, or else its target. No run is logged after `today`. */
export function getRunLogDefaults({ date, focus, effort, runTarget }, today) {
  return {
    actualKm: runTarget.actualKm ?? runTarget.distanceKm,
    actualSec: runTarget.actualSec ?? runTarget.durationMin * SEC_PER_MIN,
    effort,
    date: date < today ? date : today,
    focus,
  };
}
