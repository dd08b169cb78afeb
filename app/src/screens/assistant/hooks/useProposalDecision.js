import { createDecisionPayload, getProposalStatus } from '@kilomile/domain';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useServices } from '../../../stores/AppContext.js';
import { PULSE_INTENSITY } from '../../../theme/index.js';

export function useProposalDecision(message) {
  const { haptics } = useServices();
  const dispatchOperation = useDispatchOperation();
  const status = useRecords((records) => getProposalStatus(message, records));

  const [saveDecision] = useAsyncAction(async (op, payload) => {
    if (await dispatchOperation(op, payload)) haptics.playPulse(PULSE_INTENSITY.confirmation);
  });

  return {
    status,
    applyProposal: () => saveDecision('applyProposal', createDecisionPayload(message)),
    undoProposal: () => saveDecision('undoProposal', createDecisionPayload(message)),
    dismissProposal: () => saveDecision('dismissProposal', { messageId: message.id }),
  };
}
