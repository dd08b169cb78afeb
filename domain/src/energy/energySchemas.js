import {
  createIntegerSchema,
  createNumberSchema,
  createObjectSchema,
  dateSchema,
} from '../validation/fieldSchemas.js';

// The optional profile fields that the targets follow. The floors depend on other fields, so
// `calculateTargets` applies them, and a queued change is never refused because of one.

export const MIN_TARGET_KCAL = 1000;
export const MAX_CUSTOM_KCAL = 6000;

export function createWeightGoalSchema(weightSchema) {
  return createObjectSchema({
    weightKg: weightSchema,
    startWeightKg: weightSchema,
    weeklyChangeKg: createNumberSchema({ min: 0.01, max: 3 }),
  });
}

/** Carbs fill the rest of `kcal`. Without `proteinG` or `fatG`, that macro follows body weight. */
export const customTargetsSchema = createObjectSchema({
  kcal: createIntegerSchema({
    min: MIN_TARGET_KCAL,
    max: MAX_CUSTOM_KCAL,
    message: 'Calories can be a whole number from 1,000 to 6,000.',
  }),
  proteinG: createIntegerSchema({ min: 0, max: 1000 }).notRequired(),
  fatG: createIntegerSchema({ min: 0, max: 1000 }).notRequired(),
});

/** `trainingKcalPerKg` is the mean daily training that `kcal` includes, or null without a plan. */
export const measuredExpenditureSchema = createObjectSchema({
  kcal: createIntegerSchema({ min: 500, max: 10_000 }),
  date: dateSchema,
  trainingKcalPerKg: createNumberSchema({ min: 0, max: 500 }).notRequired(),
});
