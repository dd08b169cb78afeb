import isDeepEqual from 'fast-deep-equal';
import { array } from 'yup';
import {
  createDecisionPayload,
  isPlanProposal,
  listDecisionChanges,
  requireProposalMessage,
} from '../assistant/proposals/proposals.js';
import { createKey, createUpsert } from '../records/records.js';
import { AppError } from '../validation/AppError.js';
import { createObjectSchema, idSchema } from '../validation/fieldSchemas.js';

// A payload holds only ids. The new values come from the message that the server wrote.

const MAX_TARGET_COUNT = 20;

const targetIdsSchema = array(idSchema).max(MAX_TARGET_COUNT).required();
const decisionSchema = createObjectSchema({
  messageId: idSchema,
  sessionIds: targetIdsSchema,
  mealIds: targetIdsSchema,
  activityLogIds: targetIdsSchema.optional(),
});

function listDecisionKeys({ messageId, sessionIds, mealIds, activityLogIds = [] }) {
  return [
    createKey('chatMessage', messageId),
    ...sessionIds.map((id) => createKey('session', id)),
    ...mealIds.map((id) => createKey('meal', id)),
    ...activityLogIds.map((id) => createKey('activityLog', id)),
  ];
}

// The payload's ids decide which records are loaded and saved, so they must be the proposal's own.
function requireMatchingPayload(payload, message) {
  if (!isDeepEqual(payload, createDecisionPayload(message)))
    throw new AppError(
      'invalid_input',
      'sessionIds, mealIds and activityLogIds must be those of the proposal',
    );
}

function createDecisionOperation({ previousDecision, decision }) {
  return {
    affectsPlan: ({ messageId }, records) =>
      isPlanProposal(records.chatMessage[messageId].proposal),
    payloadSchema: decisionSchema,
    listRecordKeys: listDecisionKeys,
    calculateChanges(payload, records) {
      const message = requireProposalMessage(records, payload.messageId, [
        previousDecision,
        decision,
      ]);
      requireMatchingPayload(payload, message);
      if (message.proposal.overrideWeeks)
        throw new AppError('invalid_input', 'an overrideWeeks proposal needs POST /assistant/week');
      if (message.decision === decision) return [];
      return [
        ...listDecisionChanges(message.proposal, decision, records),
        createUpsert('chatMessage', { ...message, decision }),
      ];
    },
  };
}

export const applyProposal = createDecisionOperation({
  previousDecision: null,
  decision: 'applied',
});

export const undoProposal = createDecisionOperation({
  previousDecision: 'applied',
  decision: 'undone',
});

export const dismissProposal = {
  payloadSchema: createObjectSchema({ messageId: idSchema }),
  listRecordKeys: ({ messageId }) => [createKey('chatMessage', messageId)],
  calculateChanges({ messageId }, records) {
    const message = requireProposalMessage(records, messageId, [null, 'dismissed']);
    return [createUpsert('chatMessage', { ...message, decision: 'dismissed' })];
  },
};
