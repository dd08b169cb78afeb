import {
  createAddedSlot,
  createSession,
  getSlotsFocus,
  prescribeRoutine,
  readWorkout,
} from '@kilomile/domain';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useOpenSession } from '../../hooks/useOpenSession.js';
import { useServices, useStores } from '../../stores/AppContext.js';
import { loadLiftingContext } from '../../stores/exerciseSets.js';

/** Returns `startWorkout(session)`. The session keeps its day until its first set is logged. */
export function useStartWorkout() {
  const { clock } = useServices();
  const { recordStore } = useStores();
  const dispatchOperation = useDispatchOperation();

  return function startWorkout(shownSession) {
    // An edit can have been stored since the last render.
    const { records } = recordStore.getState();
    const { session } = readWorkout(records, records.session[shownSession.id] ?? shownSession);
    return dispatchOperation('startWorkout', { session, startedAt: clock.getNow().toISOString() });
  };
}

/** Returns the two ways to start a workout outside the plan: with `exercises`, or from a routine. */
export function useStartNewWorkout() {
  const openSession = useOpenSession();
  const { clock, device } = useServices();
  const stores = useStores();
  const startWorkout = useStartWorkout();

  async function startSession(fields) {
    const session = createSession({ id: device.createId(), date: clock.getToday(), ...fields });
    if (await startWorkout(session)) openSession(session);
  }

  const [startExercises] = useAsyncAction(async (exercises) => {
    const exerciseIds = exercises.map(({ id }) => id);
    const liftingContext = await loadLiftingContext(stores, exerciseIds, clock.getToday());
    const exerciseSlots = exercises.map((exercise) =>
      createAddedSlot({ id: device.createId(), exercise, liftingContext }),
    );
    const focus = getSlotsFocus(exerciseSlots, liftingContext.lifter.customExercises);
    await startSession({ focus, exerciseSlots });
  });
  const [startRoutine] = useAsyncAction(async (routine) => {
    const exerciseIds = routine.exerciseSlots.map((slot) => slot.exerciseId);
    const liftingContext = await loadLiftingContext(stores, exerciseIds, clock.getToday());
    await startSession(prescribeRoutine(routine, liftingContext));
  });
  return { startExercises, startRoutine };
}
