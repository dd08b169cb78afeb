import {
  createAddedSlot,
  findMinBy,
  getExercise,
  getSlotCompletion,
  listReplacementUpdates,
  listSlotLogs,
  readLiftingContext,
  splitSwappedSlot,
  swapSlotExercise,
} from '@kilomile/domain';
import { showToast } from '../../components/index.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useServices, useStores } from '../../stores/AppContext.js';
import { useSetActions } from './WorkoutContext.js';
import { loadRecordsWithHistory } from '../../stores/exerciseSets.js';
import { selectWorkout } from './selectWorkout.js';

/** Returns the actions on the exercises of `session`. Adding and swapping resolve to the slot to open. */
export function useSlotActions(session) {
  const { device } = useServices();
  const stores = useStores();
  const dispatchOperation = useDispatchOperation();
  const { resetIfEmpty } = useSetActions();
  const { id: sessionId, exerciseSlots } = session;

  const getRecords = () => stores.recordStore.getState().records;
  const getSetLogs = () => selectWorkout(getRecords(), sessionId).setLogs;
  const findSlotIndex = (slot) => exerciseSlots.findIndex(({ id }) => id === slot.id);
  const saveSlot = (slot, index) =>
    dispatchOperation('saveExerciseSlot', { sessionId, slot, index });
  const loadLiftingContext = async (exercise) =>
    readLiftingContext(await loadRecordsWithHistory(stores, [exercise.id]), session.date);

  async function addSlot(exercise) {
    const liftingContext = await loadLiftingContext(exercise);
    const slot = createAddedSlot({ id: device.createId(), exercise, liftingContext });
    await saveSlot(slot);
    return slot;
  }

  /** `shownContext` is the lifting context of the load that was on screen, if one was. */
  async function swapSlot({ slot, exercise, shownContext, isPermanent }) {
    const liftingContext = shownContext ?? (await loadLiftingContext(exercise));
    const slots = splitSwappedSlot({
      slot,
      swappedSlot: swapSlotExercise({ slot, exercise, liftingContext }),
      loggedSetCount: getSlotCompletion(slot, getSetLogs()).loggedCount,
      newSlotId: device.createId(),
    });
    for (const entry of slots) {
      const isSaved = await saveSlot(entry, findSlotIndex(slot) + 1);
      if (!isSaved) return slot;
    }

    if (isPermanent) {
      const updates = listReplacementUpdates({
        fromExerciseId: slot.exerciseId,
        toExerciseId: exercise.id,
        preferences: Object.values(getRecords().exercisePreference),
      });
      for (const update of updates) await dispatchOperation('updateExercisePreference', update);
    }
    return slots.at(-1);
  }

  async function removeSlot(slot) {
    const slotLogs = listSlotLogs(slot, getSetLogs());
    const payload = { sessionId, slotId: slot.id, setLogIds: slotLogs.map(({ id }) => id) };
    if (!(await dispatchOperation('removeExerciseSlot', payload))) return;
    if (slotLogs.length > 0)
      await resetIfEmpty(findMinBy(slotLogs, (setLog) => Date.parse(setLog.loggedAt)));

    const undoAction = { label: 'Undo', onPress: () => saveSlot(slot, findSlotIndex(slot)) };
    showToast(`${getExercise(slot.exerciseId, getRecords().customExercise).name} removed`, {
      action: slotLogs.length === 0 ? undoAction : undefined,
    });
  }

  /** Stores the order and the supersets of `slots`. */
  async function arrangeSlots(slots) {
    for (const { id, supersetId = null } of slots) {
      const slot = exerciseSlots.find((entry) => entry.id === id);
      const isChanged = slot && (slot.supersetId ?? null) !== supersetId;
      if (isChanged && !(await saveSlot({ ...slot, supersetId }))) return;
    }
    const slotIds = slots.map((slot) => slot.id);
    if (slotIds.some((id, index) => id !== exerciseSlots[index]?.id))
      await dispatchOperation('reorderExerciseSlots', { sessionId, slotIds });
  }

  return { saveSlot, addSlot, swapSlot, removeSlot, arrangeSlots };
}
