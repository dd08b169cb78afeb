export * from './chatMessages.js';
export * from './chatPrompt.js';
export { parseModelReply } from './intents.js';
export * from './nutrition/mealComparison.js';
export * from './platePhoto.js';
export { createDecisionPayload, getProposalStatus } from './proposals.js';
export * from './replies.js';
export * from './requestSchemas.js';
export * from './suggestions.js';
