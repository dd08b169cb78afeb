import { findMinBy } from '../collections/collections.js';
import { formatNumber } from '../numbers/numberText.js';
import { calculateMacroFloors, calculateRemainingCarbsG } from '../nutrition/macros.js';
import { MIN_LOSS_AGE, calculateMinLossWeightKg, calculateTargets } from '../nutrition/targets.js';
import { calculateAge } from '../profile/profileOptions.js';
import { profileSchema } from '../profile/profileSchema.js';
import { formatWeightLimit } from '../units/limitText.js';
import { createIntegerSchema, createObjectSchema } from '../validation/fieldSchemas.js';
import { MAX_CUSTOM_KCAL } from './energySchemas.js';
import {
  findWeightGoal,
  forecastWeightGoal,
  getGoalDirection,
  listWeeklyChangesKg,
} from './weightGoal.js';

// A form's `context` is `{ profile, targets, today }`. The goal weight's also has `trendKg`.

const MIN_GOAL_DIFFERENCE_KG = 0.5;
const DEFAULT_PACE_INDEX = 1;
const MAX_MACRO_G = 500;
const MACRO_LABELS = { proteinG: 'Protein', fatG: 'Fat' };

/** Returns the targets that the profile `changes` would give today, before they are saved. */
export function previewTargets(changes, { profile, targets, today }) {
  return calculateTargets({ ...profile, ...changes }, today, targets.training);
}

function findMacroError(customTargets, context) {
  const floors = calculateMacroFloors(customTargets.kcal, context.profile.weightKg);
  const fields = Object.keys(MACRO_LABELS).filter((field) => customTargets[field] !== null);
  const lowField = fields.find((field) => customTargets[field] < Math.round(floors[field]));
  if (lowField) {
    const message = `${MACRO_LABELS[lowField]} needs at least ${Math.round(floors[lowField])} g.`;
    return { path: lowField, message };
  }

  const carbsG = calculateRemainingCarbsG({
    kcal: customTargets.kcal,
    proteinG: customTargets.proteinG ?? previewTargets({ customTargets }, context).proteinG,
    fatG: customTargets.fatG ?? floors.fatG,
  });
  if (fields.length === 0 || Math.round(carbsG) >= Math.round(floors.carbsG)) return null;
  const message = `This leaves too few carbs to train on. You need ${Math.round(floors.carbsG)} g.`;
  return { path: fields.at(-1), message };
}

function createGramsSchema(field) {
  const message = `${MACRO_LABELS[field]} can be whole grams, up to ${MAX_MACRO_G}.`;
  return createIntegerSchema({ min: 0, max: MAX_MACRO_G, message }).nullable();
}

/** Refuses what `calculateTargets` would raise to a floor, so the athlete gets what they typed. */
export function createCustomTargetsFormSchema(context) {
  const { minKcal } = context.targets.derivation;
  const fieldsSchema = createObjectSchema({
    kcal: createIntegerSchema({
      min: minKcal,
      max: MAX_CUSTOM_KCAL,
      message: `A safe target for you is a whole number from ${formatNumber(minKcal)} to ${formatNumber(MAX_CUSTOM_KCAL)}.`,
    }),
    proteinG: createGramsSchema('proteinG'),
    fatG: createGramsSchema('fatG'),
  });
  return fieldsSchema.test('floors', (values, { createError }) => {
    const error = fieldsSchema.isValidSync(values) && findMacroError(values, context);
    return error ? createError(error) : true;
  });
}

function findGoalWeightError(weightKg, { profile, today, trendKg }) {
  if (Math.abs(weightKg - trendKg) < MIN_GOAL_DIFFERENCE_KG) return 'That’s what you weigh now.';
  if (weightKg > trendKg) return null;
  if (calculateAge(profile.birthYear, today) < MIN_LOSS_AGE)
    return `Kilomile doesn’t plan weight loss under ${MIN_LOSS_AGE}.`;
  const minWeightKg = calculateMinLossWeightKg(profile);
  if (weightKg >= minWeightKg) return null;
  return `The lowest healthy weight for your height is ${formatWeightLimit(minWeightKg, profile, Math.ceil)}.`;
}

/** Returns the form's `{ weightKg, paceIndex }`, where the index is into `listWeeklyChangesKg`. */
export function createWeightGoalFormValues(profile) {
  const weightGoal = findWeightGoal(profile);
  if (!weightGoal) return { weightKg: null, paceIndex: DEFAULT_PACE_INDEX };
  const pacesKg = listWeeklyChangesKg(profile);
  const nearestKg = findMinBy(pacesKg, (paceKg) => Math.abs(paceKg - weightGoal.weeklyChangeKg));
  return { weightKg: weightGoal.weightKg, paceIndex: pacesKg.indexOf(nearestKg) };
}

export function createWeightGoalFormSchema(context) {
  return createObjectSchema({
    weightKg: profileSchema.fields.weightKg.test('goal', (weightKg, { createError }) => {
      const message = findGoalWeightError(weightKg, context);
      return message ? createError({ message }) : true;
    }),
    paceIndex: createIntegerSchema({ min: 0, max: 2 }),
  });
}

/** Returns the profile `changes` for the form's valid values, and the `targets` and `date` they give. */
export function previewWeightGoal({ weightKg, paceIndex }, context) {
  const { profile, today, trendKg } = context;
  const goal = getGoalDirection({ weightKg, startWeightKg: trendKg });
  const weeklyChangeKg = listWeeklyChangesKg({ goal, weightKg: profile.weightKg })[paceIndex];
  const weightGoal = { weightKg, startWeightKg: trendKg, weeklyChangeKg };
  // A new pace for the same weight keeps the progress so far.
  const isSameGoal =
    profile.weightGoal?.weightKg === weightKg && getGoalDirection(profile.weightGoal) === goal;
  const changes = {
    goal,
    weightGoal: isSameGoal ? { ...profile.weightGoal, weeklyChangeKg } : weightGoal,
    customTargets: null,
  };
  const targets = previewTargets(changes, context);
  const { date } = forecastWeightGoal(weightGoal, { trendKg, targets, today });
  return { changes, targets, date };
}
