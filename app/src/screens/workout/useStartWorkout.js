import { createSession } from '@kilomile/domain';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useOpenSession } from '../../hooks/useOpenSession.js';
import { useServices } from '../../stores/AppContext.js';

/** Returns `startWorkout(session)`, which also moves the session to today. */
export function useStartWorkout() {
  const { clock } = useServices();
  const dispatchOperation = useDispatchOperation();

  return (session) =>
    dispatchOperation('startWorkout', {
      session,
      date: clock.getToday(),
      startedAt: clock.getNow().toISOString(),
    });
}

/** Returns `startNewWorkout({ focus, exerciseSlots })`, for a workout outside the plan. */
export function useStartNewWorkout() {
  const openSession = useOpenSession();
  const { clock, device } = useServices();
  const dispatchOperation = useDispatchOperation();
  const startWorkout = useStartWorkout();

  const [startNewWorkout] = useAsyncAction(async ({ focus, exerciseSlots }) => {
    const id = device.createId();
    const session = createSession({ id, date: clock.getToday(), focus, exerciseSlots });
    if (!(await dispatchOperation('addSession', { session }))) return;
    await startWorkout(session);
    openSession(session);
  });
  return startNewWorkout;
}
