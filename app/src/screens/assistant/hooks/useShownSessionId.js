import { findCurrentSession } from '@kilomile/domain';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

const KINDS_BY_TAB = { Workout: 'lift', Run: 'run' };

/** Returns the id of the session that a tab shows, if any. `sessionId` is the tab's route parameter. */
export function useShownSessionId(tabName, sessionId) {
  const today = useToday();
  const kind = KINDS_BY_TAB[tabName];

  return useRecords((records) => {
    if (!kind) return undefined;
    const session =
      records.session[sessionId] ??
      findCurrentSession(Object.values(records.session), { today, kind });
    return session?.id;
  });
}
