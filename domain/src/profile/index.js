export * from './answers.js';
export * from './answerText.js';
export * from './knownLifts.js';
export * from './macroBreakdown.js';
export * from './profileOptions.js';
export * from './profileSchema.js';
export * from './sessionAnswers.js';
export * from './unitChanges.js';
