import {
  MAX_SET_COUNT,
  createAddedSlot,
  findMinBy,
  getExercise,
  getSlotCompletion,
  getSlotsFocus,
  listReplacementUpdates,
  listSlotLogs,
  splitSwappedSlot,
  swapSlotExercise,
} from '@kilomile/domain';
import { showToast } from '../../components/index.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useServices, useStores } from '../../stores/AppContext.js';
import { loadLiftingContext } from '../../stores/exerciseSets.js';
import { useSetActions } from './WorkoutContext.js';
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
  const findUsedSlot = ({ id }) => exerciseSlots.find((slot) => slot.exerciseId === id);

  /** The planner keeps runs away from leg work, so a workout added by hand takes its exercises' focus. */
  async function updateFocus() {
    const { weekId, focus: storedFocus, exerciseSlots: slots } = getRecords().session[sessionId];
    const focus = getSlotsFocus(slots, getRecords().customExercise);
    if (weekId === null && slots.length > 0 && focus !== storedFocus)
      await dispatchOperation('updateWorkout', { sessionId, changes: { focus } });
  }

  async function saveSlot(slot, index) {
    const isSaved = await dispatchOperation('saveExerciseSlot', { sessionId, slot, index });
    if (isSaved) await updateFocus();
    return isSaved;
  }

  async function addSlots(exercises) {
    const newExercises = exercises.filter((exercise) => !findUsedSlot(exercise));
    const liftingContext = await loadLiftingContext(
      stores,
      newExercises.map(({ id }) => id),
      session.date,
    );
    const slots = newExercises.map((exercise) =>
      createAddedSlot({ id: device.createId(), exercise, liftingContext }),
    );
    for (const slot of slots) if (!(await saveSlot(slot))) break;
    return slots[0] ?? findUsedSlot(exercises[0]);
  }

  /** Moves the sets of `slot` that are not logged yet to `targetSlot`. */
  async function moveOpenSets(slot, targetSlot) {
    const { loggedCount, setCount } = getSlotCompletion(slot, getSetLogs());
    const sets = Math.min(MAX_SET_COUNT, targetSlot.sets + setCount - loggedCount);
    if (!(await saveSlot({ ...targetSlot, sets }))) return slot;

    if (loggedCount > 0) await saveSlot({ ...slot, sets: loggedCount });
    else await deleteSlot(slot, []);
    return targetSlot;
  }

  /** `shownContext` is the lifting context of the load that was on screen, if one was. */
  async function replaceExercise({ slot, exercise, shownContext }) {
    const liftingContext =
      shownContext ?? (await loadLiftingContext(stores, [exercise.id], session.date));
    const slots = splitSwappedSlot({
      slot,
      swappedSlot: swapSlotExercise({ slot, exercise, liftingContext }),
      loggedSetCount: getSlotCompletion(slot, getSetLogs()).loggedCount,
      newSlotId: device.createId(),
    });
    for (const entry of slots) if (!(await saveSlot(entry, findSlotIndex(slot) + 1))) return slot;
    return slots.at(-1);
  }

  async function swapSlot(swap) {
    const { slot, exercise, isPermanent } = swap;
    const usedSlot = exercise.id !== slot.exerciseId && findUsedSlot(exercise);
    const nextSlot = await (usedSlot ? moveOpenSets(slot, usedSlot) : replaceExercise(swap));

    if (isPermanent && nextSlot.exerciseId !== slot.exerciseId) {
      const updates = listReplacementUpdates({
        fromExerciseId: slot.exerciseId,
        toExerciseId: exercise.id,
        preferences: Object.values(getRecords().exercisePreference),
      });
      for (const update of updates) await dispatchOperation('updateExercisePreference', update);
    }
    return nextSlot;
  }

  async function deleteSlot(slot, slotLogs) {
    const payload = { sessionId, slotId: slot.id, setLogIds: slotLogs.map(({ id }) => id) };
    const isDeleted = await dispatchOperation('removeExerciseSlot', payload);
    if (isDeleted) await updateFocus();
    return isDeleted;
  }

  async function removeSlot(slot) {
    const slotLogs = listSlotLogs(slot, getSetLogs());
    if (!(await deleteSlot(slot, slotLogs))) return;
    const { restTimer, stopRest } = stores.restTimerStore.getState();
    if (slotLogs.some(({ loggedAt }) => loggedAt === restTimer?.startedAt)) stopRest();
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

  return { saveSlot, addSlots, swapSlot, removeSlot, arrangeSlots };
}
