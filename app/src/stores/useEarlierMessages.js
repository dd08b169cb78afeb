import { useEffect, useState } from 'react';
import { selectEarlierChatDate } from '../sync/chatQueries.js';
import { useClockStore, useErrorStore, useSyncStore } from './AppContext.js';
import { getFirstPreloadedDate } from './syncStore.js';

/** Pages back through the chat history of `assistant` that is not preloaded. */
export function useEarlierMessages(assistant) {
  const today = useClockStore((state) => state.today);
  const runQuery = useSyncStore((state) => state.runQuery);
  const loadDateRange = useSyncStore((state) => state.loadDateRange);
  const runBackgroundTask = useErrorStore((state) => state.runBackgroundTask);
  const [firstLoadedDate, setFirstLoadedDate] = useState(() => getFirstPreloadedDate(today));
  const [earlierDate, setEarlierDate] = useState(null);

  useEffect(() => {
    runBackgroundTask(async () => {
      const date = await runQuery((connection) =>
        selectEarlierChatDate(connection, { assistant, beforeDate: firstLoadedDate }),
      );
      setEarlierDate(date);
    });
  }, [assistant, firstLoadedDate, runQuery, runBackgroundTask]);

  async function loadEarlierMessages() {
    await loadDateRange({ fromDate: earlierDate, toDate: firstLoadedDate });
    setFirstLoadedDate(earlierDate);
  }

  return { hasEarlierMessages: earlierDate !== null, loadEarlierMessages };
}
