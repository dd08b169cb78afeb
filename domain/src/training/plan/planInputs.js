import isDeepEqual from 'fast-deep-equal';
import { PROFILE_DEFAULTS } from '../../profile/profileOptions.js';

// A week stores the inputs that it was planned from, so its prescription is a function of the week
// alone, and a difference from the current profile shows that it must be planned again.

const RUNNING_HISTORY_FIELDS = ['weeklyRunKm', 'longestRunKm'];
export const SCHEDULE_FIELDS = [
  'availableDays',
  'minutesPerDay',
  'minutesByDay',
  'trainingPriority',
  'liftLevel',
  'runLevel',
  'raceGoal',
];

const REPLANNING_FIELDS = [
  ...RUNNING_HISTORY_FIELDS,
  ...SCHEDULE_FIELDS,
  'equipment',
  'injuries',
  'weightUnit',
  'replacementIds',
];
// These only size starting estimates, so a change to them alone replans nothing.
const ESTIMATE_FIELDS = ['sex', 'weightKg', 'heightCm', 'fiveKSeconds'];

export function createPlanInputs(profile, exercisePreferences = []) {
  const replacements = exercisePreferences.filter((preference) => preference.replacementExerciseId);
  const replacementIds = Object.fromEntries(
    replacements.map(({ id, replacementExerciseId }) => [id, replacementExerciseId]),
  );
  const values = { ...profile, replacementIds };
  return Object.fromEntries(
    [...REPLANNING_FIELDS, ...ESTIMATE_FIELDS].map((field) => [
      field,
      values[field] ?? PROFILE_DEFAULTS[field],
    ]),
  );
}

export function haveInputsChanged(previousInputs, planInputs, fields = REPLANNING_FIELDS) {
  return fields.some((field) => !isDeepEqual(previousInputs[field], planInputs[field]));
}

/** The running level stands in for the history only where the athlete gave no distance. */
export function hasRunningHistoryChanged(previousInputs, planInputs) {
  const hasHistory = RUNNING_HISTORY_FIELDS.some((field) => planInputs[field] !== null);
  const fields = hasHistory ? RUNNING_HISTORY_FIELDS : [...RUNNING_HISTORY_FIELDS, 'runLevel'];
  return haveInputsChanged(previousInputs, planInputs, fields);
}

/** Returns the plan inputs with the week's own days, minutes and equipment in their place. */
export function getWeekProfile(week) {
  const minutesByDay = week.override?.minutesPerDay ? {} : week.planInputs.minutesByDay;
  return { ...week.planInputs, minutesByDay, ...week.override };
}

/** Returns the injured areas, and those whose pain swap has not ended. */
export function listRestrictedAreas(week) {
  return [...week.planInputs.injuries, ...week.painAreas.map(({ area }) => area)];
}

/** Returns the `{ equipment, restrictedAreas }` that a swap must respect now. `week` may be absent. */
export function getExerciseLimits(profile, week) {
  const painAreas = week?.painAreas.map(({ area }) => area) ?? [];
  return {
    equipment: week?.override?.equipment ?? profile.equipment,
    restrictedAreas: [...profile.injuries, ...painAreas],
  };
}
