export { PAIN_RUN_CHANGE } from './plan/volumeProgression.js';
export * from './rest.js';
export * from './sessions.js';
export * from './sessionSchemas.js';
export * from './sessionDuration.js';
export * from './sessionText.js';
export * from './calendar/calendarActions.js';
export * from './calendar/calendarStatus.js';
export * from './calendar/calendarWeek.js';
export { listMoveOptions } from './calendar/moveOptions.js';
export * from './calendar/restoredDate.js';
export * from './calendar/unplannedSession.js';
export * from './calendar/weekOverride.js';
export * from './calendar/weekPreview.js';
export * from './lifting/addedExercises.js';
export { isExerciseAllowed, listConflictingAreas } from './lifting/exerciseSelection.js';
export * from './lifting/exerciseSwaps.js';
export { countSets } from './lifting/liftVolume.js';
export { BAR_WEIGHTS, isLoadedExercise, roundLoadKg } from './lifting/loads.js';
export { isLowerBody } from './lifting/movementPatterns.js';
export { describeAdjustments } from './plan/adjustmentText.js';
export {
  MIN_SWAP_PAIN,
  checkInSchema,
  findCheckInWeek,
  isCheckInDue,
  isLighterWeekDue,
  settleOpenWorkouts,
} from './plan/checkIn.js';
export { generateWeek } from './plan/firstWeek.js';
export { generateNextWeek } from './plan/nextWeek.js';
export { weekOverrideRequestSchema } from './plan/overrides.js';
export * from './plan/planCommands.js';
export { getExerciseLimits, getWeekProfile } from './plan/planInputs.js';
export { listPlanChanges, listWeeks } from './plan/planRecords.js';
export * from './plan/weekLifecycle.js';
export * from './scheduling/rearrangement.js';
export { isHardSession, isHeavyLower, isKeyRun } from './scheduling/recoveryRules.js';
export * from './scheduling/recoveryWarnings.js';
export { countWeeklySessions } from './scheduling/weekTemplate.js';
export { LIGHTER_WEEK_FRACTION } from './volumeLimits.js';
