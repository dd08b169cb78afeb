export * from './courseCorrection.js';
export * from './firstWeek.js';
export * from './firstWeekText.js';
export * from './racePlan.js';
export * from './roadmap.js';
export * from './roadmapChart.js';
export * from './roadmapText.js';
