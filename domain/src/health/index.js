export * from './healthChanges.js';
export * from './healthEntries.js';
export { addSourceSport, getActivityLinkId } from './healthLinks.js';
export * from './runMatches.js';
export { listMatchOptions } from './sessionMatches.js';
export { parseHealthChanges } from './sourceRecords.js';
