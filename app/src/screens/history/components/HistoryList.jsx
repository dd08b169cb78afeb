import { useHistoryWeeks } from '../../../stores/useHistory.js';
import { useOpenEntry } from '../useOpenEntry.js';
import { EmptyHistory } from './EmptyHistory.jsx';
import { HistoryWeek } from './HistoryWeek.jsx';
import { QueryList } from './QueryList.jsx';

export function HistoryList({ kind }) {
  const { openEntry, activitySheet } = useOpenEntry();
  const { loadMore, ...outcome } = useHistoryWeeks(kind);

  return (
    <>
      <QueryList
        outcome={outcome}
        data={outcome.result?.weeks}
        keyExtractor={(week) => week.startDate}
        renderItem={({ item }) => <HistoryWeek week={item} onOpenEntry={openEntry} />}
        emptyState={<EmptyHistory kind={kind} />}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        onEndReached={loadMore}
      />
      {activitySheet}
    </>
  );
}
