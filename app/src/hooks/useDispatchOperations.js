import { useDispatchOperation } from './useDispatchOperation.js';

/** Returns `dispatchOperations(operations)`, which resolves to false at the first unsaved one. */
export function useDispatchOperations() {
  const dispatchOperation = useDispatchOperation();

  return async function dispatchOperations(operations) {
    for (const { op, payload } of operations) {
      if (!(await dispatchOperation(op, payload))) return false;
    }
    return true;
  };
}
