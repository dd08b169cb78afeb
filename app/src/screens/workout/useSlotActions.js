import {
  createAddedSlot,
  createUpserts,
  findExercise,
  getMinSetCount,
  listReplacementUpdates,
  listSlotLogs,
  mergeChanges,
  readLiftingContext,
  splitSwappedSlot,
} from '@kilomile/domain';
import { showToast } from '../../components/index.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useRecordList } from '../../hooks/useRecords.js';
import { useServices, useStores } from '../../stores/AppContext.js';
import { useLoadExerciseHistory } from '../../stores/useExerciseHistory.js';

/** Returns the actions on the exercises of `session`. Adding and swapping resolve to the slot to open. */
export function useSlotActions(session, setLogs) {
  const { device } = useServices();
  const dispatchOperation = useDispatchOperation();
  const loadHistory = useLoadExerciseHistory(session);
  const { recordStore } = useStores();
  const preferences = useRecordList('exercisePreference');
  const sessionId = session.id;

  const findSlotIndex = (slot) => session.exerciseSlots.findIndex(({ id }) => id === slot.id);
  const saveSlot = (slot, index) =>
    dispatchOperation('saveExerciseSlot', { sessionId, slot, index });

  async function addSlot(exercise) {
    // The exercise's last workouts can be older than the records in memory.
    const setLog = (await loadHistory(exercise.id)).flatMap((workout) => workout.sets);
    const records = mergeChanges(recordStore.getState().records, createUpserts({ setLog }));
    const liftingContext = readLiftingContext(records, session.date);
    const slot = createAddedSlot({ id: device.createId(), exercise, liftingContext });
    await saveSlot(slot);
    return slot;
  }

  async function swapSlot({ slot, swappedSlot, isPermanent }) {
    const hasLogs = listSlotLogs(slot, setLogs).length > 0;
    const slots = splitSwappedSlot({
      slot,
      swappedSlot,
      loggedSetCount: hasLogs ? getMinSetCount(slot, setLogs) : 0,
      newSlotId: device.createId(),
    });
    for (const entry of slots) {
      const isSaved = await saveSlot(entry, findSlotIndex(slot) + 1);
      if (!isSaved) return slot;
    }

    if (isPermanent) {
      const updates = listReplacementUpdates({
        fromExerciseId: slot.exerciseId,
        toExerciseId: swappedSlot.exerciseId,
        preferences,
      });
      for (const update of updates) await dispatchOperation('updateExercisePreference', update);
    }
    return slots.at(-1);
  }

  async function removeSlot(slot) {
    const setLogIds = listSlotLogs(slot, setLogs).map((setLog) => setLog.id);
    const payload = { sessionId, slotId: slot.id, setLogIds };
    if (!(await dispatchOperation('removeExerciseSlot', payload))) return;

    const undoAction = { label: 'Undo', onPress: () => saveSlot(slot, findSlotIndex(slot)) };
    showToast(`${findExercise(slot.exerciseId).name} removed`, {
      action: setLogIds.length === 0 ? undoAction : undefined,
    });
  }

  return { saveSlot, addSlot, swapSlot, removeSlot };
}
