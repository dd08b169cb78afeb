export * from './achievements.js';
export * from './activeDates.js';
export * from './recoveryChecks.js';
export * from './streak.js';
export * from './streakCalendar.js';
export * from './streakRepair.js';
export * from './streakText.js';
