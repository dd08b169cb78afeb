import { canRestartLighter } from '@kilomile/domain';
import { showToast } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useNoticeDismissal } from '../../hooks/useNoticeDismissal.js';
import { usePremiumGate } from '../../hooks/usePremium.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useAuthStore } from '../../stores/AppContext.js';

/** Accepts or declines the lighter restart that `week` offers after an absence. */
export function useLighterRestart(week) {
  const canRestart = useRecords(({ session, runLog }) =>
    canRestartLighter({ week, sessions: Object.values(session), runLogs: Object.values(runLog) }),
  );
  const [isDeclined, declineRestart] = useNoticeDismissal(`lighter-restart:${week.id}`, week.id);
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);
  const runWithPremium = usePremiumGate();

  const [requestRestart, isRestarting] = useAsyncAction(async () => {
    await sendSyncedRequest({ url: '/plan/restart', data: {} });
    showToast('Your plan now starts lighter');
  });

  return {
    isOffered: canRestart && !isDeclined,
    isRestarting,
    acceptRestart: () => runWithPremium(requestRestart),
    declineRestart,
  };
}
