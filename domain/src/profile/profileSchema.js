import { array, boolean, string } from 'yup';
import { WEEKDAY_NAMES } from '../dates/dateFormats.js';
import { DAYS_PER_WEEK } from '../dates/dates.js';
import { isTimeZone } from '../dates/timeZones.js';
import {
  createWeightGoalSchema,
  customTargetsSchema,
  measuredExpenditureSchema,
} from '../energy/energySchemas.js';
import { fiveKSecondsSchema } from '../running/raceResult.js';
import { exerciseSlotSchema } from '../sessions/sessionSchemas.js';
import { SEC_PER_HOUR, SEC_PER_MIN } from '../units/durations.js';
import { formatDistanceLimit, formatHeightLimit, formatWeightLimit } from '../units/limitText.js';
import { DISTANCE_UNITS, HEIGHT_UNITS, WEIGHT_UNITS } from '../units/units.js';
import {
  createEnumListSchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  createQuantitySchema,
  createTextSchema,
  dateSchema,
  idSchema,
  isAbsent,
} from '../validation/fieldSchemas.js';
import {
  ACTIVITY_LEVELS,
  BODY_AREAS,
  DIET_EXCLUSIONS,
  DIET_PRESETS,
  EQUIPMENT,
  GOALS,
  LEVELS,
  MAX_MINUTES_PER_DAY,
  MENU_STYLES,
  MIN_MINUTES_PER_DAY,
  RACE_DISTANCES,
  SEXES,
  TRAINING_PRIORITIES,
  calculateAge,
} from './profileOptions.js';

const MIN_AGE = 16;
const MAX_AGE = 100;
const MAX_KNOWN_LIFT_COUNT = 30;
const MAX_PLATE_SIZE_COUNT = 20;
const MAX_DISLIKED_FOOD_COUNT = 200;
const MAX_FAVORITE_COUNT = 300;

const minutesSchema = createIntegerSchema({
  min: MIN_MINUTES_PER_DAY,
  max: MAX_MINUTES_PER_DAY,
  message: `A day can have ${MIN_MINUTES_PER_DAY} to ${MAX_MINUTES_PER_DAY} minutes.`,
});

function createRunDistanceSchema(label, max) {
  return createQuantitySchema({
    label,
    min: 0,
    max,
    formatQuantity: formatDistanceLimit,
  }).notRequired();
}

function createEquipmentWeightSchema(label, { min, max }) {
  return createQuantitySchema({ label, min, max, formatQuantity: formatWeightLimit });
}

const weekdaysSchema = array(createIntegerSchema({ min: 0, max: DAYS_PER_WEEK - 1 }))
  .max(DAYS_PER_WEEK)
  .test(
    'unique',
    '${path} must not repeat a day',
    (days) => !days || new Set(days).size === days.length,
  );

const sessionCountSchema = createIntegerSchema({ min: 0, max: DAYS_PER_WEEK }).notRequired();

const knownLiftSchema = exerciseSlotSchema.pick(['exerciseId', 'loadKg']).shape({
  reps: createIntegerSchema({ min: 1, max: 30, message: 'Enter 1 to 30 reps.' }),
});

const bodyWeightSchema = createQuantitySchema({
  label: 'Weight',
  min: 30,
  max: 300,
  formatQuantity: formatWeightLimit,
});

export const profileSchema = createObjectSchema({
  displayName: createTextSchema({ label: 'Your name', maxLength: 60 }).notRequired(),
  sex: createEnumSchema(SEXES, 'Choose male or female.'),
  birthYear: createIntegerSchema({
    min: 1900,
    max: 2100,
    message: 'Enter your birth year with four digits, like 1990.',
  }),
  heightCm: createQuantitySchema({
    label: 'Height',
    min: 120,
    max: 230,
    formatQuantity: formatHeightLimit,
  }),
  weightKg: bodyWeightSchema,
  goal: createEnumSchema(GOALS, 'Choose a goal.'),
  activity: createEnumSchema(ACTIVITY_LEVELS, 'Choose an activity level.'),
  liftLevel: createEnumSchema(LEVELS, 'Choose your lifting level.'),
  runLevel: createEnumSchema(LEVELS, 'Choose your running level.'),
  trainingPriority: createEnumSchema(TRAINING_PRIORITIES).optional(),
  fiveKSeconds: fiveKSecondsSchema.notRequired(),
  weeklyRunKm: createRunDistanceSchema('Weekly distance', 250),
  longestRunKm: createRunDistanceSchema('Your longest run', 100),
  availableDays: weekdaysSchema.min(1, 'Choose at least one day.').required(),
  doubleSessionDays: weekdaysSchema,
  liftsPerWeek: sessionCountSchema,
  runsPerWeek: sessionCountSchema,
  minutesPerDay: minutesSchema,
  minutesByDay: createObjectSchema(
    Object.fromEntries(
      WEEKDAY_NAMES.map((_, weekdayIndex) => [weekdayIndex, minutesSchema.optional()]),
    ),
  ).optional(),
  knownLifts: array(knownLiftSchema).max(MAX_KNOWN_LIFT_COUNT),
  equipment: createEnumListSchema(EQUIPMENT).optional(),
  maxDumbbellKg: createEquipmentWeightSchema('A dumbbell', { min: 2, max: 100 }).notRequired(),
  barWeightKg: createEquipmentWeightSchema('A bar', { min: 5, max: 35 }).notRequired(),
  plateWeightsKg: array(createEquipmentWeightSchema('A plate', { min: 0.1, max: 50 }))
    .min(1, 'Choose at least one plate.')
    .max(MAX_PLATE_SIZE_COUNT)
    .notRequired(),
  injuries: createEnumListSchema(BODY_AREAS).optional(),
  dietPreset: createEnumSchema(Object.keys(DIET_PRESETS)).optional(),
  ownExclusions: createEnumListSchema(DIET_EXCLUSIONS).optional(),
  dietExclusions: createEnumListSchema(DIET_EXCLUSIONS).optional(),
  dislikedFoodIds: array(idSchema).max(
    MAX_DISLIKED_FOOD_COUNT,
    `You can leave out up to ${MAX_DISLIKED_FOOD_COUNT} foods.`,
  ),
  menuStyle: createEnumSchema(MENU_STYLES).optional(),
  favoriteRecipeIds: array(idSchema).max(MAX_FAVORITE_COUNT),
  pinnedBreakfastId: idSchema.notRequired(),
  weightUnit: createEnumSchema(WEIGHT_UNITS).optional(),
  distanceUnit: createEnumSchema(DISTANCE_UNITS).optional(),
  heightUnit: createEnumSchema(HEIGHT_UNITS).optional(),
  timeZone: string().test(
    'timeZone',
    '${path} must be an IANA time zone',
    (timeZone) => isAbsent(timeZone) || isTimeZone(timeZone),
  ),
  raceGoal: createObjectSchema({
    distance: createEnumSchema(Object.keys(RACE_DISTANCES), 'Choose a race distance.'),
    date: dateSchema,
    goalTimeSec: createIntegerSchema({
      min: 12 * SEC_PER_MIN,
      max: 9 * SEC_PER_HOUR,
      message: 'A goal time can be 12 minutes to 9 hours.',
    }).notRequired(),
  }).notRequired(),
  hasLevelDays: boolean(),
  weightGoal: createWeightGoalSchema(bodyWeightSchema).notRequired(),
  customTargets: customTargetsSchema.notRequired(),
  measuredExpenditure: measuredExpenditureSchema.notRequired(),
});

/** `profileSchema` with the age limits that apply on `date`. */
export function createDatedProfileSchema(date) {
  const birthYear = profileSchema.fields.birthYear.test(
    'age',
    `Kilomile is for ages ${MIN_AGE} to ${MAX_AGE}.`,
    (year) =>
      isAbsent(year) ||
      (calculateAge(year, date) >= MIN_AGE && calculateAge(year, date) <= MAX_AGE),
  );
  return profileSchema.shape({ birthYear });
}
