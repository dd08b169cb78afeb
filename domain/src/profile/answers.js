import { sortBy, toggleItem } from '../collections/collections.js';
import { getDefaultUnits } from '../units/units.js';
import { typedLiftsSchema } from './knownLifts.js';
import { EQUIPMENT, PROFILE_DEFAULTS, getAvailableMinutes } from './profileOptions.js';
import { createDatedProfileSchema, profileSchema } from './profileSchema.js';

// Answers are the profile fields as a form holds them: possibly incomplete or invalid.

const DEFAULT_MINUTES_PER_DAY = 60;
const DAY_MINUTES_STEPS = [20, 25, 30, 35, 40, 45, 50, 60, 75, 90, 120, 150, 180, 210, 240];

export const EQUIPMENT_PRESETS = { bodyweight: [], home: ['dumbbells', 'bands'], gym: EQUIPMENT };

/** The answers of someone who cannot run five minutes yet. They start the run/walk progression. */
export const NON_RUNNER_ANSWERS = {
  runLevel: 'beginner',
  weeklyRunKm: 0,
  longestRunKm: 0,
  fiveKSeconds: null,
};

export function isNonRunner({ weeklyRunKm, longestRunKm }) {
  return weeklyRunKm === 0 && longestRunKm === 0;
}

export function createInitialAnswers(measurementSystem) {
  // `dietExclusions` is derived from two other answers.
  const { dietExclusions, ...defaultAnswers } = PROFILE_DEFAULTS;
  return {
    ...defaultAnswers,
    ...getDefaultUnits(measurementSystem),
    availableDays: [],
    minutesPerDay: DEFAULT_MINUTES_PER_DAY,
  };
}

/** Validates the profile's `fields` on `date`, and casts a blank `displayName` to null. */
export function createAnswersSchema(fields, date) {
  const displayName = profileSchema.fields.displayName.transform((text) => text?.trim() || null);
  return createDatedProfileSchema(date)
    .shape({ displayName, knownLifts: typedLiftsSchema })
    .pick(fields);
}

export function pickAnswers(answers, fields) {
  return Object.fromEntries(fields.map((field) => [field, answers[field] ?? null]));
}

// Every list in a profile is a set, so its order is not part of the answer.
function serializeAnswer(answer) {
  return JSON.stringify(Array.isArray(answer) ? [...answer].sort() : answer);
}

function areAnswersEqual(first, second) {
  return serializeAnswer(first) === serializeAnswer(second);
}

export function pickChangedAnswers(previousAnswers, answers) {
  const changedFields = Object.keys(answers).filter(
    (field) => !areAnswersEqual(previousAnswers[field], answers[field]),
  );
  return pickAnswers(answers, changedFields);
}

/** Returns the key of EQUIPMENT_PRESETS that lists exactly `equipment`, or undefined. */
export function findEquipmentPreset(equipment) {
  return Object.keys(EQUIPMENT_PRESETS).find((preset) =>
    areAnswersEqual(EQUIPMENT_PRESETS[preset], equipment),
  );
}

export function toggleAvailableDay(availableDays, weekdayIndex) {
  return sortBy(toggleItem(availableDays, weekdayIndex), (index) => index);
}

/** Returns the next longer session length for a positive `direction`, otherwise the next shorter. */
export function adjustDayMinutes(minutes, direction) {
  const nextMinutes =
    direction > 0
      ? DAY_MINUTES_STEPS.find((step) => step > minutes)
      : DAY_MINUTES_STEPS.findLast((step) => step < minutes);
  return nextMinutes ?? minutes;
}

/** Returns the minutes that every available day has, or null if they differ. */
export function findUniformMinutes(answers) {
  const dayMinutes = answers.availableDays.map((index) => getAvailableMinutes(answers, index));
  const [firstMinutes = answers.minutesPerDay] = dayMinutes;
  return dayMinutes.every((minutes) => minutes === firstMinutes) ? firstMinutes : null;
}
