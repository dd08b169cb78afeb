import { selectRoadmapRecords } from '../sync/roadmapQueries.js';
import { useHistoryQuery } from './useHistoryQuery.js';

const selectSources = ({ week, session, runLog }) => [week, session, runLog];

/** Reads the records of the roadmap's past weeks, which can be older than those in memory. */
export function useRoadmapHistory(fromDate) {
  return useHistoryQuery(selectRoadmapRecords, fromDate, selectSources);
}
