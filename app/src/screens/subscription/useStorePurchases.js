import { useCallback, useEffect } from 'react';
import { usePremiumState } from '../../hooks/usePremium.js';
import { useServices, useSyncStore } from '../../stores/AppContext.js';
import { subscribeToResume } from '../../utils/appResume.js';
import { useBillingAccount } from './useBillingAccount.js';

/**
 * Sends the server the purchases that arrive outside the Paywall: an approved pending payment, a
 * subscription bought in the store, or one whose verification was interrupted.
 */
export function useStorePurchases() {
  const { billing } = useServices();
  const account = useBillingAccount();
  const premiumState = usePremiumState();
  const isOnline = useSyncStore((state) => state.isOnline);
  const syncInBackground = useSyncStore((state) => state.syncInBackground);

  const sendPurchases = useCallback(() => {
    // The athlete did not ask for this call. The next resume retries it, and Restore shows its error.
    billing.getStatus(account).catch(() => {});
  }, [billing, account]);

  useEffect(() => billing.subscribeToPurchases(sendPurchases), [billing, sendPurchases]);

  useEffect(() => {
    if (premiumState === 'premium' || !isOnline) return undefined;
    sendPurchases();
    return subscribeToResume(sendPurchases);
  }, [premiumState, isOnline, sendPurchases]);

  // A request after the expiry makes the server ask for the renewal, also of another phone's purchase.
  useEffect(() => {
    if (premiumState === 'lapsed') syncInBackground();
  }, [premiumState, syncInBackground]);
}
