export * from './placement.js';
export * from './placementCosts.js';
export * from './recoveryRules.js';
export * from './recoveryWarnings.js';
export * from './sessionCounts.js';
export * from './sessionMix.js';
export * from './weekTemplate.js';
