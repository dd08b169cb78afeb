export * from './account.js';
export * from './support.js';
export * from './trainingLog.js';
