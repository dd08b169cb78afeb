import { showToast } from '../../components/index.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';

/** Returns `applyChange`, which dispatches `operations`, shows `message` with Undo, and resolves to whether they were saved. */
export function useUndoableChange() {
  const dispatchOperation = useDispatchOperation();

  async function dispatchOperations(operations) {
    for (const { op, payload } of operations) {
      if (!(await dispatchOperation(op, payload))) return false;
    }
    return true;
  }

  return async function applyChange({ message, operations, undoOperations }) {
    const isSaved = await dispatchOperations(operations);
    if (isSaved)
      showToast(message, {
        action: { label: 'Undo', onPress: () => dispatchOperations(undoOperations) },
      });
    return isSaved;
  };
}
