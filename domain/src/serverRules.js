// Rules that only the server runs. The app's bundle holds every module that index.js reaches.
export * from './account/trainingLog.js';
export * from './assistant/chatPrompt.js';
export * from './assistant/intentSchemas.js';
export * from './assistant/labelPhoto.js';
export * from './assistant/mealDescriptionPrompt.js';
export * from './assistant/platePhoto.js';
export * from './assistant/proposals/weekDecision.js';
export * from './assistant/replies.js';
export * from './assistant/requestSchemas.js';
export * from './billing/premiumStatus.js';
