import { createSession, prescribeRoutine, readLiftingContext, readWorkout } from '@kilomile/domain';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useOpenSession } from '../../hooks/useOpenSession.js';
import { useServices, useStores } from '../../stores/AppContext.js';
import { loadRecordsWithHistory } from '../../stores/exerciseSets.js';

/** Returns `startWorkout(session)`. The session keeps its day until its first set is logged. */
export function useStartWorkout() {
  const { clock } = useServices();
  const { recordStore } = useStores();
  const dispatchOperation = useDispatchOperation();

  return function startWorkout(storedSession) {
    const { session } = readWorkout(recordStore.getState().records, storedSession);
    return dispatchOperation('startWorkout', { session, startedAt: clock.getNow().toISOString() });
  };
}

/** Returns the two ways to start a workout outside the plan: with a `focus` alone, or from a routine. */
export function useStartNewWorkout() {
  const openSession = useOpenSession();
  const { clock, device } = useServices();
  const stores = useStores();
  const dispatchOperation = useDispatchOperation();
  const startWorkout = useStartWorkout();

  async function startSession(fields) {
    const session = createSession({ id: device.createId(), date: clock.getToday(), ...fields });
    if (!(await dispatchOperation('addSession', { session }))) return;
    await startWorkout(session);
    openSession(session);
  }

  const [startEmptyWorkout] = useAsyncAction((focus) => startSession({ focus }));
  const [startRoutine] = useAsyncAction(async (routine) => {
    const exerciseIds = routine.exerciseSlots.map((slot) => slot.exerciseId);
    const records = await loadRecordsWithHistory(stores, exerciseIds);
    await startSession(prescribeRoutine(routine, readLiftingContext(records, clock.getToday())));
  });
  return { startEmptyWorkout, startRoutine };
}
