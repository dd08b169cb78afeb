export * from './rest.js';
export * from './sessions.js';
export * from './sessionSchemas.js';
