export * from './checkInAnswers.js';
export * from './dayContext.js';
export { listWeekStripDays, summarizeToday } from './daySummary.js';
export * from './raceDates.js';
export * from './raceOutlook.js';
export * from './sessionStats.js';
export * from './weekReview.js';
export * from './weekReviewText.js';
