import { listMenuUndoOperations } from '@kilomile/domain';
import { showToast } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDispatchOperations } from '../../../hooks/useDispatchOperations.js';
import { usePremiumGate } from '../../../hooks/usePremium.js';
import { useAuthStore, useStores } from '../../../stores/AppContext.js';

/**
 * Returns `[sendRequest, isLoading]` for a route that replaces planned meals. `sendRequest` takes the
 * body of `url`. After `onSuccess`, a toast shows `message`, with Undo if a meal was replaced.
 */
export function useMenuRequest({ url, message, onSuccess }) {
  const { recordStore } = useStores();
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);
  const dispatchOperations = useDispatchOperations();
  const runWithPremium = usePremiumGate();
  const getMealsById = () => recordStore.getState().records.meal;

  const [sendRequest, isLoading] = useAsyncAction(async (data) => {
    const previousMealsById = getMealsById();
    await sendSyncedRequest({ url, data });
    onSuccess?.();

    const operations = listMenuUndoOperations(previousMealsById, getMealsById());
    const action = { label: 'Undo', onPress: () => dispatchOperations(operations) };
    showToast(message, operations.length > 0 ? { action } : {});
  });
  return [(data) => runWithPremium(() => sendRequest(data)), isLoading];
}

/** Returns `[requestNewMenu, isLoading]`. */
export function useNewMenu(date) {
  const [sendRequest, isLoading] = useMenuRequest({
    url: '/menu/day',
    message: 'New menu planned',
  });
  return [() => sendRequest({ date }), isLoading];
}
