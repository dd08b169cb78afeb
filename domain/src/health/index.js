export * from './healthChanges.js';
export * from './healthEntries.js';
export { createWorkoutOperation } from './healthLinks.js';
export { listMatchOptions } from './sessionMatches.js';
export { parseHealthChanges } from './sourceRecords.js';
