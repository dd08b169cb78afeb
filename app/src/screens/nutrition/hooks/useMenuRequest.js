import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { usePremiumGate } from '../../../hooks/usePremium.js';
import { useAuthStore } from '../../../stores/AppContext.js';

function useMenuRequest(url, onSuccess) {
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);
  const runWithPremium = usePremiumGate();
  const [sendRequest, isLoading] = useAsyncAction(async (data) => {
    await sendSyncedRequest({ url, data });
    onSuccess?.();
  });
  return [(data) => runWithPremium(() => sendRequest(data)), isLoading];
}

/** Returns `[requestDish, isLoading]`. `requestDish` takes the body of `POST /menu/dish`. */
export function useAnotherDish(onSuccess) {
  return useMenuRequest('/menu/dish', onSuccess);
}

/** Returns `[requestNewMenu, isLoading]`. */
export function useNewMenu(date) {
  const [sendRequest, isLoading] = useMenuRequest('/menu/day');
  return [() => sendRequest({ date }), isLoading];
}
