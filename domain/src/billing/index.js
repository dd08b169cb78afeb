export * from './premiumStatus.js';
export * from './stores.js';
