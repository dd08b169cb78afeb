import { useState } from 'react';
import { selectEarlierChatDate } from '../sync/chatQueries.js';
import { useClockStore, useSyncStore } from './AppContext.js';
import { getFirstPreloadedDate } from './syncStore.js';
import { useHistoryQuery } from './useHistoryQuery.js';
import { useReportedResult } from './useQueryOutcome.js';

/** Pages back through the chat history of `assistant` that is not preloaded. */
export function useEarlierMessages(assistant) {
  const today = useClockStore((state) => state.today);
  const loadDateRange = useSyncStore((state) => state.loadDateRange);
  const [firstLoadedDate, setFirstLoadedDate] = useState(() => getFirstPreloadedDate(today));
  const earlierDate = useReportedResult(
    useHistoryQuery(selectEarlierChatDate, { assistant, beforeDate: firstLoadedDate }),
  );

  async function loadEarlierMessages() {
    await loadDateRange({ fromDate: earlierDate, toDate: firstLoadedDate });
    setFirstLoadedDate(earlierDate);
  }

  return { hasEarlierMessages: earlierDate !== null, loadEarlierMessages };
}
