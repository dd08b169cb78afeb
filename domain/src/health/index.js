export * from './healthChanges.js';
export * from './healthEntries.js';
export * from './runMatches.js';
export { listMatchOptions } from './sessionMatches.js';
export { parseHealthChanges } from './sourceRecords.js';
