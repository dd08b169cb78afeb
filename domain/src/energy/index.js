export * from './derivationSteps.js';
export { getFirstEnergyDate } from './energyDays.js';
export * from './energyForms.js';
export { MIN_TARGET_KCAL } from './energySchemas.js';
export * from './energySummary.js';
export * from './energyText.js';
export * from './expenditure.js';
export { LIFT_INSIGHT_DAY_COUNT } from './liftInsights.js';
export { calculatePlannedChangeKg, findWeightGoal } from './weightGoal.js';
