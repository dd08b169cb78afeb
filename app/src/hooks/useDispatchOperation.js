import { useSyncStore } from '../stores/AppContext.js';

/** Returns `dispatchOperation(op, payload)`, which resolves to whether the change was saved. */
export function useDispatchOperation() {
  return useSyncStore((state) => state.dispatchOperation);
}
