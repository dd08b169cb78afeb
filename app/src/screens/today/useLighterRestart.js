import { canRestartLighter } from '@kilomile/domain';
import { showToast } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { usePremiumGate } from '../../hooks/usePremium.js';
import { useRecord, useRecords } from '../../hooks/useRecords.js';
import { useAuthStore } from '../../stores/AppContext.js';

/** Accepts or declines the lighter restart that `week` offers after an absence. */
export function useLighterRestart(week) {
  const canRestart = useRecords(({ session, runLog }) =>
    canRestartLighter({ week, sessions: Object.values(session), runLogs: Object.values(runLog) }),
  );
  const noticeId = `lighter-restart:${week.id}`;
  const isDeclined = useRecord('notice', noticeId) !== undefined;
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);
  const dispatchOperation = useDispatchOperation();
  const runWithPremium = usePremiumGate();

  const [requestRestart, isRestarting] = useAsyncAction(async () => {
    await sendSyncedRequest({ url: '/plan/restart', data: {} });
    showToast('Your plan now starts lighter');
  });

  return {
    isOffered: canRestart && !isDeclined,
    isRestarting,
    acceptRestart: () => runWithPremium(requestRestart),
    declineRestart: () => dispatchOperation('dismissNotice', { noticeId, date: week.id }),
  };
}
