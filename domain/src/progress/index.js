export * from './bodyWeight.js';
export * from './chartScale.js';
export * from './liftProgress.js';
export { PROGRESS_PERIODS } from './periods.js';
export * from './progressText.js';
export * from './thresholdPace.js';
export * from './weeklyTraining.js';
export * from './weighIns.js';
