import { createSetOperation, getRestSec, getWorkoutCompletion } from '@kilomile/domain';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useServices, useStores } from '../../stores/AppContext.js';
import { PULSE_INTENSITY } from '../../theme/index.js';

/** Returns the actions on the set rows of `slot`. Each resolves once the change is stored. */
export function useSetLogging({ session, slot, setLogs }) {
  const { clock, haptics } = useServices();
  const dispatchOperation = useDispatchOperation();
  const { restTimerStore } = useStores();
  const { startRest, stopRest } = restTimerStore.getState();
  const { exerciseId } = slot;
  const restSec = getRestSec(slot, useRecord('exercisePreference', exerciseId));

  function saveSet({ setIndex, reps, loadKg }, loggedAt) {
    const date = clock.getToday();
    const setLog = { slotId: slot.id, setIndex, exerciseId, reps, loadKg, date, loggedAt };
    const { op, payload } = createSetOperation(setLog, { session, loggedSetCount: setLogs.length });
    return dispatchOperation(op, payload);
  }

  async function logSet(row) {
    haptics.playPulse(PULSE_INTENSITY.confirmation);
    const startedAt = clock.getNow().toISOString();
    const isSaved = await saveSet(row, startedAt);
    if (isSaved && session.state !== 'done') {
      const isLastSet = getWorkoutCompletion(session, setLogs).remainingCount === 1;
      if (isLastSet) stopRest();
      else startRest({ sessionId: session.id, exerciseId, startedAt, restSec });
    }
    return isSaved;
  }

  function unlogSet({ setLog }) {
    // Read here and not subscribed to, so that starting a rest does not render the card again.
    const { restTimer } = restTimerStore.getState();
    if (restTimer?.startedAt === setLog.loggedAt) stopRest();
    return dispatchOperation('deleteSetLog', { setLogId: setLog.id });
  }

  return { logSet, unlogSet, correctSet: (row) => saveSet(row, row.setLog.loggedAt) };
}
