import { overrideWeek } from '../../planning/planCommands.js';
import { AppError } from '../../validation/AppError.js';
import {
  canDecideProposal,
  createOutdatedProposalError,
  requireProposalMessage,
} from './proposals.js';

/**
 * Applies or undoes the `overrideWeeks` proposal of a chat message, also for a second time. Returns
 * the decided `message` and the replanned `records`, which must be stored together.
 */
export function decideWeekProposal(records, { messageId, decision, today }) {
  const previousDecision = decision === 'undone' ? 'applied' : null;
  const message = requireProposalMessage(records, messageId, [previousDecision, decision]);
  if (!message.proposal.overrideWeeks)
    throw new AppError('invalid_input', 'messageId must name an overrideWeeks proposal');
  if (message.decision === decision) return { message, records };
  if (!canDecideProposal(message.proposal, decision, { records, today }))
    throw createOutdatedProposalError();

  const [{ weekId, before, after }] = message.proposal.overrideWeeks;
  const { override } = decision === 'undone' ? before : after;
  return {
    message: { ...message, decision },
    records: overrideWeek(records, { weekId, override, today }),
  };
}
