export * from './account.js';
export * from './support.js';
