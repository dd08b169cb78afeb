import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices, useSyncStore } from '../../stores/AppContext.js';
import { useBillingAccount } from './useBillingAccount.js';

function describePurchase({ isPremium, outcome }) {
  if (isPremium) return 'active';
  return outcome === 'purchased' ? 'expired' : outcome;
}

/** `outcome` is null, 'active', 'pending', 'cancelled', 'expired' or 'nothingToRestore'. */
export function usePurchaseActions() {
  const { billing } = useServices();
  const account = useBillingAccount();
  const syncNow = useSyncStore((state) => state.syncNow);
  const [outcome, setOutcome] = useState(null);

  const [purchasePremium, isPurchasing] = useAsyncAction(async () => {
    setOutcome(null);
    // Fails before any payment if the server could not verify it.
    await syncNow();
    setOutcome(describePurchase(await billing.purchase(account)));
  });

  const [restorePurchase, isRestoring] = useAsyncAction(async () => {
    setOutcome(null);
    await syncNow();
    const { isPremium } = await billing.restore(account);
    setOutcome(isPremium ? 'active' : 'nothingToRestore');
  });

  return { outcome, purchasePremium, isPurchasing, restorePurchase, isRestoring };
}
