import { clampNumber } from '../numbers/numbers.js';
import { calculateAge } from '../profile/profileOptions.js';
import { getRacePhase, isTapering } from '../running/racePhases.js';
import { NUTRIENTS } from './menuAccuracy.js';

export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };
export const MIN_LOSS_KCAL = 1200;
const MIN_CARBS_G_PER_KG = 2;

const SEX_OFFSET_KCAL = { male: 5, female: -161 };
const ACTIVITY_FACTORS = { sedentary: 1.2, light: 1.375, moderate: 1.55, high: 1.725 };
const GOAL_FACTORS = { lose: 0.85, maintain: 1, gain: 1.1 };
const MIN_LOSS_BMI = 18.5;
const MIN_LOSS_AGE = 18;
const PROTEIN_G_PER_KG = 1.8;
const FAT_G_PER_KG = 0.8;
const MIN_FAT_G_PER_KG = 0.6;
// Protein plus the carb and fat floors: 1.8 × 4 + 2 × 4 + 0.6 × 9.
const MACRO_FLOOR_KCAL_PER_KG = 20.6;

/** Mifflin–St Jeor resting energy. */
function calculateRestingKcal({ sex, weightKg, heightCm }, age) {
  return 10 * weightKg + 6.25 * heightCm - 5 * age + SEX_OFFSET_KCAL[sex];
}

function applyGoal({ goal, weightKg, heightCm, raceGoal }, { age, date, maintenanceKcal }) {
  const goalKcal = maintenanceKcal * GOAL_FACTORS[goal];
  if (goal !== 'lose') return { kcal: goalKcal, limit: null };

  const bodyMassIndex = weightKg / (heightCm / 100) ** 2;
  if (age < MIN_LOSS_AGE) return { kcal: maintenanceKcal, limit: 'age' };
  if (bodyMassIndex < MIN_LOSS_BMI) return { kcal: maintenanceKcal, limit: 'bodyMassIndex' };
  if (isTapering(getRacePhase(raceGoal, date))) return { kcal: maintenanceKcal, limit: 'race' };
  if (goalKcal < MIN_LOSS_KCAL) {
    return { kcal: Math.min(MIN_LOSS_KCAL, maintenanceKcal), limit: 'minimumKcal' };
  }
  return { kcal: goalKcal, limit: null };
}

function calculateMacros(kcal, weightKg) {
  const macroWeightKg = Math.min(weightKg, kcal / MACRO_FLOOR_KCAL_PER_KG);
  const proteinG = PROTEIN_G_PER_KG * macroWeightKg;
  const remainingKcal = kcal - proteinG * KCAL_PER_GRAM.protein;
  const carbFloorKcal = MIN_CARBS_G_PER_KG * macroWeightKg * KCAL_PER_GRAM.carbs;
  const fatG = clampNumber(
    (remainingKcal - carbFloorKcal) / KCAL_PER_GRAM.fat,
    MIN_FAT_G_PER_KG * macroWeightKg,
    FAT_G_PER_KG * macroWeightKg,
  );
  const carbsG = (remainingKcal - fatG * KCAL_PER_GRAM.fat) / KCAL_PER_GRAM.carbs;
  return { proteinG, carbsG, fatG, macroWeightKg };
}

/** Returns the daily targets on `date`. `derivation` holds the intermediate figures. */
export function calculateTargets(profile, date) {
  const age = calculateAge(profile.birthYear, date);
  const restingKcal = calculateRestingKcal(profile, age);
  const activityFactor = ACTIVITY_FACTORS[profile.activity];
  const maintenanceKcal = restingKcal * activityFactor;
  const { kcal, limit } = applyGoal(profile, { age, date, maintenanceKcal });
  const { proteinG, carbsG, fatG, macroWeightKg } = calculateMacros(kcal, profile.weightKg);

  return {
    kcal: Math.round(kcal),
    proteinG: Math.round(proteinG),
    carbsG: Math.round(carbsG),
    fatG: Math.round(fatG),
    derivation: {
      restingKcal: Math.round(restingKcal),
      activityFactor,
      activityKcal: Math.round(maintenanceKcal) - Math.round(restingKcal),
      goalChange: GOAL_FACTORS[profile.goal] - 1,
      goalKcal: Math.round(kcal) - Math.round(maintenanceKcal),
      limit,
      macroWeightKg,
    },
  };
}

export function createTargetsRecord(profile, effectiveDate) {
  const { kcal, proteinG, carbsG, fatG } = calculateTargets(profile, effectiveDate);
  const hasLevelDays = profile.hasLevelDays ?? false;
  return { id: effectiveDate, effectiveDate, kcal, proteinG, carbsG, fatG, hasLevelDays };
}

export function areNutrientsEqual(first, second) {
  return NUTRIENTS.every((nutrient) => first[nutrient] === second[nutrient]);
}

export function areTargetsEqual(first, second) {
  return areNutrientsEqual(first, second) && first.hasLevelDays === second.hasLevelDays;
}

/** Recovers the carb floor from the rounded protein target, erring on the high side. */
export function calculateMinCarbsG({ proteinG }) {
  return Math.ceil(((proteinG + 0.5) / PROTEIN_G_PER_KG) * MIN_CARBS_G_PER_KG);
}
