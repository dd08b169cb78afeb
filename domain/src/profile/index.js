export * from './profileOptions.js';
export * from './profileSchema.js';
