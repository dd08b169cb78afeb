import isDeepEqual from 'fast-deep-equal';
import { findMaxBy } from '../collections/collections.js';
import { MIN_TARGET_KCAL } from '../energy/energySchemas.js';
import { calculateGoalChange } from '../energy/weightGoal.js';
import { roundToStep } from '../numbers/numbers.js';
import { PROFILE_ID, calculateAge } from '../profile/profileOptions.js';
import { findEffectiveRecord } from '../records/records.js';
import { getRacePhase, isTapering } from '../running/racePhases.js';
import { listCarbLoadingDates } from './carbLoading.js';
import { calculateMacros } from './macros.js';
import { NUTRIENTS } from './menuAccuracy.js';

// A targets record is the average day from its `effectiveDate`, which is also its id:
//   kcal, proteinG, carbsG, fatG, hasLevelDays
//   source             'formula', 'training', 'measured' or 'custom'
//   training           the `{ load, baseline }` of its week (see weekTraining.js); null without a plan
//   derivation         the intermediate figures; null in a record that release 1.0.0 wrote
//   carbShiftsByDate   the carb shift in grams that the server last calculated for each of its days

export const MIN_LOSS_KCAL = 1200;
export const MIN_LOSS_AGE = 18;

const SEX_OFFSET_KCAL = { male: 5, female: -161 };
const ACTIVITY_FACTORS = { sedentary: 1.2, light: 1.375, moderate: 1.55, high: 1.725 };
/** The most daily training that each activity factor is taken to include. */
const MAX_INCLUDED_KCAL_PER_KG = { sedentary: 0, light: 3, moderate: 5, high: 8 };
const TRAINING_STEP_KCAL = 10;
const MIN_LOSS_BMI = 18.5;

/** Mifflin–St Jeor resting energy. */
function calculateRestingKcal({ sex, weightKg, heightCm, birthYear }, date) {
  return 10 * weightKg + 6.25 * heightCm - 5 * calculateAge(birthYear, date) + SEX_OFFSET_KCAL[sex];
}

export function calculateMinLossWeightKg({ heightCm }) {
  return MIN_LOSS_BMI * (heightCm / 100) ** 2;
}

/** Returns the daily energy of `training` beyond what `measured`, or else the formula, includes. */
function calculateTrainingKcal({ activity, weightKg }, training, measured) {
  if (!training) return 0;
  const includedKcalPerKg =
    measured?.trainingKcalPerKg ??
    Math.min(training.baseline.kcalPerKg, MAX_INCLUDED_KCAL_PER_KG[activity]);
  return roundToStep((training.load.kcalPerKg - includedKcalPerKg) * weightKg, TRAINING_STEP_KCAL);
}

/** Returns `{ kcal, limit }` for each floor that applies to the average day on `date`. */
function listFloors(profile, { date, training, restingKcal, expenditureKcal }) {
  const { birthYear, weightKg, raceGoal } = profile;
  const noDeficitLimits = [
    calculateAge(birthYear, date) < MIN_LOSS_AGE && 'age',
    weightKg < calculateMinLossWeightKg(profile) && 'bodyMassIndex',
    isTapering(getRacePhase(raceGoal, date)) && 'race',
  ].filter(Boolean);
  return [
    ...noDeficitLimits.map((limit) => ({ kcal: expenditureKcal, limit })),
    { kcal: Math.min(MIN_LOSS_KCAL, expenditureKcal), limit: 'minimumKcal' },
    { kcal: restingKcal + (training?.load.kcalPerKg ?? 0) * weightKg, limit: 'restingEnergy' },
    { kcal: MIN_TARGET_KCAL, limit: 'lowestTarget' },
  ];
}

function getSource({ customTargets, measuredExpenditure }, trainingKcal) {
  if (customTargets) return 'custom';
  if (measuredExpenditure) return 'measured';
  return trainingKcal === 0 ? 'formula' : 'training';
}

/** Returns the average day's targets on `date`. `training` is that of its week, if it is planned. */
export function calculateTargets(profile, date, training = null) {
  const measured = profile.measuredExpenditure ?? null;
  const restingKcal = calculateRestingKcal(profile, date);
  const activityFactor = ACTIVITY_FACTORS[profile.activity];
  const formulaKcal = restingKcal * activityFactor;
  const trainingKcal = calculateTrainingKcal(profile, training, measured);
  const expenditureKcal = (measured?.kcal ?? formulaKcal) + trainingKcal;

  const goalChange = calculateGoalChange(profile, expenditureKcal);
  const requestedKcal = profile.customTargets?.kcal ?? expenditureKcal * (1 + goalChange);
  const floors = listFloors(profile, { date, training, restingKcal, expenditureKcal });
  const roundKcal = (candidate) => Math.round(candidate.kcal);
  const { kcal, limit } = findMaxBy([{ kcal: requestedKcal, limit: null }, ...floors], roundKcal);
  const { proteinG, carbsG, fatG, macroWeightKg } = calculateMacros(kcal, profile);

  return {
    kcal: Math.round(kcal),
    proteinG: Math.round(proteinG),
    carbsG: Math.round(carbsG),
    fatG: Math.round(fatG),
    source: getSource(profile, trainingKcal),
    derivation: {
      weightKg: profile.weightKg,
      restingKcal: Math.round(restingKcal),
      activityFactor,
      activityKcal: Math.round(formulaKcal) - Math.round(restingKcal),
      formulaKcal: Math.round(formulaKcal) + calculateTrainingKcal(profile, training),
      measured,
      trainingKcal,
      expenditureKcal: Math.round(expenditureKcal),
      goalChange,
      goalKcal: Math.round(kcal) - Math.round(expenditureKcal),
      minKcal: Math.max(...floors.filter((floor) => floor.limit !== 'race').map(roundKcal)),
      limit,
      macroWeightKg,
      carbLoadingDates: listCarbLoadingDates(profile.raceGoal),
    },
  };
}

export function createTargetsRecord(profile, effectiveDate, training = null) {
  return {
    id: effectiveDate,
    effectiveDate,
    ...calculateTargets(profile, effectiveDate, training),
    hasLevelDays: profile.hasLevelDays ?? false,
    training,
    carbShiftsByDate: {},
  };
}

/** Returns the targets record in effect on `date`. */
export function findTargets(records, date) {
  return findEffectiveRecord(Object.values(records.targets), date);
}

/**
 * Like `findTargets`, but always with a `derivation`. A record of release 1.0.0 gets the formula's
 * for the current profile, with its own surplus or deficit.
 */
export function findDerivedTargets(records, date) {
  const targets = findTargets(records, date);
  if (targets.derivation) return targets;
  const { derivation } = calculateTargets(records.profile[PROFILE_ID], date);
  const goalKcal = targets.kcal - derivation.expenditureKcal;
  return { ...targets, derivation: { ...derivation, goalKcal } };
}

export function areNutrientsEqual(first, second) {
  return NUTRIENTS.every((nutrient) => first[nutrient] === second[nutrient]);
}

/** Ignores the dates of the two targets records. */
export function areTargetsEqual(first, second) {
  const fields = [...NUTRIENTS, 'hasLevelDays', 'source', 'training', 'derivation'];
  return fields.every((field) => isDeepEqual(first[field], second[field]));
}
