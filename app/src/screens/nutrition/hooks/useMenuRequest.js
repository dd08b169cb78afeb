import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { usePremiumGate } from '../../../hooks/usePremium.js';
import { useAuthStore } from '../../../stores/AppContext.js';

function useMenuRequest(url, data) {
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);
  const runWithPremium = usePremiumGate();
  const [sendRequest, isLoading] = useAsyncAction(() => sendSyncedRequest({ url, data }));
  return [() => runWithPremium(sendRequest), isLoading];
}

/** Returns `[requestAnotherDish, isLoading]`. */
export function useAnotherDish({ date, slot }) {
  return useMenuRequest('/menu/dish', { date, slot });
}

/** Returns `[requestNewMenu, isLoading]`. */
export function useNewMenu(date) {
  return useMenuRequest('/menu/day', { date });
}
