import { showToast } from '../../components/index.js';
import { useDispatchOperations } from '../../hooks/useDispatchOperations.js';

/** Returns `applyChange`, which dispatches `operations`, shows `message` with Undo, and resolves to whether they were saved. */
export function useUndoableChange() {
  const dispatchOperations = useDispatchOperations();

  return async function applyChange({ message, operations, undoOperations }) {
    const isSaved = await dispatchOperations(operations);
    if (isSaved)
      showToast(message, {
        action: { label: 'Undo', onPress: () => dispatchOperations(undoOperations) },
      });
    return isSaved;
  };
}
