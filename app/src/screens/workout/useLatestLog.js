import { findLatestLog, isSlotLog } from '@kilomile/domain';
import { useWorkoutValue } from './WorkoutContext.js';

/** Returns the set logged last in the running workout if it belongs to `slot`, and otherwise null. */
export function useLatestLog(slot) {
  return useWorkoutValue(({ session, setLogs }) => {
    const setLog = session.state === 'inProgress' && findLatestLog(setLogs);
    return setLog && isSlotLog(slot, setLog) ? setLog : null;
  });
}
