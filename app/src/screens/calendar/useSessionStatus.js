import { getSessionStatus, listSessions } from '@kilomile/domain';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useIsRecording } from '../recording/useIsRecording.js';

export function useSessionStatus(session) {
  const today = useToday();
  const status = useRecords((records) =>
    getSessionStatus(session, { today, sessions: listSessions(records) }),
  );
  const isRecording = useIsRecording(session);
  return isRecording && status !== 'done' ? 'inProgress' : status;
}
