import { useEffect, useState } from 'react';
import { selectEarlierChatDate } from '../sync/chatQueries.js';
import { useClockStore, useErrorStore, useSyncStore } from './AppContext.js';
import { getFirstPreloadedDate } from './syncStore.js';

/** Pages back through the chat history of `assistant` that is not preloaded. */
export function useEarlierMessages(assistant) {
  const today = useClockStore((state) => state.today);
  const runQuery = useSyncStore((state) => state.runQuery);
  const loadDateRange = useSyncStore((state) => state.loadDateRange);
  const showError = useErrorStore((state) => state.showError);
  const [firstLoadedDate, setFirstLoadedDate] = useState(() => getFirstPreloadedDate(today));
  const [earlierDate, setEarlierDate] = useState(null);

  useEffect(() => {
    function findEarlierDate() {
      runQuery((connection) =>
        selectEarlierChatDate(connection, { assistant, beforeDate: firstLoadedDate }),
      ).then(setEarlierDate, (error) => showError(error, { onRetry: findEarlierDate }));
    }
    findEarlierDate();
  }, [assistant, firstLoadedDate, runQuery, showError]);

  async function loadEarlierMessages() {
    await loadDateRange({ fromDate: earlierDate, toDate: firstLoadedDate });
    setFirstLoadedDate(earlierDate);
  }

  return { hasEarlierMessages: earlierDate !== null, loadEarlierMessages };
}
