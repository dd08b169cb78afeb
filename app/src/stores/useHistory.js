import { listHistoryWeeks } from '@kilomile/domain';
import { useState } from 'react';
import { selectDayHistory, selectHistoryEntries } from '../sync/historyQueries.js';
import { useHistoryQuery } from './useHistoryQuery.js';

const FIRST_PAGE_ENTRY_COUNT = 16;

const selectLogs = ({ session, setLog, runLog, activityLog }) => [
  session,
  setLog,
  runLog,
  activityLog,
];

async function readHistoryWeeks(connection, { kind, limit }) {
  const page = await selectHistoryEntries(connection, { kind, limit });
  return { weeks: listHistoryWeeks(page), nextLimit: page.hasMore ? 2 * limit : limit };
}

/**
 * Returns the outcome of reading the latest `weeks` of `kind`, and `loadMore`. Each page is read
 * with those before it, so that a change shows anywhere; doubling keeps the total work linear.
 */
export function useHistoryWeeks(kind) {
  const [limit, setLimit] = useState(FIRST_PAGE_ENTRY_COUNT);
  const outcome = useHistoryQuery(readHistoryWeeks, { kind, limit }, selectLogs);
  return { ...outcome, loadMore: () => setLimit(outcome.result?.nextLimit ?? limit) };
}

export function useDayHistory(date) {
  return useHistoryQuery(selectDayHistory, date, (records) => [
    ...selectLogs(records),
    records.meal,
  ]);
}
