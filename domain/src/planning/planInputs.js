import isDeepEqual from 'fast-deep-equal';
import { sortBy } from '../collections/collections.js';
import { PROFILE_DEFAULTS } from '../profile/profileOptions.js';
import { calculateProfileThresholdPace } from '../running/zones.js';

// A week stores the inputs that it was planned from, so that a replay plans it from the same ones.

export const SCHEDULE_FIELDS = [
  'availableDays',
  'minutesPerDay',
  'minutesByDay',
  'doubleSessionDays',
];

const PROFILE_FIELDS = [
  ...SCHEDULE_FIELDS,
  'liftsPerWeek',
  'runsPerWeek',
  'trainingPriority',
  'goal',
  'liftLevel',
  'runLevel',
  'raceGoal',
  'weeklyRunKm',
  'longestRunKm',
  'knownLifts',
  'equipment',
  'maxDumbbellKg',
  'barWeightKg',
  'plateWeightsKg',
  'injuries',
  'weightUnit',
  'distanceUnit',
  'sex',
  'heightCm',
  'weightKg',
];

// Body weight only sizes estimates, so an ordinary weigh-in replans nothing.
const MAX_IGNORED_WEIGHT_CHANGE = 0.1;

function mapReplacementIds(exercisePreferences) {
  const replacements = exercisePreferences.filter((preference) => preference.replacementExerciseId);
  return Object.fromEntries(
    replacements.map(({ id, replacementExerciseId }) => [id, replacementExerciseId]),
  );
}

/** `statedZones` is the `{ thresholdPaceSecPerKm, effectiveDate }` that the athlete last gave. */
export function createPlanInputs(
  profile,
  { exercisePreferences = [], routines = [], activityPlans = [], statedZones } = {},
) {
  const answers = PROFILE_FIELDS.map((field) => [field, profile[field] ?? PROFILE_DEFAULTS[field]]);
  const plannedRoutines = routines.filter(
    ({ isInPlan, exerciseSlots }) => isInPlan && exerciseSlots.length > 0,
  );
  const profileZones = {
    thresholdPaceSecPerKm: calculateProfileThresholdPace(profile),
    effectiveDate: null,
  };
  return {
    ...Object.fromEntries(answers),
    replacementIds: mapReplacementIds(exercisePreferences),
    routines: sortBy(
      sortBy(plannedRoutines, ({ id }) => id),
      ({ position }) => position,
    ),
    activityPlans: sortBy(activityPlans, ({ id }) => id),
    statedZones: statedZones === undefined ? profileZones : statedZones,
  };
}

export function haveInputsChanged(previousInputs, planInputs, fields) {
  return fields.some((field) => !isDeepEqual(previousInputs[field], planInputs[field]));
}

/** Returns `planInputs`, or `previousInputs` itself if they would give the same plan. */
export function updatePlanInputs(previousInputs, planInputs) {
  const { weightKg } = previousInputs;
  const isWeightSimilar = Math.abs(planInputs.weightKg / weightKg - 1) <= MAX_IGNORED_WEIGHT_CHANGE;
  return isWeightSimilar && isDeepEqual(previousInputs, { ...planInputs, weightKg })
    ? previousInputs
    : planInputs;
}
