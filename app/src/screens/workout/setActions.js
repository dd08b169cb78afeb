import {
  convertLoadKg,
  findRestSlot,
  formatSetWithUnit,
  getRestSec,
  getSetCountAfterRetyping,
  isWorkingSet,
  listUnusedSetIndices,
  listWarmUpSets,
} from '@kilomile/domain';
import pLimit from 'p-limit';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/index.js';
import { PULSE_INTENSITY } from '../../theme/index.js';
import { createSetStorage } from './setStorage.js';
import { selectDrafts } from './workoutStore.js';

export function hasCorrection({ setLog, loadKg, reps }) {
  return setLog !== null && (loadKg !== setLog.loadKg || reps !== setLog.reps);
}

/** What the athlete can do to a set. Most actions take its `slot`, and its `row` from `listSetRows`. */
export function createSetActions(dependencies) {
  const { sessionId, workoutStore, services, stores } = dependencies;
  const storage = createSetStorage(dependencies);
  const { replaceDrafts, selectSlot } = workoutStore.getState();
  const { startRest, stopRest } = stores.restTimerStore.getState();
  const enqueueTask = pLimit(1);

  const getDraft = (slot, row) => selectDrafts(workoutStore.getState(), slot)[row.setIndex];
  const findRow = (slot, row) =>
    storage.listRows(slot).find(({ setIndex }) => setIndex === row.setIndex);

  /** Saves run in turn, so that each one sees the result of a tap or a blur just before it. */
  function serializeAction(action) {
    return (...actionArguments) =>
      enqueueTask(() => action(...actionArguments)).catch(stores.errorStore.getState().showError);
  }

  function changeRow(slot, row, changes) {
    replaceDrafts(slot, { [row.setIndex]: { ...getDraft(slot, row), ...changes, isTyped: true } });
  }

  async function saveRow(slot, row) {
    const draft = getDraft(slot, row);
    const isSaved = await storage.saveRow(slot, row);
    // The athlete may have typed on in the next field meanwhile.
    const isDraftObsolete = (isSaved || row.setLog) && draft && draft === getDraft(slot, row);
    if (isDraftObsolete) replaceDrafts(slot, { [row.setIndex]: undefined });
    return isSaved;
  }

  // A drop set follows without a rest, and a warm-up needs no timed one.
  function advanceAfterSet(slot, { setIndex, setType }) {
    const { session, setLogs } = storage.getWorkout();
    if (session.state === 'done') return;
    const rows = storage.listRows(slot);
    const index = rows.findIndex((row) => row.setIndex === setIndex);
    const isDropNext = rows[index + 1]?.setType === 'drop' && !rows[index + 1].setLog;
    const keepsCardOpen = isDropNext || setType === 'warmUp';
    selectSlot(keepsCardOpen ? slot.id : null);

    const restSlot = keepsCardOpen ? null : findRestSlot(session, slot, setLogs);
    if (!restSlot) return stopRest();
    const { exerciseId } = restSlot;
    const restSec = getRestSec(restSlot, storage.getRecords().exercisePreference[exerciseId]);
    startRest({ sessionId, exerciseId, restSec, startedAt: rows[index].setLog.loggedAt });
  }

  const logRow = serializeAction(async (slot, row) => {
    if (findRow(slot, row)?.setLog) return;
    services.haptics.playPulse(PULSE_INTENSITY.confirmation);
    if (await saveRow(slot, row)) advanceAfterSet(slot, row);
  });

  const unlogRow = serializeAction(async (slot, row) => {
    const { setIndex, setType, loadKg, reps, setLog } = row;
    if (!findRow(slot, row)?.setLog) return;
    replaceDrafts(slot, { [setIndex]: { setType, loadKg, reps } });
    selectSlot(slot.id);
    if (stores.restTimerStore.getState().restTimer?.startedAt === setLog.loggedAt) stopRest();
    await storage.deleteLog(setLog);
  });

  /** Stores a correction of a logged set, or restores that set if the correction is invalid. */
  const endEditing = serializeAction(async (slot, editedRow) => {
    const row = findRow(slot, editedRow);
    if (!row?.setLog || !getDraft(slot, row)) return;
    if (hasCorrection(row) && !row.error) return saveRow(slot, row);

    replaceDrafts(slot, { [row.setIndex]: undefined });
    if (!row.error) return;
    const { exercise, profile } = storage.getContext(slot);
    const storedText = formatSetWithUnit(row.setLog, { exercise, weightUnit: profile.weightUnit });
    showToast(`${row.error.message} Kept ${storedText}.`, { icon: 'warning', color: 'run' });
  });

  function toggleRow(slot, row) {
    if (hasCorrection(row) || !row.error) Keyboard.dismiss();
    if (hasCorrection(row)) return endEditing(slot, row);
    if (row.setLog) return unlogRow(slot, row);
    return row.error ? undefined : logRow(slot, row);
  }

  function indexNewDrafts(slot, drafts) {
    const rows = storage.listRows(slot);
    const lastIndex = Math.max(...rows.map((row) => row.setIndex));
    const indices = listUnusedSetIndices(rows).filter((setIndex) => setIndex > lastIndex);
    // A row added to a running workout is an intention, and one added to a finished workout a result.
    const isTyped = storage.getWorkout().session.state === 'done';
    return Object.fromEntries(
      indices
        .slice(0, drafts.length)
        .map((setIndex, index) => [setIndex, { ...drafts[index], isTyped }]),
    );
  }

  const addSet = serializeAction(async ({ id }) => {
    const slot = storage.getWorkout().session.exerciseSlots.find((entry) => entry.id === id);
    const drafts = indexNewDrafts(slot, [{}]);
    const sets = storage.listRows(slot).filter(isWorkingSet).length + 1;
    selectSlot(id);
    if (await storage.saveSlot({ ...slot, sets })) replaceDrafts(slot, drafts);
  });

  function addExtraSets(slot, setType, values = [{}]) {
    const drafts = values.map((fields) => ({ ...fields, setType }));
    selectSlot(slot.id);
    replaceDrafts(slot, indexNewDrafts(slot, drafts));
  }

  /** Adds the suggested ramp, or one more warm-up if there are some or the load is too light for it. */
  function addWarmUps(slot) {
    const rows = storage.listRows(slot).filter((row) => !row.error);
    const ramp = listWarmUpSets(rows.find(isWorkingSet) ?? slot, storage.getContext(slot));
    const lastWarmUp = rows.findLast((row) => row.setType === 'warmUp');
    const { loadKg, reps } = lastWarmUp ?? rows[0] ?? slot;
    addExtraSets(slot, 'warmUp', lastWarmUp || ramp.length === 0 ? [{ loadKg, reps }] : ramp);
  }

  const changeSetType = serializeAction(async (slot, row, setType) => {
    selectSlot(slot.id);
    if (!row.setLog) changeRow(slot, row, { setType });
    else if (!(await storage.writeRow(slot, { ...row, setType }))) return;
    const sets = getSetCountAfterRetyping(slot, row, setType);
    if (sets !== slot.sets) await storage.saveSlot({ ...slot, sets });
  });

  function toggleAssistance(slot, row) {
    changeRow(slot, row, { isAssisted: !row.isAssisted, loadKg: row.loadKg ? -row.loadKg : null });
    return endEditing(slot, row);
  }

  function copyPreviousSet(slot, row) {
    if (row.setLog) return;
    const { loadKg, reps } = row.previousSet;
    const { exercise, profile } = storage.getContext(slot);
    const equipment = { loadType: exercise.loadType, profile };
    changeRow(slot, row, { loadKg: loadKg && convertLoadKg(loadKg, equipment), reps });
  }

  const removeRow = serializeAction(async (slot, row) => {
    const sets = storage.listRows(slot).filter(isWorkingSet).length - 1;
    if (row.setLog && !(await storage.deleteLog(row.setLog))) return;
    replaceDrafts(slot, { [row.setIndex]: undefined });
    if (isWorkingSet(row)) await storage.saveSlot({ ...slot, sets });
  });

  const saveReserve = serializeAction(async (slot, row, repsInReserve) => {
    const setLog = findRow(slot, row)?.setLog;
    if (setLog) await storage.writeRow(slot, { ...setLog, setLog: { ...setLog, repsInReserve } });
  });

  function listAllRows() {
    return storage
      .getWorkout()
      .session.exerciseSlots.flatMap((slot) =>
        storage.listRows(slot).map((row) => ({ slot, row })),
      );
  }

  /** Stores any correction still being typed. Resolves to the `{ slot, row }` typed but never checked. */
  async function endAllEditing() {
    Keyboard.dismiss();
    const isTyped = ({ slot, row }) => getDraft(slot, row)?.isTyped;
    for (const { slot, row } of listAllRows().filter(isTyped)) endEditing(slot, row);
    return enqueueTask(() => listAllRows().filter(isTyped));
  }

  return {
    changeRow,
    endEditing,
    endAllEditing,
    toggleRow,
    addSet,
    addWarmUps,
    addDropSet: (slot) => addExtraSets(slot, 'drop'),
    changeSetType,
    toggleAssistance,
    copyPreviousSet,
    removeRow,
    saveReserve,
    resetIfEmpty: storage.resetIfEmpty,
  };
}
