import { array } from 'yup';
import { roundToDecimals } from '../numbers/numbers.js';
import { BEST_EFFORT_DISTANCES } from '../recording/bestEfforts.js';
import {
  logSchema,
  noteSchema,
  runResultSchema,
  runStepSchema,
  workoutTypeSchema,
} from '../sessions/sessionSchemas.js';
import { RUN_FOCUSES } from '../sessions/sessionTypes.js';
import { SEC_PER_HOUR, SEC_PER_MIN, formatPaceWithUnit } from '../units/durations.js';
import { METRIC_UNITS, convertFromKm, convertToKm } from '../units/units.js';
import {
  createEnumSchema,
  createIntegerSchema,
  createNumberSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
} from '../validation/fieldSchemas.js';
import { calculateFiveKSeconds } from './raceResult.js';

// By Riegel's formula, every world record from 1 km up equals a 5 km slower than this.
const MIN_FIVE_K_SEC = 12 * SEC_PER_MIN;
const MAX_PACE_SEC_PER_KM = 25 * SEC_PER_MIN;
// A larger error in the prefilled distance could recalibrate the zones after a run done as planned.
const MAX_ROUNDING_ERROR = 0.015;
const MAX_RECORDED_STEP_COUNT = 120;
const MAX_SPLIT_COUNT = 250;

const { actualKm: distanceSchema, actualSec: durationSchema } = runResultSchema.fields;

/** Returns seconds per km, or null unless `distanceKm` and `durationSec` are both positive numbers. */
export function calculateRunPace({ distanceKm, durationSec }) {
  return distanceKm > 0 && durationSec > 0 ? durationSec / distanceKm : null;
}

function describePaceError(result) {
  if (calculateFiveKSeconds(result) < MIN_FIVE_K_SEC) return 'faster than the world record';
  return calculateRunPace(result) > MAX_PACE_SEC_PER_KM ? 'slower than a stroll' : null;
}

export function isPossibleResult(result) {
  return describePaceError(result) === null;
}

/** Returns the schema of a duration that makes a possible pace with its sibling `distanceField`. */
function createPacedDurationSchema(distanceField) {
  return durationSchema.test('pace', (durationSec, { parent, options, createError }) => {
    const result = { distanceKm: parent[distanceField], durationSec };
    const isInRange =
      distanceSchema.isValidSync(result.distanceKm, { strict: true }) &&
      durationSchema.isValidSync(durationSec, { strict: true });
    const paceError = isInRange && describePaceError(result);
    if (!paceError) return true;

    const { distanceUnit } = { ...METRIC_UNITS, ...options.context };
    const pace = formatPaceWithUnit(calculateRunPace(result), distanceUnit);
    return createError({ message: `${pace} is ${paceError}. Check the distance and time.` });
  });
}

/** A typed result and its day, as both the form and the `logRun` operation require them. */
export const runEntrySchema = runResultSchema.shape({
  actualSec: createPacedDurationSchema('actualKm'),
  date: dateSchema,
});

export const runLogFormSchema = runEntrySchema.shape({
  focus: createEnumSchema(RUN_FOCUSES),
  note: noteSchema,
});

// A recording that was left running can be longer than the run that the athlete then enters.
const measuredSecSchema = createNumberSchema({ min: 0, max: 1000 * SEC_PER_HOUR });
const splitsSchema = array(measuredSecSchema).max(MAX_SPLIT_COUNT).required();
const paceSchema = createNumberSchema({ min: 1, max: SEC_PER_HOUR });

const recordedStepSchema = createObjectSchema({
  kind: runStepSchema.fields.kind,
  distanceKm: createNumberSchema({ min: 0, max: 250 }),
  durationSec: measuredSecSchema,
  paceRange: createObjectSchema({ minSec: paceSchema, maxSec: paceSchema }).notRequired(),
});

const bestEffortSchema = createObjectSchema({
  distance: createEnumSchema(Object.keys(BEST_EFFORT_DISTANCES)),
  durationSec: measuredSecSchema,
});

export const heartRateSchema = createIntegerSchema({ min: 30, max: 250 });

/** `recording` holds what a device measured beyond distance and time. A correction leaves it unchanged. */
export const runLogSchema = logSchema.shape({
  focus: createEnumSchema(RUN_FOCUSES),
  workoutType: workoutTypeSchema.optional(),
  distanceKm: distanceSchema,
  durationSec: createPacedDurationSchema('distanceKm'),
  recording: createObjectSchema({
    averageHeartRateBpm: heartRateSchema.optional(),
    steps: array(recordedStepSchema).max(MAX_RECORDED_STEP_COUNT),
    measuredKm: distanceSchema.optional(),
    measuredSec: measuredSecSchema.optional(),
    splitsSec: createObjectSchema({ km: splitsSchema, mi: splitsSchema }).optional(),
    bestEfforts: array(bestEffortSchema).max(Object.keys(BEST_EFFORT_DISTANCES).length),
    routeId: idSchema.max(40).optional(),
  }).notRequired(),
});

/** Returns the target distance as the run's card shows it. A race keeps its measured distance. */
function roundTargetKm({ focus, runTarget: { distanceKm } }, distanceUnit) {
  const distance = roundToDecimals(convertFromKm(distanceKm, distanceUnit), 1);
  const roundedKm = convertToKm(distance, distanceUnit);
  const isClose = Math.abs(roundedKm / distanceKm - 1) <= MAX_ROUNDING_ERROR;
  return isClose && focus !== 'race' ? roundedKm : distanceKm;
}

/** Prefills the form with `runLog`, or else with the target of `session`. No run is logged after `today`. */
export function getRunLogDefaults({ session, runLog }, { today, distanceUnit }) {
  const { date, focus, effort } = runLog ?? session;
  return {
    actualKm: runLog?.distanceKm ?? roundTargetKm(session, distanceUnit),
    actualSec: runLog?.durationSec ?? session.runTarget.durationMin * SEC_PER_MIN,
    effort,
    date: date < today ? date : today,
    focus,
    note: runLog?.note ?? null,
  };
}
