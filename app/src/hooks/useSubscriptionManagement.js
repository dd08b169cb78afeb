import { STORE_LABELS, SUBSCRIPTION_URLS } from '@kilomile/domain';
import { useOpenUrl } from './useOpenUrl.js';
import { useAccount } from './useRecords.js';
import { useServices } from '../stores/AppContext.js';

/** Names and opens the store that bills the account, which may not be this phone's. */
export function useSubscriptionManagement() {
  const { billing } = useServices();
  const store = useAccount().premiumStore ?? billing.store;
  const openUrl = useOpenUrl();

  return {
    storeLabel: STORE_LABELS[store],
    manageSubscription: () => openUrl(SUBSCRIPTION_URLS[store]),
  };
}
