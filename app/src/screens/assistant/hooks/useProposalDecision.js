import { createDecisionPayload, getProposalStatus } from '@kilomile/domain';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useAuthStore, useServices } from '../../../stores/AppContext.js';
import { PULSE_INTENSITY } from '../../../theme/index.js';

const OPERATIONS_BY_DECISION = { applied: 'applyProposal', undone: 'undoProposal' };

export function useProposalDecision(message) {
  const { haptics } = useServices();
  const today = useToday();
  const dispatchOperation = useDispatchOperation();
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);
  const status = useRecords((records) => getProposalStatus(message, records, today));
  const messageId = message.id;

  function sendDecision(decision) {
    if (decision === 'dismissed') return dispatchOperation('dismissProposal', { messageId });
    if (message.proposal.overrideWeeks)
      return sendSyncedRequest({ url: '/assistant/week', data: { messageId, decision } });
    return dispatchOperation(OPERATIONS_BY_DECISION[decision], createDecisionPayload(message));
  }

  const [saveDecision, isSaving] = useAsyncAction(async (decision) => {
    if (await sendDecision(decision)) haptics.playPulse(PULSE_INTENSITY.confirmation);
  });

  return {
    status,
    isSaving,
    applyProposal: () => saveDecision('applied'),
    undoProposal: () => saveDecision('undone'),
    dismissProposal: () => saveDecision('dismissed'),
  };
}
