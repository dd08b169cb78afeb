import { useActivitySheet } from '../activities/useActivitySheet.jsx';
import { useOpenLoggedSession } from './useOpenLoggedSession.js';

/** Returns `openEntry(entry)`, and the `activitySheet` element in which an activity opens. */
export function useOpenEntry() {
  const openLoggedSession = useOpenLoggedSession();
  const { activitySheet, openActivity } = useActivitySheet();

  function openEntry({ kind, record }) {
    if (kind === 'activity' && record.sessionId === null)
      openActivity({ ...record, state: 'done' });
    else openLoggedSession({ sessionId: record.id, date: record.date });
  }

  return { openEntry, activitySheet };
}
