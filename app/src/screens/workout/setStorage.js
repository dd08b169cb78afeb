import {
  PROFILE_ID,
  applyChosenReps,
  createDeletion,
  createSetOperation,
  createSetPayload,
  exceedsEverySet,
  findRaisedLoadKg,
  getExercise,
  listSetRows,
  listSlotLogs,
  mergeChanges,
  needsConfirmation,
} from '@kilomile/domain';
import { Keyboard } from 'react-native';
import { loadRecordsWithHistory } from '../../stores/exerciseSets.js';
import { selectWorkout } from './selectWorkout.js';
import { selectDrafts } from './workoutStore.js';

/** Reads and writes the sets of one workout. Each write resolves to whether it was saved. */
export function createSetStorage({ sessionId, workoutStore, services: { clock }, stores }) {
  const { dispatchOperation } = stores.syncStore.getState();
  const getRecords = () => stores.recordStore.getState().records;
  const getWorkout = () => selectWorkout(getRecords(), sessionId);
  const saveSlot = (slot) => dispatchOperation('saveExerciseSlot', { sessionId, slot });

  function getContext({ exerciseId }) {
    const { customExercise, profile } = getRecords();
    return { exercise: getExercise(exerciseId, customExercise), profile: profile[PROFILE_ID] };
  }

  function listRows(slot) {
    const workout = getWorkout();
    if (!workout) return [];
    const slotLogs = listSlotLogs(slot, workout.setLogs);
    const drafts = selectDrafts(workoutStore.getState(), slot);
    const raisedLoadKg = findRaisedLoadKg(slot, { slotLogs, records: getRecords() });
    return listSetRows({ slot, slotLogs, drafts, raisedLoadKg, ...getContext(slot) });
  }

  // A set near its prescription, as nearly all are, is saved without reading any history.
  async function confirmIfUnusual(slot, row) {
    const context = getContext(slot);
    if (!exceedsEverySet(row, [slot], context)) return true;

    const { exercise } = context;
    const records = mergeChanges(
      await loadRecordsWithHistory(stores, [exercise.id]),
      row.setLog ? [createDeletion('setLog', row.setLog.id)] : [],
    );
    if (!needsConfirmation(row, { exercise, records, date: clock.getToday() })) return true;
    Keyboard.dismiss();
    return workoutStore.getState().confirmUnusualSet({ exercise, set: row });
  }

  function writeRow(slot, row) {
    const { session, setLogs } = getWorkout();
    const times = { date: clock.getToday(), loggedAt: clock.getNow().toISOString() };
    const setLog = createSetPayload(row, { slot, ...times });
    const { op, payload } = createSetOperation(setLog, { session, loggedSetCount: setLogs.length });
    return dispatchOperation(op, payload);
  }

  async function saveRow(slot, row) {
    if (!(await confirmIfUnusual(slot, row))) return false;
    const chosenSlot = row.number === 1 ? applyChosenReps(slot, row) : null;
    if (chosenSlot && !(await saveSlot(chosenSlot))) return false;
    return writeRow(slot, row);
  }

  /** Call after deleting `setLog`. */
  async function resetIfEmpty({ loggedAt }) {
    const { session, setLogs } = getWorkout();
    if (session.state === 'inProgress' && setLogs.length === 0)
      await dispatchOperation('resetEmptyWorkout', { sessionId, loggedAt });
  }

  async function deleteLog(setLog) {
    const isDeleted = await dispatchOperation('deleteSetLog', { setLogId: setLog.id });
    if (isDeleted) await resetIfEmpty(setLog);
    return isDeleted;
  }

  return {
    getRecords,
    getWorkout,
    getContext,
    listRows,
    saveSlot,
    saveRow,
    writeRow,
    deleteLog,
    resetIfEmpty,
  };
}
