import { getSessionStatus, listSessions } from '@kilomile/domain';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';

export function useSessionStatus(session) {
  const today = useToday();
  return useRecords((records) =>
    getSessionStatus(session, { today, sessions: listSessions(records) }),
  );
}
