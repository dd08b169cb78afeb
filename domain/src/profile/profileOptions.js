import { METRIC_UNITS } from '../units/units.js';

import { getWeekdayIndex } from '../dates/dates.js';

export const PROFILE_ID = 'profile';

export const SEXES = ['male', 'female'];
export const GOALS = ['lose', 'maintain', 'gain'];
export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'high'];
export const LEVELS = ['beginner', 'intermediate', 'advanced'];
export const TRAINING_PRIORITIES = ['strength', 'balanced', 'running'];

export const EQUIPMENT_LABELS = {
  barbell: 'Barbell and rack',
  dumbbells: 'Dumbbells',
  kettlebell: 'Kettlebell',
  bench: 'Bench',
  pullUpBar: 'Pull-up bar',
  cable: 'Cable station',
  machine: 'Machines',
  bands: 'Bands',
};
export const EQUIPMENT = Object.keys(EQUIPMENT_LABELS);

export const BODY_AREA_LABELS = {
  knee: 'Knee',
  hip: 'Hip',
  ankle: 'Ankle',
  lowerBack: 'Lower back',
  shoulder: 'Shoulder',
  elbow: 'Elbow',
  wrist: 'Wrist',
};
export const BODY_AREAS = Object.keys(BODY_AREA_LABELS);

export const DIET_EXCLUSION_LABELS = {
  meat: 'Meat',
  pork: 'Pork',
  fish: 'Fish',
  shellfish: 'Shellfish',
  dairy: 'Dairy',
  egg: 'Egg',
  honey: 'Honey',
  gluten: 'Gluten',
  soy: 'Soy',
  peanut: 'Peanuts',
  treeNut: 'Tree nuts',
  sesame: 'Sesame',
};
export const DIET_EXCLUSIONS = Object.keys(DIET_EXCLUSION_LABELS);

export const DIET_PRESETS = {
  omnivore: [],
  pescatarian: ['meat', 'pork'],
  vegetarian: ['meat', 'pork', 'fish', 'shellfish'],
  vegan: ['meat', 'pork', 'fish', 'shellfish', 'dairy', 'egg', 'honey'],
};

export const MENU_STYLE_LABELS = { batch: 'Batch cooking', quick: 'Quick', varied: 'Varied' };
export const MENU_STYLES = Object.keys(MENU_STYLE_LABELS);

export const RACE_DISTANCES = {
  fiveK: { label: '5K', distanceKm: 5 },
  tenK: { label: '10K', distanceKm: 10 },
  halfMarathon: { label: 'Half marathon', distanceKm: 21.0975 },
  marathon: { label: 'Marathon', distanceKm: 42.195 },
};

export const MIN_MINUTES_PER_DAY = 20;
export const MAX_MINUTES_PER_DAY = 240;

/** Values of the optional profile fields. A stored profile has every one of them. */
export const PROFILE_DEFAULTS = {
  ...METRIC_UNITS,
  displayName: null,
  timeZone: 'UTC',
  fiveKSeconds: null,
  minutesByDay: {},
  doubleSessionDays: [],
  liftsPerWeek: null,
  runsPerWeek: null,
  knownLifts: [],
  equipment: [],
  maxDumbbellKg: null,
  barWeightKg: null,
  plateWeightsKg: null,
  injuries: [],
  dietPreset: 'omnivore',
  ownExclusions: [],
  dietExclusions: [],
  dislikedFoodIds: [],
  menuStyle: 'batch',
  favoriteRecipeIds: [],
  pinnedBreakfastId: null,
  weeklyRunKm: null,
  longestRunKm: null,
  trainingPriority: 'balanced',
  raceGoal: null,
  hasLevelDays: false,
  weightGoal: null,
  customTargets: null,
  measuredExpenditure: null,
};

/** Returns the label of `bodyArea` for use inside a sentence. */
export function getAreaName(bodyArea) {
  return BODY_AREA_LABELS[bodyArea].toLowerCase();
}

export function isAvailableDay({ availableDays }, date) {
  return availableDays.includes(getWeekdayIndex(date));
}

export function getAvailableMinutes(profile, weekdayIndex) {
  return profile.minutesByDay?.[weekdayIndex] ?? profile.minutesPerDay;
}

export function calculateAge(birthYear, date) {
  return Number(date.slice(0, 4)) - birthYear;
}
