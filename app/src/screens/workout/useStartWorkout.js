import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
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
