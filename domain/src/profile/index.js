export * from './answers.js';
export * from './answerText.js';
export * from './dietPresets.js';
export * from './macroBreakdown.js';
export * from './profileOptions.js';
export * from './profileSchema.js';
