export * from './duplicateEvents.js';
export * from './importRequests.js';
export * from './importText.js';
export * from './intakeSuggestions.js';
export * from './matchCandidates.js';
export * from './trainingEvents.js';
