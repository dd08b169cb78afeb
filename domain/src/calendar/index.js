export * from './calendarActions.js';
export * from './calendarWeek.js';
export * from './moveOptions.js';
export * from './restoredDate.js';
export * from './unplannedSession.js';
export * from './weekOverride.js';
export * from './weekPreview.js';
