import { ACCOUNT_ID, hasPremium } from '@kilomile/domain';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices, useStores, useSyncStore } from '../../stores/AppContext.js';
import { useBillingAccount } from './useBillingAccount.js';

function describePurchase({ isPremium, outcome }) {
  if (isPremium) return 'active';
  return outcome === 'purchased' ? 'expired' : outcome;
}

/** `outcome` is null, 'active', 'pending', 'cancelled', 'expired' or 'nothingToRestore'. */
export function usePurchaseActions() {
  const { billing, clock } = useServices();
  const { recordStore } = useStores();
  const account = useBillingAccount();
  const syncNow = useSyncStore((state) => state.syncNow);
  const [outcome, setOutcome] = useState(null);

  const [purchasePremium, isPurchasing] = useAsyncAction(async () => {
    setOutcome(null);
    // No payment may start while the server is unreachable, or if another phone has just subscribed.
    await syncNow();
    const isPremium = hasPremium(
      recordStore.getState().records.account[ACCOUNT_ID],
      clock.getNow(),
    );
    setOutcome(isPremium ? 'active' : describePurchase(await billing.purchase(account)));
  });

  const [restorePurchase, isRestoring] = useAsyncAction(async () => {
    setOutcome(null);
    await syncNow();
    const { isPremium } = await billing.restore(account);
    setOutcome(isPremium ? 'active' : 'nothingToRestore');
  });

  return { outcome, purchasePremium, isPurchasing, restorePurchase, isRestoring };
}
