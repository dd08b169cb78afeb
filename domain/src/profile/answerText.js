import { WEEKDAY_NAMES } from '../dates/dateFormats.js';
import { formatDistance, formatHeight, formatWeight } from '../units/units.js';
import { isNonRunner } from './answers.js';
import {
  BODY_AREA_LABELS,
  DIET_EXCLUSION_LABELS,
  EQUIPMENT,
  EQUIPMENT_LABELS,
  getAvailableMinutes,
} from './profileOptions.js';

const MAX_NAMED_DAY_COUNT = 4;
const MAX_NAMED_EQUIPMENT_COUNT = 2;

export const SEX_LABELS = { male: 'Male', female: 'Female' };
export const GOAL_LABELS = { lose: 'Lose fat', maintain: 'Maintain', gain: 'Build muscle' };

export const ACTIVITY_LABELS = {
  sedentary: 'Mostly sitting',
  light: 'Lightly active',
  moderate: 'Moderately active',
  high: 'Very active',
};

export const LEVEL_LABELS = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const TRAINING_PRIORITY_LABELS = {
  strength: 'Strength first',
  balanced: 'Balanced',
  running: 'Running first',
};

export const DIET_PRESET_LABELS = {
  omnivore: 'Omnivore',
  pescatarian: 'Pescatarian',
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
};

export function summarizeBody({ sex, heightCm, heightUnit, weightKg, weightUnit }) {
  const height = formatHeight(heightCm, heightUnit);
  return `${SEX_LABELS[sex]} · ${height} · ${formatWeight(weightKg, weightUnit)}`;
}

export function summarizeGoal({ goal, trainingPriority }) {
  return `${GOAL_LABELS[goal]} · ${TRAINING_PRIORITY_LABELS[trainingPriority]}`;
}

export function summarizeEquipment(equipment) {
  if (equipment.length === 0) return 'Bodyweight only';
  if (equipment.length === EQUIPMENT.length) return 'Full gym';
  const labels = equipment.map((item) => EQUIPMENT_LABELS[item]);
  if (labels.length <= MAX_NAMED_EQUIPMENT_COUNT) return labels.join(', ');
  return `${labels[0]} +${labels.length - 1}`;
}

export function summarizeLifting({ liftLevel, equipment }) {
  return `${LEVEL_LABELS[liftLevel]} · ${summarizeEquipment(equipment)}`;
}

export function summarizeRunning(profile) {
  if (isNonRunner(profile)) return 'Starting with run/walk';
  const level = LEVEL_LABELS[profile.runLevel];
  if (profile.weeklyRunKm === null) return level;
  return `${level} · ${formatDistance(profile.weeklyRunKm, profile.distanceUnit)} a week`;
}

export function summarizeSchedule(profile) {
  const { availableDays } = profile;
  const dayNames = availableDays.map((index) => WEEKDAY_NAMES[index].slice(0, 3));
  const days =
    dayNames.length > MAX_NAMED_DAY_COUNT ? `${dayNames.length} days a week` : dayNames.join(', ');

  const dayMinutes = availableDays.map((index) => getAvailableMinutes(profile, index));
  const minMinutes = Math.min(...dayMinutes);
  const maxMinutes = Math.max(...dayMinutes);
  const minutes = minMinutes === maxMinutes ? minMinutes : `${minMinutes}–${maxMinutes}`;
  return `${days} · ${minutes} min`;
}

export function summarizeInjuries({ injuries }) {
  return injuries.map((area) => BODY_AREA_LABELS[area]).join(', ') || 'None';
}

export function summarizeDiet({ dietPreset, ownExclusions }) {
  const preset = DIET_PRESET_LABELS[dietPreset];
  const ownLabels = ownExclusions.map((exclusion) =>
    DIET_EXCLUSION_LABELS[exclusion].toLowerCase(),
  );
  return ownLabels.length === 0 ? preset : `${preset} · No ${ownLabels.join(', ')}`;
}

export function summarizeUnits({ weightUnit, distanceUnit, heightUnit }) {
  return `${weightUnit} · ${distanceUnit} · ${heightUnit}`;
}
