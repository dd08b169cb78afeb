import { listRecoverableSessions } from '@kilomile/domain';
import { useToday } from '../../hooks/useToday.js';
import { useRecordedSessionId } from '../recording/useIsRecording.js';

/** Returns the missed ones of `sessions` that `week` can still take, except one being recorded. */
export function useRecoverableSessions(week, sessions) {
  const today = useToday();
  const recordedSessionId = useRecordedSessionId();
  return listRecoverableSessions({ week, sessions, today }).filter(
    ({ id }) => id !== recordedSessionId,
  );
}
