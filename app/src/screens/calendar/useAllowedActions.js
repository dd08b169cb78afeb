import { listSessionActions } from '@kilomile/domain';
import { useRecord } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';

export function useAllowedActions(session) {
  return listSessionActions({
    session,
    week: useRecord('week', session.weekId),
    today: useToday(),
  });
}
