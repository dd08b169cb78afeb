import { showToast } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useDispatchOperations } from '../../../hooks/useDispatchOperations.js';
import { useToday } from '../../../hooks/useToday.js';
import { useStores } from '../../../stores/AppContext.js';

/**
 * Saves or deletes the custom food or recipe `record` of a form, then leaves the screen.
 * `listSaveOperations(record, { records, today })` comes from the domain.
 */
export function useOwnFoodEditor({ record, noun, hasChanges, listSaveOperations, deleteOp }) {
  const dispatchOperations = useDispatchOperations();
  const { recordStore } = useStores();
  const today = useToday();
  const { discardSheetProps, leaveScreen } = useDiscardGuard(hasChanges);

  function dispatchSave(value) {
    const { records } = recordStore.getState();
    return dispatchOperations(listSaveOperations(value, { records, today }));
  }

  const [saveRecord] = useAsyncAction(async (value) => {
    if (!(await dispatchSave(value))) return;
    showToast(`${noun} saved`);
    leaveScreen();
  });

  const [deleteRecord] = useAsyncAction(async () => {
    if (!(await dispatchOperations([{ op: deleteOp, payload: { id: record.id } }]))) return;
    const undoDeletion = () => dispatchSave(record);
    showToast(`${noun} deleted`, { action: { label: 'Undo', onPress: undoDeletion } });
    leaveScreen();
  });

  return { saveRecord, deleteRecord, discardSheetProps };
}
