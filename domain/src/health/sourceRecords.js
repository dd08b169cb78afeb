import { boolean } from 'yup';
import { getDateInTimeZone, isTimeZone } from '../dates/timeZones.js';
import { profileSchema } from '../profile/profileSchema.js';
import { heartRateSchema, isPossibleResult } from '../running/runLog.js';
import { ACTIVITY_TYPE_LABELS } from '../sessions/activities.js';
import { runResultSchema } from '../sessions/sessionSchemas.js';
import {
  createEnumSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../validation/fieldSchemas.js';

// A source record is a workout or a weight as Apple Health or Health Connect last reported it.

const { actualKm: distanceSchema, actualSec: durationSchema } = runResultSchema.fields;

const sourceRecordSchema = createObjectSchema({
  id: idSchema.max(60),
  date: dateSchema,
  startedAt: timestampSchema,
  isDeleted: boolean().required(),
});

export const sourceWorkoutSchema = sourceRecordSchema.shape({
  sport: createEnumSchema(['run', 'lift', ...Object.keys(ACTIVITY_TYPE_LABELS)]),
  durationSec: durationSchema,
  distanceKm: distanceSchema.nullable(),
  heartRateBpm: heartRateSchema.nullable(),
});

export const sourceWeightSchema = sourceRecordSchema.shape({
  weightKg: profileSchema.fields.weightKg,
});

function isValid(schema, value) {
  return schema.isValidSync(value, { strict: true });
}

function parseSharedFields({ id, startedAt, timeZone }, phoneTimeZone) {
  const start = new Date(startedAt);
  const date = getDateInTimeZone(
    start,
    timeZone && isTimeZone(timeZone) ? timeZone : phoneTimeZone,
  );
  return { id, date, startedAt: start.toISOString(), isDeleted: false };
}

function parseWorkout(workout, phoneTimeZone) {
  const { sport, distanceKm } = workout;
  const durationSec = Math.round(workout.durationSec);
  const heartRateBpm = Math.round(workout.heartRateBpm);
  const hasRunDistance =
    sport === 'run' &&
    isValid(distanceSchema, distanceKm) &&
    isPossibleResult({ distanceKm, durationSec });
  return {
    ...parseSharedFields(workout, phoneTimeZone),
    sport,
    durationSec,
    distanceKm: hasRunDistance ? distanceKm : null,
    heartRateBpm: isValid(heartRateSchema, heartRateBpm) ? heartRateBpm : null,
  };
}

function parseWeight(weight, phoneTimeZone) {
  return { ...parseSharedFields(weight, phoneTimeZone), weightKg: weight.weightKg };
}

/**
 * Turns what the `health` service read into source records. `timeZone` dates those without a zone.
 * A record that no log could hold, or that starts after `now`, is left out.
 */
export function parseHealthChanges({ workouts, weights, deletedIds }, { now, timeZone }) {
  const isLoggable = (schema, record) =>
    isValid(schema, record) && record.startedAt <= now.toISOString();
  return {
    workouts: workouts
      .map((workout) => parseWorkout(workout, timeZone))
      .filter((record) => isLoggable(sourceWorkoutSchema, record)),
    weights: weights
      .map((weight) => parseWeight(weight, timeZone))
      .filter((record) => isLoggable(sourceWeightSchema, record)),
    deletedIds,
  };
}
