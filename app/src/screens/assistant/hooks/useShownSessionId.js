import { findCurrentSession } from '@kilomile/domain';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

const KINDS_BY_TAB = { Workout: 'lift', Run: 'run' };

/** Returns the id of the session that the tab `route` shows, or undefined if it shows none. */
export function useShownSessionId(route) {
  const today = useToday();
  const kind = KINDS_BY_TAB[route.name];

  return useRecords((records) => {
    if (!kind) return undefined;
    const session =
      records.session[route.params?.sessionId] ??
      findCurrentSession(Object.values(records.session), { today, kind });
    return session?.id;
  });
}
