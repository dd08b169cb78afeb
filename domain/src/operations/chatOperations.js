import isDeepEqual from 'fast-deep-equal';
import { array } from 'yup';
import {
  createDecisionPayload,
  isProposalCurrent,
  listProposalChanges,
  reverseProposal,
} from '../assistant/proposals.js';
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
});

function listDecisionKeys({ messageId, sessionIds, mealIds }) {
  return [
    createKey('chatMessage', messageId),
    ...sessionIds.map((id) => createKey('session', id)),
    ...mealIds.map((id) => createKey('meal', id)),
  ];
}

/** Returns the message, which must have a proposal and one of `expectedDecisions`. */
function requireProposalMessage(records, messageId, expectedDecisions) {
  const message = records.chatMessage[messageId];
  if (!message?.proposal)
    throw new AppError('proposal_not_found', 'That suggestion is no longer in your chat.');
  if (!expectedDecisions.includes(message.decision)) {
    const state = message.decision ? `already ${message.decision}` : 'never applied';
    throw new AppError('proposal_decided', `That suggestion was ${state}.`);
  }
  return message;
}

// The payload's ids decide which records are loaded and saved, so they must be the proposal's own.
function requireMatchingPayload(payload, message) {
  if (!isDeepEqual(payload, createDecisionPayload(message)))
    throw new AppError('invalid_input', 'sessionIds and mealIds must be those of the proposal');
}

function requireCurrentChanges(proposal, records) {
  if (!isProposalCurrent(proposal, records)) {
    throw new AppError(
      'proposal_outdated',
      'That suggestion is out of date: the meal or workout has changed since.',
    );
  }
  return listProposalChanges(proposal, records);
}

export const applyProposal = {
  payloadSchema: decisionSchema,
  listRecordKeys: listDecisionKeys,
  calculateChanges(payload, records) {
    const message = requireProposalMessage(records, payload.messageId, [null, 'applied']);
    requireMatchingPayload(payload, message);
    if (message.decision === 'applied') return [];
    return [
      ...requireCurrentChanges(message.proposal, records),
      createUpsert('chatMessage', { ...message, decision: 'applied' }),
    ];
  },
};

export const undoProposal = {
  payloadSchema: decisionSchema,
  listRecordKeys: listDecisionKeys,
  calculateChanges(payload, records) {
    const message = requireProposalMessage(records, payload.messageId, ['applied', 'undone']);
    requireMatchingPayload(payload, message);
    if (message.decision === 'undone') return [];
    return [
      ...requireCurrentChanges(reverseProposal(message.proposal), records),
      createUpsert('chatMessage', { ...message, decision: 'undone' }),
    ];
  },
};

export const dismissProposal = {
  payloadSchema: createObjectSchema({ messageId: idSchema }),
  listRecordKeys: ({ messageId }) => [createKey('chatMessage', messageId)],
  calculateChanges({ messageId }, records) {
    const message = requireProposalMessage(records, messageId, [null, 'dismissed']);
    return [createUpsert('chatMessage', { ...message, decision: 'dismissed' })];
  },
};
